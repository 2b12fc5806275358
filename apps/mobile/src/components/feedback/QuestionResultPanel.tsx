import type { QuestionResult } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useLocalize } from '../../hooks/wording';
import { dotted, formatNumber } from '../../lib/format';
import { Caption, Column, Inline, Panel, ProgressTrack, Text } from '../ui';
import { RatingSpread } from './RatingSpread';

function VoteShares({ result }: { result: Extract<QuestionResult, { kind: 'vote' }> }) {
  const { t } = useTranslation();
  const localize = useLocalize();

  return result.options.map(({ id, label, count, removed }) => (
    <Column key={id} gap="tight" accessible>
      <Inline gap="small">
        <Text fill>{dotted(localize(label), removed && t('feedback.removed'))}</Text>
        <Caption>{formatNumber(count)}</Caption>
        <Text variant="label">{Math.round((100 * count) / result.count)}%</Text>
      </Inline>
      <ProgressTrack share={count / result.count} />
    </Column>
  ));
}

export function QuestionResultPanel({ result, formTitle }: { result: QuestionResult; formTitle?: string }) {
  const { t } = useTranslation();
  const localize = useLocalize();

  return (
    <Panel>
      <Column gap="none">
        <Text variant="strong">{localize(result.label)}</Text>
        <Caption>
          {dotted(
            formTitle,
            t('feedback.responseCount', { count: result.count }),
            result.removed && t('feedback.removed'),
          )}
        </Caption>
      </Column>
      {result.kind === 'rating' ? (
        <RatingSpread average={result.average} spread={result.spread} />
      ) : (
        <VoteShares result={result} />
      )}
    </Panel>
  );
}
