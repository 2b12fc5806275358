import { afterAll, expect, it } from 'vitest';
import { bodyOf, createCafe, uniqueEmail } from '../support';
import { startCluster } from '../support/cluster';
import { eventually } from '../support/production';

const cluster = await startCluster(1);
afterAll(cluster.stop);

const cafe = await createCafe();

const invite = (email) => bodyOf(cafe.owner.post('/staff', { email, role: 'owner', branchIds: [] }));
const mailsTo = (email, { minutes }) =>
  expect.poll(() => cluster.smtp.mailsTo(email), { timeout: minutes * 60_000, interval: 1000 });

it('gives up on an SMTP server that never greets, and delivers when it does', async () => {
  const email = uniqueEmail();
  cluster.smtp.become('silent');
  await invite(email);
  await eventually(() => cluster.output().includes('Greeting never received'));

  cluster.smtp.become('open');

  await mailsTo(email, { minutes: 1 }).toHaveLength(1);
});

it('delivers by itself, within minutes, the mail that a killed process held', async () => {
  const email = uniqueEmail();
  const invited = invite(email);
  cluster.smtp.beforeAccepting.mockImplementationOnce(async () => {
    await invited;
    await cluster.kill(0);
    throw new Error('Not taken');
  });
  await cluster.processes[0].exitCode;

  await cluster.revive(0);

  await mailsTo(email, { minutes: 4 }).toHaveLength(1);
});
