import { expect, it, vi } from 'vitest';
import {
  bodyOf,
  businessInput,
  clock,
  mailTo,
  password,
  platform,
  runQueuedJobs,
  runSql,
  server,
  visitor,
  waitForMailedCode,
} from '../support';

async function inviteOwner(overrides = {}) {
  const input = businessInput(overrides);
  await bodyOf(platform.post('/businesses', input));
  await runQueuedJobs();
  return { email: input.ownerEmail, code: await waitForMailedCode(input.ownerEmail) };
}

const accept = (code) => visitor.post('/auth/accept-invite', { code, displayName: 'Nigar', password });

it('signs the owner of a new business in with the mailed code', async () => {
  const { code } = await inviteOwner();

  const { body } = await accept(code);

  expect(body).toMatchObject({ role: 'owner', staff: { displayName: 'Nigar', status: 'active' } });
});

it('stores the chosen password with Argon2id', async () => {
  const { code, email } = await inviteOwner();

  await accept(code);

  const [owner] = await runSql('select password_hash from staff where email = $1', [email]);
  expect(owner.password_hash).toMatch(/^\$argon2id\$/);
});

it('takes the code in lower case with dashes', async () => {
  const { code } = await inviteOwner();

  expect((await accept(`${code.slice(0, 5)}-${code.slice(5)}`.toLowerCase())).status).toBe(200);
});

it('refuses a code that has been used', async () => {
  const { code } = await inviteOwner();
  await accept(code);

  expect((await accept(code)).body.code).toBe('invitation_invalid');
});

it('refuses a code after seven days', async () => {
  const { code } = await inviteOwner();

  clock.advance({ days: 7 });

  expect((await accept(code)).body.code).toBe('invitation_invalid');
});

it('lets a first owner whose invitation has expired get another through "Forgot password"', async () => {
  const { email } = await inviteOwner();
  clock.advance({ days: 7 });

  await visitor.post('/auth/forgot-password', { email });
  await runQueuedJobs();

  expect((await accept(await waitForMailedCode(email))).status).toBe(200);
});

it("writes the invitation in the business's language", async () => {
  const { email } = await inviteOwner({ defaultLanguage: 'az', name: 'Nar' });

  const [mail] = await mailTo(email);

  expect(mail.subject).toBe('Nar sizi Mohur Business-ə dəvət edir');
});

it('sends the invitation on a later try when SMTP fails', async () => {
  const input = businessInput();
  vi.spyOn(server.context.logger, 'warn').mockImplementationOnce(() => undefined);
  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error('SMTP is away'));
  await platform.post('/businesses', input);
  await runQueuedJobs();

  await runSql(
    'select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs',
  );
  await runQueuedJobs();

  expect(await mailTo(input.ownerEmail)).toHaveLength(1);
});

it("hands over from the link's page to the app", async () => {
  const { code } = await inviteOwner();

  const page = await visitor.get(`/invite/${code}`);

  expect(page.body).toContain(`href="mohur://invitation?code=${code}"`);
});

it('puts nothing but a code on that page', async () => {
  const page = await visitor.get(`/invite/${encodeURIComponent('<b>hello there')}`);

  expect(page.status).toBe(422);
});

it.each([{ country: 'XX' }, { currency: 'ABC' }, { phone: '12' }])(
  'refuses a business with %o',
  async (fault) => {
    const response = await platform.post('/businesses', businessInput(fault));

    expect(Object.keys(response.body.fields)).toEqual(Object.keys(fault));
  },
);
