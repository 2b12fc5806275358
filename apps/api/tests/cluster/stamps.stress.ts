import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addManyRecipients, createCafe, runSql, stamp, times } from '../support';
import { startCluster } from '../support/cluster';

const size = { stamps: 10_000, cards: 2000, phones: 25, faults: 50 };

const cluster = await startCluster(2);
afterAll(cluster.stop);

const acknowledged = [];
const tally = {};
const count = (event) => (tally[event] = (tally[event] ?? 0) + 1);

async function killAndRevive(position) {
  await cluster.kill(position);
  if ((await cluster.processes[position].exitCode) !== null) count('process crashed');
  await cluster.revive(position);
}

const terminateBackends = `select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`;

async function silenceDatabase() {
  cluster.database.become('silent');
  await sleep(200);
  cluster.database.become('open');
}

const faults = {
  'first process killed': () => killAndRevive(0),
  'connections dropped': cluster.database.dropConnections,
  'second process killed': () => killAndRevive(1),
  'backends terminated': () => runSql(terminateBackends),
  'database silenced': silenceDatabase,
};

async function causeFaults() {
  const names = Object.keys(faults);
  for (let turn = 0; turn < size.faults; turn++) {
    while (acknowledged.length <= (turn * size.stamps) / size.faults) await sleep(10);
    const name = names[turn % names.length];
    await faults[name]();
    count(name);
  }
}

async function stampUntilAcknowledged(cafe, card, stampCount) {
  const key = randomUUID();
  for (;;) {
    const response = await stamp(cafe, card, { key, count: stampCount }).catch(() => undefined);
    if (response?.status === 200) return response.body.stamp;
    count(response ? response.body.code : 'no answer');
    await sleep(100);
  }
}

beforeAll(async () => {
  const cafe = await createCafe({ stampsRequired: 7 });
  await addManyRecipients(cafe, size.cards);
  const cards = await runSql('select id from cards');

  let begun = 0;
  async function serveQueue() {
    while (begun < size.stamps) {
      const turn = begun++;
      acknowledged.push(await stampUntilAcknowledged(cafe, cards[turn % size.cards], (turn % 3) + 1));
    }
  }

  await Promise.all([times(size.phones, serveQueue), causeFaults()]);
  console.table(tally);
}, 900_000);

it('lost answers and connections along the way', () => {
  expect(Object.keys(tally)).toEqual(
    expect.arrayContaining([...Object.keys(faults), 'no answer', 'unavailable']),
  );
});

it('never answered 500 or crashed', () => {
  expect(tally).not.toHaveProperty('internal_error');
  expect(tally).not.toHaveProperty('process crashed');
});

it('holds every acknowledged stamp exactly once, and no other', async () => {
  const inOrder = (stamps) => stamps.map(({ id, cardId, count }) => `${id} ${cardId} ${count}`).sort();

  const stored = await runSql('select id, card_id as "cardId", count from stamps');

  expect(stored).toHaveLength(size.stamps);
  expect(inOrder(stored)).toEqual(inOrder(acknowledged));
});

it("has on each card, and in its rewards, exactly the card's history", async () => {
  const disagreeing = await runSql(`
    select id from cards, lateral (select sum(count) as given from stamps where card_id = cards.id) history
    where stamps <> given % 7 or (select count(*) from rewards where card_id = cards.id) <> given / 7`);

  expect(disagreeing).toEqual([]);
});
