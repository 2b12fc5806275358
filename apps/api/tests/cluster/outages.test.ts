import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { recoverJobs } from '../../src/jobs/recover';
import {
  bodyOf,
  createCafe,
  createCampaign,
  createCard,
  createRecipient,
  pushCampaign,
  runSql,
  server,
  stamp,
  uniqueEmail,
  visitor,
} from '../support';
import { startCluster } from '../support/cluster';
import { eventually } from '../support/production';

const cluster = await startCluster(1);
afterAll(cluster.stop);

const cafe = await createCafe();

const logs = (text) => eventually(() => cluster.output().includes(text));
const mailReaches = (email) => eventually(() => cluster.smtp.mailsTo(email)[0]);

async function inviteSomeone() {
  const email = uniqueEmail();
  await bodyOf(cafe.owner.post('/staff', { email, role: 'owner', branchIds: [] }));
  return email;
}

/** Invites someone, and runs `fault` while the job that mails them waits for SMTP's last word. */
function inviteDuring(fault) {
  const invited = inviteSomeone();
  cluster.smtp.beforeAccepting.mockImplementationOnce(() => invited.then(fault));
  return invited;
}

async function restoreDatabase() {
  cluster.database.become('open');
  await eventually(async () => (await visitor.get('/health')).status === 200);
}

describe.each(['closed', 'silent'])('with the database %s', (mode) => {
  it('answers 503, and takes the same stamp once the database is back', async () => {
    const card = await createCard(cafe);
    const key = randomUUID();

    cluster.database.become(mode);
    const refusals = await Promise.all([stamp(cafe, card, { key }), visitor.get('/health')]);
    await restoreDatabase();

    for (const refusal of refusals)
      expect(refusal).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    expect((await stamp(cafe, card, { key })).body.card.stamps).toBe(1);
  });
});

it('delivers mail when SMTP returns', async () => {
  cluster.smtp.become('closed');
  const email = await inviteSomeone();
  await logs('(mailInvitation, ');

  cluster.smtp.become('open');

  expect((await mailReaches(email)).text).toContain('/invite/');
});

it('delivers a push when the gateway returns', async () => {
  const { pushToken } = await createRecipient(cafe);
  const campaign = await createCampaign(cafe);
  cluster.pushes.become('closed');
  await bodyOf(pushCampaign(cafe, campaign));
  await logs('push batch failed');

  cluster.pushes.become('open');

  await eventually(() => cluster.pushes.deliveriesOf(campaign).length > 0);
  expect(cluster.pushes.deliveriesOf(campaign)).toMatchObject([{ token: pushToken }]);
});

it('keeps running when the database goes just as a job ends', async () => {
  await inviteDuring(() => cluster.database.become('closed'));
  await logs('a background query failed');

  await restoreDatabase();

  expect((await mailReaches(await inviteSomeone())).text).toContain('/invite/');
});

it('hands on the mail that a killed process held, two minutes later', async () => {
  const email = await inviteDuring(() => cluster.kill(0).then(() => Promise.reject(new Error('Not taken'))));
  await cluster.processes[0].exitCode;
  await cluster.revive(0);

  await runSql("update graphile_worker._private_jobs set locked_at = locked_at - interval '2 minutes'");
  await recoverJobs(server.context);

  expect((await mailReaches(email)).text).toContain('/invite/');
});

it('stops on SIGTERM while the database is away', async () => {
  const [started] = cluster.processes;
  cluster.database.become('closed');

  started.signal('SIGTERM');

  expect(await started.exitCode).toBe(0);
});
