import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import {
  addManyRecipients,
  appCustomerInput,
  bodyOf,
  countStatus,
  createCafeWithMenu,
  createCampaign,
  createCard,
  createOrder,
  createReservation,
  earnReward,
  joinInput,
  moveOrder,
  moveReservation,
  orderInput,
  password,
  pushCampaign,
  readCard,
  readOrder,
  redeem,
  runSql,
  stamp,
  times,
  uniqueEmail,
  uniquePhone,
  visitor,
} from '../support';
import { startCluster } from '../support/cluster';
import { eventually } from '../support/production';

const cluster = await startCluster(2);
afterAll(cluster.stop);

const cafe = await createCafeWithMenu();

const distinct = (values) => [...new Set(values)];
const invite = (email) => cafe.owner.post('/staff', { email, role: 'staff', branchIds: [cafe.branch.id] });

async function finishJobs(name) {
  const queued = 'select from graphile_worker.jobs where task_identifier = $1';
  await eventually(async () => (await runSql(queued, [name])).length === 0);
}

it('shares a burst of requests between the two processes', async () => {
  await times(50, () => visitor.get('/health'));

  for (const started of cluster.processes) await expect.poll(() => started.output).toContain('/health');
});

it('makes one stamp of 50 copies with one key, and gives each the same answer', async () => {
  const card = await createCard(cafe);
  const key = randomUUID();

  const answers = await times(50, () => bodyOf(stamp(cafe, card, { key })));

  expect(distinct(answers.map((answer) => JSON.stringify(answer)))).toHaveLength(1);
  expect((await readCard(cafe, card)).stamps).toBe(1);
});

it('redeems a reward for one of 50 phones', async () => {
  const { reward } = await earnReward(cafe);

  const responses = await times(50, () => redeem(cafe, reward));

  expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 49]);
});

it('opens one card for a number that joins 50 times', async () => {
  const input = joinInput(cafe);

  const cards = await times(50, () => bodyOf(cafe.staff.post('/cards', input)));

  expect(distinct(cards.map((card) => card.id))).toHaveLength(1);
  expect(cards.filter((card) => !card.alreadyJoined)).toHaveLength(1);
});

it('keeps one record of each person who joins at the counter and in the app at once', async () => {
  const joinBothWays = (phone) =>
    Promise.all([createCard(cafe, { phone }), cafe.platform.post('/customers', appCustomerInput({ phone }))]);

  const pairs = await times(50, () => joinBothWays(uniquePhone()));

  for (const [card, mirrored] of pairs) expect(mirrored.body).toMatchObject({ id: card.customerId });
});

it("keeps both corrections when a customer's name and number are corrected at once", async () => {
  const cards = await times(20, () => createCard(cafe));
  const correct = (card, changes) => bodyOf(cafe.staff.patch(`/customers/${card.customerId}`, changes));

  for (const card of cards) {
    const phone = uniquePhone();
    await Promise.all([correct(card, { displayName: 'Aynur' }), correct(card, { phone })]);
    expect((await readCard(cafe, card)).customer).toMatchObject({ displayName: 'Aynur', phone });
  }
});

it('gives each of 50 orders a number of its own', async () => {
  const orders = await times(50, () => createOrder(cafe));

  expect(
    distinct(orders.map((order) => `${order.localCreatedAt.slice(0, 10)} ${order.number}`)),
  ).toHaveLength(50);
});

it('places one order for 50 copies with one key', async () => {
  const key = randomUUID();

  const orders = await times(50, () => bodyOf(cafe.staff.post('/orders', orderInput(cafe), key)));

  expect(distinct(orders.map((order) => order.id))).toHaveLength(1);
});

it('moves an order for one of 50 phones', async () => {
  const order = await createOrder(cafe);

  const responses = await times(50, () => moveOrder(cafe, order, 'in_progress'));

  expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 49]);
  expect((await readOrder(cafe, order)).history.map(({ kind }) => kind)).toEqual(['new', 'in_progress']);
});

it('confirms one of 50 requests for the same table', async () => {
  const requests = await times(50, () => createReservation(cafe, { status: 'requested' }));

  const responses = await Promise.all(requests.map((request) => moveReservation(cafe, request, 'confirmed')));

  expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 49]);
});

it('mails one invitation to someone who is invited 50 times', async () => {
  const email = uniqueEmail();

  const responses = await times(50, () => invite(email));
  await finishJobs('mailInvitation');

  expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 49]);
  expect(cluster.smtp.mailsTo(email)).toHaveLength(1);
});

it('lets one of 50 people in with the same invitation', async () => {
  const email = uniqueEmail();
  await invite(email);
  await finishJobs('mailInvitation');
  const [, code] = /\/invite\/(\w+)/.exec(cluster.smtp.mailsTo(email)[0].text);

  const responses = await times(50, () =>
    visitor.post('/auth/accept-invite', { code, displayName: 'Nigar', password }),
  );

  expect([countStatus(responses, 200), countStatus(responses, 422)]).toEqual([1, 49]);
});

it('delivers once to each customer a push that is sent 50 times', async () => {
  await addManyRecipients(cafe, 1200);
  const campaign = await createCampaign(cafe);

  const responses = await times(50, () => pushCampaign(cafe, campaign));
  await finishJobs('deliverPushBatch');

  const tokens = cluster.pushes.deliveriesOf(campaign).map(({ token }) => token);
  expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 49]);
  expect([tokens.length, distinct(tokens).length]).toEqual([1200, 1200]);
});
