import { highestLowRating, ratingScale } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../lib/format';
import { Icon, Inline } from '../ui';

function starAt(position: number, rating: number) {
  if (rating >= position - 0.25) return 'star';
  return rating >= position - 0.75 ? 'star-half' : 'star-outline';
}

export function Stars({ rating }: { rating: number }) {
  const { t } = useTranslation();
  const spoken = formatNumber(rating, Number.isInteger(rating) ? 0 : 1);
  return (
    <Inline gap="none" accessible role="img" aria-label={t('feedback.outOfFive', { rating: spoken })}>
      {ratingScale.map((position) => (
        <Icon
          key={position}
          name={starAt(position, rating)}
          size={16}
          color={rating <= highestLowRating ? 'danger' : 'navy'}
        />
      ))}
    </Inline>
  );
}
