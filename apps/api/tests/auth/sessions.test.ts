import { expect, it } from 'vitest';
import { bodyOf, clock, createCafe, createClient, runSql, visitor } from '../support';

const refresh = ({ refreshToken }) => visitor.post('/auth/refresh', { refreshToken });

it('swaps a refresh token for a working access token', async () => {
  const { staff } = await createCafe();

  const tokens = await bodyOf(refresh(staff.session));

  expect((await createClient(tokens.accessToken).get('/me')).status).toBe(200);
});

it('accepts a refresh token again when its answer was lost', async () => {
  const { staff } = await createCafe();
  await refresh(staff.session);

  expect((await refresh(staff.session)).status).toBe(200);
});

it('retires a refresh token once its successor is used', async () => {
  const { staff } = await createCafe();
  await refresh(await bodyOf(refresh(staff.session)));

  expect((await refresh(staff.session)).status).toBe(401);
});

it('ends a session left unused for thirty days', async () => {
  const { staff } = await createCafe();

  clock.advance({ days: 30 });

  expect((await refresh(staff.session)).status).toBe(401);
});

it('stores no refresh token in the clear', async () => {
  const { staff } = await createCafe();

  const sessions = await runSql('select * from sessions where staff_id = $1', [staff.id]);

  expect(sessions).toHaveLength(1);
  expect(JSON.stringify(sessions)).not.toContain(staff.session.refreshToken);
});

it('refuses the access token as soon as its owner signs out', async () => {
  const { staff } = await createCafe();

  await visitor.post('/auth/logout', { refreshToken: staff.session.refreshToken });

  expect((await staff.get('/me')).status).toBe(401);
});
