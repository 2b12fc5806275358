import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

export function NoResponses({ isNarrowed, onShowAll }: { isNarrowed: boolean; onShowAll: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t(isNarrowed ? 'feedback.noMatchesTitle' : 'feedback.emptyTitle')}
      message={t('feedback.emptyMessage')}
      action={isNarrowed && { label: t('feedback.showAll'), variant: 'secondary', onPress: onShowAll }}
    />
  );
}
