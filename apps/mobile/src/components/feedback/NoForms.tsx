import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../hooks/membership';
import { EmptyState } from '../ui';

export function NoForms() {
  const { t } = useTranslation();
  const canManage = useCan('forms.manage');
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('feedbackForms.emptyTitle')}
      message={t(canManage ? 'feedbackForms.emptyMessage' : 'feedbackForms.askOwner')}
      action={
        canManage && { label: t('feedbackForms.addFirst'), onPress: () => router.push('/feedback/forms/new') }
      }
    />
  );
}
