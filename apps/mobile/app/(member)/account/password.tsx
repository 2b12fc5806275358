import { changePasswordInput } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { FormScreen, PasswordField } from '../../../src/components/forms';
import { Notice } from '../../../src/components/ui';
import { useChangePassword } from '../../../src/hooks/account';
import { useSchemaForm } from '../../../src/hooks/forms';

export default function PasswordScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(changePasswordInput, { currentPassword: '', newPassword: '' });
  const change = useChangePassword();

  return (
    <FormScreen title={t('account.changePassword')} form={form} save={change}>
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('account.currentPassword')}
        autoComplete="current-password"
        next="newPassword"
      />
      <PasswordField
        form={form}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
      />
      <Notice icon="phone-portrait-outline" message={t('account.endsOtherSignIns')} />
    </FormScreen>
  );
}
