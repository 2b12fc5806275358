import { test, uniqueEmail } from '../support';

test('before signing in', async ({ phone, snap, t }) => {
  await phone.open('/');
  await snap('auth-sign-in');
  await phone.tap(t('auth.haveInvitation'));
  await phone.tap(t('auth.join'));
  await snap('auth-invitation');
  await phone.tap(t('common.back'));
  await phone.tap(t('account.forgot'));
  await phone.type(t('auth.email'), uniqueEmail());
  await snap('auth-forgot-password');
  await phone.tap(t('account.sendCode'));
  await snap('auth-reset-password');
  await phone.signInToDemo('inactive');
  await snap('auth-no-business');
});
