import { test } from '../support';

test('before signing in', async ({ phone, snap, t }) => {
  await phone.open('/');
  await snap('auth-sign-in');
  await phone.tap(t('auth.haveInvitation'));
  await phone.tap(t('auth.join'));
  await snap('auth-invitation');
  await phone.signInToDemo('inactive');
  await snap('auth-no-business');
});
