import { loginInput } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../hooks/auth';
import { useSchemaForm } from '../../hooks/forms';
import { useSession } from '../../stores/session';
import { PasswordField, TextField } from '../forms';
import { Button, Column, Notice } from '../ui';
import { Welcome } from './Welcome';

export function SignInForm() {
  const { t } = useTranslation();
  const expiredEmail = useSession((session) =>
    session.status === 'expired' ? session.membership?.staff.email : undefined,
  );
  const form = useSchemaForm(loginInput, { email: expiredEmail ?? '', password: '' });
  const signIn = useSignIn();
  const submit = form.handleSubmit((input) => signIn.mutate(input));

  return (
    <Welcome message={t('auth.tagline')}>
      {expiredEmail ? <Notice icon="time-outline" message={t('auth.sessionExpired')} /> : null}
      <TextField
        form={form}
        name="email"
        label={t('auth.email')}
        keyboard="email"
        autoComplete="username"
        next="password"
      />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <Column gap="small">
        <Button label={t('auth.signIn')} busy={signIn.isPending} onPress={submit} />
        <Button
          variant="secondary"
          label={t('auth.haveInvitation')}
          onPress={() => router.push('/invitation')}
        />
        <Button
          compact
          variant="quiet"
          label={t('account.forgot')}
          onPress={() =>
            router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } })
          }
        />
      </Column>
    </Welcome>
  );
}
