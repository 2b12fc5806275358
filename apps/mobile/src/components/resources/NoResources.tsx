import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../hooks/membership';
import { EmptyState } from '../ui';

export function NoResources() {
  const { t } = useTranslation();
  const canManage = useCan('resources.manage');
  return (
    <EmptyState
      icon="grid-outline"
      title={t('resources.emptyTitle')}
      message={t(canManage ? 'resources.emptyMessage' : 'resources.askManager')}
      action={canManage && { label: t('resources.addFirst'), onPress: () => router.push('/resources/new') }}
    />
  );
}
