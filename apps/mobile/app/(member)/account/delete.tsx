import { deleteAccountInput } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { FormScreen, PasswordField } from '../../../src/components/forms';
import { Notice } from '../../../src/components/ui';
import { useDeleteAccount } from '../../../src/hooks/account';
import { useSchemaForm } from '../../../src/hooks/forms';
import { haptics } from '../../../src/lib/announcements';
import { confirm } from '../../../src/stores/confirmation';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(deleteAccountInput, { currentPassword: '' });
  const deletion = useDeleteAccount();

  const confirmDeletion = () =>
    confirm({
      title: t('account.deleteTitle'),
      message: t('account.deleteMessage'),
      action: t('account.deleteAction'),
      destructive: true,
    });

  return (
    <FormScreen
      title={t('account.delete')}
      form={form}
      save={deletion}
      submitLabel={t('account.delete')}
      isDestructive
      shouldSave={confirmDeletion}
      onSaved={haptics.success}
    >
      <Notice tone="danger" icon="warning-outline" message={t('account.deleteExplanation')} />
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('account.currentPassword')}
        autoComplete="current-password"
      />
    </FormScreen>
  );
}
