import { acceptInvitationInput, formatCode } from '@mohur/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormScreen, PasswordField, TextField } from '../../src/components/forms';
import { Text } from '../../src/components/ui';
import { useAcceptInvitation } from '../../src/hooks/auth';
import { useSchemaForm } from '../../src/hooks/forms';
import { haptics } from '../../src/lib/announcements';
import { isRefusedWith } from '../../src/lib/api/failures';

export default function InvitationScreen() {
  const { t } = useTranslation();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const form = useSchemaForm(acceptInvitationInput, {
    code: formatCode(code),
    displayName: '',
    password: '',
  });
  const accept = useAcceptInvitation();
  if (isRefusedWith(accept.error, 'no_active_business')) return <Redirect href="/sign-in" />;

  return (
    <FormScreen
      title={t('auth.invitationTitle')}
      form={form}
      save={accept}
      submitLabel={t('auth.join')}
      onSaved={haptics.success}
    >
      <Text color="secondary">{t('auth.invitationMessage')}</Text>
      <TextField
        form={form}
        name="code"
        label={t('auth.invitationCode')}
        keyboard="code"
        next="displayName"
      />
      <TextField
        form={form}
        name="displayName"
        label={t('auth.yourName')}
        keyboard="name"
        autoComplete="name"
        next="password"
      />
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
