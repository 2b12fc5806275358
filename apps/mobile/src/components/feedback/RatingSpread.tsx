import { highestLowRating } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber, formatRating } from '../../lib/format';
import { Caption, Column, Inline, ProgressTrack, Text } from '../ui';
import { Stars } from './Stars';

export function RatingSpread({ average, spread }: { average: number; spread: number[] }) {
  const { t } = useTranslation();
  const total = spread.reduce((sum, count) => sum + count, 0);
  const bestFirst = spread.map((count, index) => ({ rating: index + 1, count })).reverse();

  return (
    <Inline gap="margin">
      <Column gap="tight" centered>
        <Text variant="title">{formatRating(average)}</Text>
        <Stars rating={average} />
      </Column>
      <Column gap="none" fill>
        {bestFirst.map(({ rating, count }) => (
          <Inline
            key={rating}
            gap="small"
            accessible
            aria-label={`${t('feedback.outOfFive', { rating })}: ${t('feedback.responseCount', { count })}`}
          >
            <Caption centered style={styles.rating}>
              {rating}
            </Caption>
            <Column fill>
              <ProgressTrack share={count / total} color={rating <= highestLowRating ? 'danger' : 'navy'} />
            </Column>
            <Caption style={styles.count}>{formatNumber(count)}</Caption>
          </Inline>
        ))}
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({
  rating: { minWidth: 10 },
  count: { minWidth: 28, textAlign: 'right' },
});
