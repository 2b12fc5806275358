import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../hooks/membership';
import { EmptyState } from '../ui';

export function NoPrograms({ title }: { title: string }) {
  const { t } = useTranslation();
  const canManage = useCan('programs.manage');
  return (
    <EmptyState
      icon="ribbon-outline"
      tone="gold"
      title={title}
      message={t(canManage ? 'programs.emptyMessage' : 'programs.askManager')}
      action={canManage && { label: t('programs.addFirst'), onPress: () => router.push('/programs/new') }}
    />
  );
}
