import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '../src/lib/api/client';
import { keepTokens } from '../src/lib/session';
import {
  businessInput,
  createCafe,
  createCard,
  openApp,
  password,
  platform,
  runSql,
  screen,
  signIn,
  startNetwork,
  tap,
  type,
  waitFor,
  waitForMailedCode,
} from './support';

const expireAccessToken = (member) =>
  keepTokens({ accessToken: 'expired', refreshToken: member.session.refreshToken });

it('signs in and opens Home', async () => {
  const cafe = await createCafe();
  await openApp(null);

  await signIn(cafe.staff.email);

  expect(await screen.findByText('Scan a card')).toBeOnTheScreen();
});

it("words the server's refusal in Azerbaijani", async () => {
  await openApp(null);
  await type('Email', 'nobody@example.com');
  await type('Password', 'not the password');

  await tap('Azərbaycanca', 'radio');
  await tap('Daxil ol');

  expect(await screen.findByText('E-poçt və ya şifrə yanlışdır.')).toBeOnTheScreen();
});

it('explains that there is no active business account', async () => {
  const cafe = await createCafe();
  await platform.patch(`/businesses/${cafe.business.id}`, { active: false });
  await openApp(null);

  await signIn(cafe.owner.email);

  expect(await screen.findByText('No active business account')).toBeOnTheScreen();
});

it('accepts an invitation from its link', async () => {
  const business = businessInput();
  await platform.post('/businesses', business);
  await openApp(null, `/invitation?code=${await waitForMailedCode(business.ownerEmail)}`);

  await type('Your name', 'Nigar');
  await type('New password', password);
  await tap('Join');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('refreshes once for five calls that get 401 together', async () => {
  const { staff } = await createCafe();
  const { apiUrl, requests } = await startNetwork();
  await openApp(staff, '/more', { apiUrl });
  await expireAccessToken(staff);

  await Promise.all(Array.from({ length: 5 }, () => api.get('/programs')));

  expect(requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
});

it("stays signed in when a refresh's answer is lost", async () => {
  const cafe = await createCafe();
  await createCard(cafe, { displayName: 'Orxan Rzayev' });
  const { apiUrl, faults } = await startNetwork();
  await openApp(cafe.staff, '/more', { apiUrl });
  await expireAccessToken(cafe.staff);
  faults.set('POST /auth/refresh', 'lostAnswer');

  await tap('Customer cards');
  await screen.findByText("Couldn't load this");
  faults.clear();

  expect(await screen.findByText('Orxan Rzayev')).toBeOnTheScreen();
});

it('returns to the last screen after an expired session', async () => {
  const { staff } = await createCafe();
  await openApp(staff, '/rewards');
  await screen.findByText('No rewards waiting');
  await runSql('delete from sessions where staff_id = $1', [staff.id]);

  await tap('Used', 'tab');
  await screen.findByText(/Your session has ended/);
  await signIn(staff.email);

  expect(await screen.findByRole('heading', { name: 'Rewards' })).toBeOnTheScreen();
});

it('clears the stored lists on signing out', async () => {
  const cafe = await createCafe();
  await createCard(cafe, { displayName: 'Orxan Rzayev' });
  await openApp(cafe.staff, '/more');
  await tap('Customer cards');
  await waitFor(async () => expect(await AsyncStorage.getItem('mohur.cache')).toContain('Orxan'));
  await tap('Back');

  await tap('Sign out');
  await tap('Yes, sign out');

  await screen.findByLabelText('Password');
  await waitFor(async () => expect(String(await AsyncStorage.getItem('mohur.cache'))).not.toContain('Orxan'));
});

it("doesn't show staff a row that their role can't use", async () => {
  await openApp((await createCafe()).staff, '/more');

  expect(await screen.findByText('Customer cards')).toBeOnTheScreen();
  expect(screen.queryByText('Loyalty programmes')).not.toBeOnTheScreen();
});

it("refuses a deep link to a screen that the role can't use", async () => {
  await openApp((await createCafe()).staff, '/programs/new');

  expect(await screen.findByText("This isn't part of your role")).toBeOnTheScreen();
});
