import type { FeedbackAnalysis } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useBranchName } from '../../hooks/feedback';
import { Inline, Tag } from '../ui';
import { periodLabel } from './labels';

export function AnalysisScope({
  analysis: { periodDays, branchIds, responseCount },
}: {
  analysis: FeedbackAnalysis;
}) {
  const { t } = useTranslation();
  const nameOf = useBranchName();
  const onlyBranch = branchIds.length === 1 ? nameOf(branchIds[0]) : undefined;

  return (
    <Inline gap="small" wrap>
      <Tag label={periodLabel(periodDays)} />
      <Tag label={onlyBranch ?? t('common.branchCount', { count: branchIds.length })} />
      <Tag label={t('feedback.responseCount', { count: responseCount })} />
    </Inline>
  );
}
