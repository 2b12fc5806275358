import { describe, expect, it } from 'vitest';
import {
  addMember,
  bodyOf,
  clock,
  countStatus,
  createCafe,
  createCard,
  createClient,
  mailTo,
  password,
  runQueuedJobs,
  stamp,
  times,
  uniqueEmail,
  visitor,
  waitForMailedCode,
} from '../support';

const newPassword = 'a busy evening';
const logIn = (email, typed) => visitor.post('/auth/login', { email, password: typed });
const changePassword = (member, currentPassword = password) =>
  member.post('/me/password', { currentPassword, newPassword });
const deleteAccount = (member, currentPassword = password) => member.post('/me/delete', { currentPassword });
const forget = (email) => visitor.post('/auth/forgot-password', { email });
const reset = (code) => visitor.post('/auth/reset-password', { code, password: newPassword });

async function mailedResetCode({ email }) {
  await forget(email);
  await runQueuedJobs();
  return waitForMailedCode(email);
}

it("changes the member's own name", async () => {
  const { staff } = await createCafe();

  await staff.patch('/me', { displayName: 'Aytən' });

  expect((await staff.get('/me')).body.staff.displayName).toBe('Aytən');
});

describe('changing the password', () => {
  it('signs in with the new one only', async () => {
    const { staff } = await createCafe();

    await changePassword(staff);

    expect((await logIn(staff.email, newPassword)).status).toBe(200);
    expect((await logIn(staff.email, password)).status).toBe(401);
  });

  it('ends the other sign-ins', async () => {
    const { staff } = await createCafe();
    const otherPhone = createClient((await bodyOf(logIn(staff.email, password))).accessToken);

    await changePassword(staff);

    expect((await otherPhone.get('/me')).status).toBe(401);
  });

  it('keeps this sign-in', async () => {
    const { staff } = await createCafe();

    await changePassword(staff);

    expect((await staff.get('/me')).status).toBe(200);
  });

  it('allows ten wrong guesses at the current one', async () => {
    const { staff } = await createCafe();

    const responses = await times(12, () => changePassword(staff, 'a guess'));

    expect([countStatus(responses, 422), countStatus(responses, 429)]).toEqual([10, 2]);
  });
});

describe('a forgotten password', () => {
  it('is replaced with the mailed code', async () => {
    const { staff } = await createCafe();

    await reset(await mailedResetCode(staff));

    expect((await logIn(staff.email, newPassword)).status).toBe(200);
  });

  it('ends every earlier sign-in when it is replaced', async () => {
    const { staff } = await createCafe();

    await reset(await mailedResetCode(staff));

    expect((await staff.get('/me')).status).toBe(401);
  });

  it('gets the same answer, and no mail, for an unknown address', async () => {
    const { staff } = await createCafe();
    const stranger = uniqueEmail();

    const responses = [await forget(staff.email), await forget(stranger)];
    await runQueuedJobs();

    expect(countStatus(responses, 204)).toBe(2);
    expect(await mailTo(stranger)).toEqual([]);
  });

  it('can be asked about five times an hour', async () => {
    const email = uniqueEmail();

    expect(countStatus(await times(7, () => forget(email)), 204)).toBe(5);
  });

  it("hands over from the link's page to the app", async () => {
    const code = await mailedResetCode((await createCafe()).staff);

    expect((await visitor.get(`/reset-password/${code}`)).body).toContain(
      `mohur://reset-password?code=${code}`,
    );
  });

  it.each([
    ['it has been used', (_cafe, code) => reset(code)],
    ['an hour has passed', () => clock.advance({ hours: 1 })],
    ['a newer one was sent', (cafe) => mailedResetCode(cafe.staff)],
    ['the password was changed', (cafe) => changePassword(cafe.staff)],
    ['the member was revoked', (cafe) => cafe.owner.post(`/staff/${cafe.staff.id}/revoke`)],
  ])('refuses the code once %s', async (_event, happen) => {
    const cafe = await createCafe();
    const code = await mailedResetCode(cafe.staff);

    await happen(cafe, code);

    expect((await reset(code)).body.code).toBe('reset_code_invalid');
  });
});

describe('deleting the account', () => {
  it('needs the password', async () => {
    const { staff } = await createCafe();

    expect((await deleteAccount(staff, 'a guess')).body.fields).toEqual({
      currentPassword: 'wrong_password',
    });
  });

  it('leaves no way to sign in', async () => {
    const { staff } = await createCafe();

    await deleteAccount(staff);

    expect((await staff.get('/me')).status).toBe(401);
    expect((await logIn(staff.email, password)).body.code).toBe('wrong_credentials');
  });

  it("keeps the person's stamps, without the name", async () => {
    const cafe = await createCafe();
    const card = await createCard(cafe);
    await stamp(cafe, card);

    await deleteAccount(cafe.staff);

    const { items } = await bodyOf(cafe.owner.get(`/cards/${card.id}/history`));
    expect(items.find((event) => event.kind === 'stamp')).toMatchObject({ count: 1, staffName: '' });
  });

  it.each(['/staff', '/activity'])('takes the name and email out of %s', async (path) => {
    const { owner, staff } = await createCafe();
    await owner.patch(`/staff/${staff.id}`, { role: 'manager' });

    await deleteAccount(staff);

    const answer = JSON.stringify(await bodyOf(owner.get(path)));
    expect(answer).not.toContain('Test staff');
    expect(answer).not.toContain(staff.email);
  });

  it('is refused to the last owner', async () => {
    expect((await deleteAccount((await createCafe()).owner)).body.code).toBe('last_owner');
  });

  it('keeps one of two owners who leave at the same moment', async () => {
    const cafe = await createCafe();
    const partner = await addMember(cafe.business, 'owner');

    const responses = await Promise.all([deleteAccount(cafe.owner), deleteAccount(partner)]);

    expect([countStatus(responses, 204), countStatus(responses, 409)]).toEqual([1, 1]);
  });
});
