import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

export function NoCategories() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="albums-outline"
      title={t('menuCategories.emptyTitle')}
      message={t('menuCategories.emptyMessage')}
      action={{ label: t('menuCategories.addFirst'), onPress: () => router.push('/menu/categories/new') }}
    />
  );
}
