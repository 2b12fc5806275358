import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

export function NoGroups({ onAdd }: { onAdd?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people-outline"
      title={t('groups.emptyTitle')}
      message={t('groups.emptyMessage')}
      action={onAdd && { label: t('groups.addFirst'), onPress: onAdd }}
    />
  );
}
