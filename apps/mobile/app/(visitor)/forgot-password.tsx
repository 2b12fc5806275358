import { forgotPasswordInput } from '@mohur/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../src/components/forms';
import { Button, Text } from '../../src/components/ui';
import { useForgotPassword } from '../../src/hooks/account';
import { useSchemaForm } from '../../src/hooks/forms';

export default function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useSchemaForm(forgotPasswordInput, { email });
  const request = useForgotPassword();

  return (
    <FormScreen
      title={t('account.forgot')}
      form={form}
      save={request}
      submitLabel={t('account.sendCode')}
      onSaved={() =>
        router.push({ pathname: '/reset-password', params: { sentTo: form.getValues('email') } })
      }
    >
      <Text color="secondary">{t('account.forgotMessage')}</Text>
      <TextField form={form} name="email" label={t('auth.email')} keyboard="email" autoComplete="username" />
      <Button variant="quiet" label={t('account.haveCode')} onPress={() => router.push('/reset-password')} />
    </FormScreen>
  );
}
