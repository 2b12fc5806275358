import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../hooks/membership';
import { EmptyState } from '../ui';

export function EmptyMenu() {
  const { t } = useTranslation();
  const canManage = useCan('menu.manage');
  const canImport = useCan('imports.run');
  return (
    <EmptyState
      icon="restaurant-outline"
      title={t('menu.emptyTitle')}
      message={t(canManage ? 'menu.emptyMessage' : 'menu.askManager')}
      action={canManage && { label: t('menu.addFirst'), onPress: () => router.push('/menu/products/new') }}
      alternative={canImport && { label: t('importing.fromFile'), onPress: () => router.push('/imports') }}
    />
  );
}
