import { expect, it } from 'vitest';
import { createAccessTokens } from '../../src/services/auth/access-tokens';
import { createCafe, password, platform, runSql, times, visitor } from '../support';

const logIn = (email, typedPassword = password) =>
  visitor.post('/auth/login', { email, password: typedPassword });

it('answers a login with the tokens, the member, the business and the role', async () => {
  const cafe = await createCafe();

  const { body } = await logIn(cafe.staff.email);

  expect(body).toMatchObject({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    staff: { id: cafe.staff.id, branchIds: [cafe.branch.id] },
    business: { id: cafe.business.id },
    role: 'staff',
  });
});

it('matches an email whatever its case and outer spaces', async () => {
  const cafe = await createCafe();

  const response = await logIn(`  ${cafe.staff.email.toUpperCase()} `);

  expect(response.status).toBe(200);
});

it('gives the same answer for a wrong email and a wrong password', async () => {
  const cafe = await createCafe();

  const wrongEmail = await logIn('nobody@example.com');
  const wrongPassword = await logIn(cafe.staff.email, 'not the password');

  expect([wrongEmail.status, wrongPassword.status]).toEqual([401, 401]);
  expect(wrongEmail.body).toEqual(wrongPassword.body);
});

it('refuses a login to an inactive business', async () => {
  const cafe = await createCafe();
  await platform.patch(`/businesses/${cafe.business.id}`, { active: false });

  const response = await logIn(cafe.owner.email);

  expect(response).toMatchObject({ status: 403, body: { code: 'no_active_business' } });
});

it('refuses the next request once the business is inactive', async () => {
  const cafe = await createCafe();
  await platform.patch(`/businesses/${cafe.business.id}`, { active: false });

  expect((await cafe.owner.get('/me')).body.code).toBe('no_active_business');
});

it('tells a revoked member that they have no active business', async () => {
  const cafe = await createCafe();
  await runSql("update staff set status = 'revoked' where id = $1", [cafe.staff.id]);

  expect((await logIn(cafe.staff.email)).body.code).toBe('no_active_business');
});

it('throttles an account after ten wrong passwords', async () => {
  const cafe = await createCafe();
  await times(10, () => logIn(cafe.staff.email, 'typo'));

  expect((await logIn(cafe.staff.email)).status).toBe(429);
});

it("doesn't lock colleagues out for one person's typos", async () => {
  const cafe = await createCafe();
  await times(250, () => logIn(cafe.staff.email, 'typo'));

  expect((await logIn(cafe.manager.email)).status).toBe(200);
});

it.each([
  ['2027-03-10T08:14:59.000Z', 'session'],
  ['2027-03-10T08:15:00.000Z', null],
])('reads an access token from 08:00 at %s as %s', (now, expected) => {
  const tokens = createAccessTokens('a secret of at least thirty-two characters');

  const token = tokens.issue('session', '2027-03-10T08:00:00.000Z');

  expect(tokens.read(token, now)).toBe(expected);
});
