import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createRelayGateway } from '../../src/push/gateway';
import { batchSize, deliverPushBatch, resumePushes } from '../../src/services/pushes/deliver';
import {
  addManyRecipients,
  bodyOf,
  changeCampaign,
  clock,
  createAppCustomer,
  createCafe,
  createCampaign,
  createRecipient,
  pushCampaign,
  readCampaignResults,
  runQueuedJobs,
  runSql,
  server,
} from '../support';

const secret = 'a secret shared with the relay';

/** A local relay for the server to post to. `answer` gives each batch its `status` and `rejected` ids. */
async function startRelay(answer = () => ({})) {
  const batches = [];
  const relay = createServer(async (request, response) => {
    const body = await text(request);
    const { deliveries } = JSON.parse(body);
    batches.push({ headers: request.headers, body, deliveries });
    const { status = 200, rejected } = await answer(deliveries, batches.length);
    response.writeHead(status).end(rejected && JSON.stringify({ rejected }));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => relay.close().closeAllConnections());

  server.context.pushGateway = createRelayGateway(`http://127.0.0.1:${relay.address().port}`, secret);
  return batches;
}

async function queuePush(others = 0) {
  const cafe = await createCafe();
  const recipient = await createRecipient(cafe);
  await addManyRecipients(cafe, others);
  const campaign = await createCampaign(cafe);
  await bodyOf(pushCampaign(cafe, campaign));
  onTestFinished(() => runSql('update pushes set due_at = null'));

  const counts = async () => (await readCampaignResults(cafe, campaign)).deliveries;
  return { cafe, recipient, campaign, counts };
}

async function runJobsAfter(duration) {
  clock.advance(duration);
  await resumePushes(server.context);
  await runQueuedJobs();
}

const tokenOf = async ({ id }) =>
  (await runSql('select push_token from customers where id = $1', [id]))[0].push_token;

server.context.logger.level = 'error';

it('posts each delivery with the words that were confirmed', async () => {
  const batches = await startRelay();
  const { cafe, campaign, recipient } = await queuePush();
  await changeCampaign(cafe, campaign, { title: { en: 'Second thoughts' } });

  await runQueuedJobs();

  expect(batches[0].deliveries).toMatchObject([
    { campaignId: campaign.id, token: recipient.pushToken, title: 'Spring treat', body: campaign.body.en },
  ]);
});

it('signs the time and the batch', async () => {
  const batches = await startRelay();
  await queuePush();

  await runQueuedJobs();

  const [{ headers, body }] = batches;
  const signature = createHmac('sha256', secret)
    .update(`${headers['mohur-timestamp']}.${body}`)
    .digest('hex');
  expect(headers['mohur-signature']).toBe(`sha256=${signature}`);
});

it('ends with every delivery sent when the relay fails at first', async () => {
  const batches = await startRelay((_, attempt) => ({ status: attempt === 1 ? 503 : 200 }));
  const { counts } = await queuePush(batchSize);

  await runQueuedJobs();
  await runJobsAfter({ seconds: 2 });

  expect(batches.map(({ deliveries }) => deliveries.length)).toEqual([batchSize, batchSize, 1]);
  expect(await counts()).toEqual({ queued: 0, sent: batchSize + 1, failed: 0 });
});

it('repeats a batch with the same ids', async () => {
  const batches = await startRelay(() => ({ status: 500 }));
  await queuePush(2);

  await runQueuedJobs();
  await runJobsAfter({ seconds: 2 });

  expect(batches[1].deliveries).toEqual(batches[0].deliveries);
});

it('waits twice as long after each failure', async () => {
  const batches = await startRelay(() => ({ status: 500 }));
  await queuePush();
  await runQueuedJobs();
  await runJobsAfter({ seconds: 2 });

  await runJobsAfter({ seconds: 3 });
  expect(batches).toHaveLength(2);
  await runJobsAfter({ seconds: 1 });
  expect(batches).toHaveLength(3);
});

it('takes over from a worker that died in the middle of a batch, once its claim has run out', async () => {
  const { campaign, counts } = await queuePush();
  const neverAnswers = vi.fn(() => new Promise(() => undefined));
  void deliverPushBatch(
    { ...server.context, pushGateway: { send: neverAnswers } },
    { campaignId: campaign.id },
  );
  await vi.waitUntil(() => neverAnswers.mock.calls.length, { timeout: 10_000 });
  await startRelay();

  await runJobsAfter({ seconds: 5 });
  expect((await counts()).queued).toBe(1);
  await runJobsAfter({ seconds: 25 });
  expect((await counts()).sent).toBe(1);
});

it('fails a delivery that the relay rejects, and clears its token', async () => {
  const { recipient, counts } = await queuePush(1);
  await startRelay((deliveries) => ({
    rejected: [deliveries.find(({ token }) => token === recipient.pushToken).id],
  }));

  await runQueuedJobs();

  expect(await counts()).toEqual({ queued: 0, sent: 1, failed: 1 });
  expect(await tokenOf(recipient)).toBeNull();
});

it('keeps a token that replaced the rejected one meanwhile', async () => {
  const { cafe, recipient } = await queuePush();
  await startRelay(async ([delivery]) => {
    await createAppCustomer(cafe, { externalId: recipient.externalId, pushToken: 'a new token' });
    return { rejected: [delivery.id] };
  });

  await runQueuedJobs();

  expect(await tokenOf(recipient)).toBe('a new token');
});

it.each([
  ['the customer is erased', ({ cafe, recipient }) => cafe.platform.delete(`/customers/${recipient.id}`)],
  [
    'the customer opts out',
    ({ cafe, recipient }) => createAppCustomer(cafe, { externalId: recipient.externalId, pushOptOut: true }),
  ],
  ['the campaign is ended', ({ cafe, campaign }) => changeCampaign(cafe, campaign, { status: 'ended' })],
  ['a day has passed', () => clock.advance({ hours: 24 })],
])('drops what is still queued once %s', async (_, happen) => {
  const batches = await startRelay();
  const push = await queuePush();

  await happen(push);
  await runQueuedJobs();

  expect(batches).toEqual([]);
  expect(await push.counts()).toEqual({ queued: 0, sent: 0, failed: 1 });
});
