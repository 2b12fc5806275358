import { formatCode, resetPasswordInput } from '@mohur/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormScreen, PasswordField, TextField } from '../../src/components/forms';
import { Notice } from '../../src/components/ui';
import { useResetPassword } from '../../src/hooks/account';
import { useSchemaForm } from '../../src/hooks/forms';
import { haptics } from '../../src/lib/announcements';
import { isRefusedWith } from '../../src/lib/api/failures';

export default function ResetPasswordScreen() {
  const { t } = useTranslation();
  const { code = '', sentTo } = useLocalSearchParams<{ code?: string; sentTo?: string }>();
  const form = useSchemaForm(resetPasswordInput, { code: formatCode(code), password: '' });
  const reset = useResetPassword();
  if (isRefusedWith(reset.error, 'no_active_business')) return <Redirect href="/sign-in" />;

  return (
    <FormScreen
      title={t('account.resetTitle')}
      form={form}
      save={reset}
      submitLabel={t('account.saveAndSignIn')}
      onSaved={haptics.success}
    >
      {sentTo ? <Notice icon="mail-outline" message={t('account.codeSent', { email: sentTo })} /> : null}
      <TextField form={form} name="code" label={t('account.resetCode')} keyboard="code" next="password" />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
      />
    </FormScreen>
  );
}
