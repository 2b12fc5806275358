import {
  addMember,
  businessInput,
  createCafe,
  openApp,
  password,
  platform,
  screen,
  tap,
  type,
  visitor,
  waitForMailedCode,
  waitUntilGone,
} from './support';

it('revokes a member and invites them again', async () => {
  const { owner, staff } = await createCafe();
  await openApp(owner, `/team/${staff.id}`);

  await tap('Revoke access');
  await tap('Yes, revoke');
  await tap('Invite again');

  expect(await screen.findByText(`Invitation sent to ${staff.email}`)).toBeOnTheScreen();
});

it('takes an owner who steps down to More, without the Team row', async () => {
  const { business, owner } = await createCafe();
  await addMember(business, 'owner');
  await openApp(owner, `/team/${owner.id}`);

  await tap(/Manager/, 'radio');
  await tap('Save');
  await tap('Change my role');

  expect(await screen.findByText('Customer cards')).toBeOnTheScreen();
  await waitUntilGone('Team');
});

it('says that an invitation has already been used', async () => {
  const business = businessInput();
  await platform.post('/businesses', business);
  const code = await waitForMailedCode(business.ownerEmail);
  await visitor.post('/auth/accept-invite', { code, displayName: 'Nigar', password });
  await openApp(null, `/invitation?code=${code}`);

  await type('Your name', 'Nigar');
  await type('New password', password);
  await tap('Join');

  expect(await screen.findAllByText(/already used or expired/)).not.toHaveLength(0);
});

it('signs in with a new password after a forgotten one', async () => {
  const { staff } = await createCafe();
  await openApp(null);
  await type('Email', staff.email);

  await tap('Forgot your password?');
  await tap('Send the code');
  await type('Code from the email', await waitForMailedCode(staff.email));
  await type('New password', 'a busy evening');
  await tap('Save and sign in');

  expect(await screen.findByText('Scan a card')).toBeOnTheScreen();
});

it('returns to Sign in after deleting the account', async () => {
  await openApp((await createCafe()).staff, '/account/delete');

  await type('Current password', password);
  await tap('Delete my account');
  await tap('Yes, delete it');

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
