import { longestFeedbackPeriod, type FeedbackAnalysis } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useBranchName } from '../../hooks/membership';
import { Inline, Tag } from '../ui';

export function AnalysisScope({
  analysis: { periodDays, branchIds, responseCount },
}: {
  analysis: FeedbackAnalysis;
}) {
  const { t } = useTranslation();
  const isAllTime = periodDays === longestFeedbackPeriod;
  const onlyBranch = useBranchName(branchIds.length === 1 ? branchIds[0] : undefined);

  return (
    <Inline gap="small" wrap>
      <Tag label={isAllTime ? t('feedback.allTime') : t('common.dayCount', { count: periodDays })} />
      <Tag label={onlyBranch ?? t('common.branchCount', { count: branchIds.length })} />
      <Tag label={t('feedback.responseCount', { count: responseCount })} />
    </Inline>
  );
}
