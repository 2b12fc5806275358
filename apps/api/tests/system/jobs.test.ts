import { expect, it, vi } from 'vitest';
import { recoverJobs } from '../../src/jobs/recover';
import {
  bodyOf,
  businessInput,
  clock,
  createCafe,
  mailTo,
  password,
  platform,
  runQueuedJobs,
  runSql,
  server,
  uniqueEmail,
  visitor,
  waitForMailedCode,
} from '../support';

async function failToMail(failure) {
  await runSql('select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))');
  await bodyOf(platform.post('/businesses', businessInput()));
  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(Object.assign(new Error('Refused'), failure));
  await runQueuedJobs();
}

const waitingJobs = () =>
  runSql("select locked_at, run_at <= now() + interval '5 minutes' as soon from graphile_worker.jobs");

it('drops mail for an address that SMTP says is unknown', async () => {
  await failToMail({ command: 'RCPT TO', responseCode: 550 });

  await expect.poll(waitingJobs).toEqual([]);
});

it('tries any other failed mail again within five minutes, however long it has failed', async () => {
  await failToMail({ command: 'AUTH PLAIN', responseCode: 535 });
  await expect.poll(waitingJobs).toMatchObject([{ locked_at: null }]);
  await runSql(`select from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs), run_at => now() + interval '6 hours', attempts => 100)`);

  await recoverJobs(server.context);

  expect(await waitingJobs()).toMatchObject([{ soon: true }]);
});

it('mails a first owner whose invitation has expired a new one when they ask for a password', async () => {
  const input = businessInput();
  await bodyOf(platform.post('/businesses', input));
  await runQueuedJobs();
  clock.advance({ days: 8 });

  await visitor.post('/auth/forgot-password', { email: input.ownerEmail });
  await runQueuedJobs();

  const code = await waitForMailedCode(input.ownerEmail);
  expect((await visitor.post('/auth/accept-invite', { code, displayName: 'Nigar', password })).status).toBe(
    200,
  );
});

it("leaves anyone else's invitation for an owner to renew", async () => {
  const cafe = await createCafe();
  const email = uniqueEmail();
  await bodyOf(cafe.owner.post('/staff', { email, role: 'owner', branchIds: [] }));
  await runQueuedJobs();

  await visitor.post('/auth/forgot-password', { email });
  await runQueuedJobs();

  expect(await mailTo(email)).toHaveLength(1);
});
