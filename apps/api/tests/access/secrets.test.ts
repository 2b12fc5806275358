import { runOnce } from 'graphile-worker';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { buildApp } from '../../src/app';
import { workerOptions } from '../../src/jobs/worker';
import { logSerializers } from '../../src/support/logging';
import { callerOf, createFurnishedCafe, examples, prepare, send } from '../examples';
import { password, runSql, server, uniqueEmail, visitor, waitForMailedCode } from '../support';

const seen = { answers: '', log: '' };
const logger = pino({ level: 'debug', serializers: logSerializers }, { write: (line) => (seen.log += line) });
const context = { ...server.context, logger };
const app = buildApp(context);

const storedSecrets = `
  select password_hash as secret from staff
  union select push_token from customers
  union select token_hash from sessions
  union select code_hash from invitations
  union select code_hash from password_resets`;

let cafe;
let secrets;

async function mailCodes() {
  const invited = uniqueEmail();
  await cafe.owner.post('/staff', { email: invited, role: 'owner', branchIds: [] });
  await visitor.post('/auth/forgot-password', { email: cafe.owner.email });
  await runOnce(workerOptions(context));
  return [await waitForMailedCode(invited), await waitForMailedCode(cafe.owner.email)];
}

beforeAll(async () => {
  vi.stubEnv('TEST_API_URL', await app.listen({ host: '127.0.0.1', port: 0 }));
  cafe = await createFurnishedCafe();
  const [invitationCode, resetCode] = await mailCodes();
  await visitor.get(`/invite/${invitationCode}`);
  await visitor.get(`/reset-password/${resetCode}`);

  for (const example of examples) {
    const caller = await callerOf(example, cafe, example.callers.at(-1));
    seen.answers += JSON.stringify(await send(caller, await prepare(example, cafe)));
  }
  await runOnce(workerOptions(context));

  const stored = (await runSql(storedSecrets)).map(({ secret }) => secret).filter(Boolean);
  secrets = [...stored, invitationCode, resetCode, password, context.platformApiKey];
});

afterAll(() => app.close());

it('puts no hash, push token, password or one-time code in any answer', () => {
  expect(seen.answers).toContain(cafe.customer.id);
  expect(secrets.filter((secret) => seen.answers.includes(secret))).toEqual([]);
});

it('puts none of those in the log, nor any token', () => {
  const { accessToken, refreshToken } = cafe.owner.session;

  expect(seen.log).toContain('/invite/:code');
  expect([...secrets, accessToken, refreshToken].filter((secret) => seen.log.includes(secret))).toEqual([]);
});

it('leaves the failing row out of the log and the answer when the database refuses a write', async () => {
  await runSql("alter table customers add check (display_name <> 'Refused')");

  const response = await cafe.platform.post('/customers', {
    externalId: 'refused',
    displayName: 'Refused',
    language: 'az',
    pushToken: 'a-push-token',
  });

  expect(seen.log).toContain('violates check constraint');
  expect(seen.log + JSON.stringify(response)).not.toContain('a-push-token');
});
