import { longestFeedbackPeriod } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import type { InboxFilters } from '../../hooks/feedback';
import { EmptyState } from '../ui';

export function NoResponses({
  filters,
  onChange,
}: {
  filters: InboxFilters;
  onChange: (filters: InboxFilters) => void;
}) {
  const { t } = useTranslation();
  const { days, ...others } = filters;
  const isNarrowed = days < longestFeedbackPeriod || Object.values(others).some(Boolean);
  const showAll = () => onChange({ days: longestFeedbackPeriod });

  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t(isNarrowed ? 'feedback.noMatchesTitle' : 'feedback.emptyTitle')}
      message={t('feedback.emptyMessage')}
      action={isNarrowed && { label: t('feedback.showAll'), variant: 'secondary', onPress: showAll }}
    />
  );
}
