import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  bodyOf,
  changeProgram,
  clock,
  createCafe,
  createCard,
  createProgram,
  readCard,
  redeem,
  runSql,
  stamp,
  times,
} from '../support';

const target = fc.integer({ min: 2, max: 12 });
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('stamp'), count: fc.integer({ min: 1, max: 5 }) }) },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('undo') }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('retarget'), stampsRequired: target }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('redeem') }) },
);

const steps = {
  async stamp({ cafe, card, standing }, { count }) {
    standing.push((await bodyOf(stamp(cafe, card, { count }))).stamp);
  },
  async undo({ cafe, standing }) {
    if (standing.length === 0) return;
    const response = await cafe.owner.post(`/stamps/${standing.at(-1).id}/undo`);
    if (response.status === 200) standing.pop();
  },
  retarget: ({ cafe }, { stampsRequired }) => changeProgram(cafe, { stampsRequired }),
  async redeem({ cafe, card }) {
    const [reward] = (await readCard(cafe, card)).rewards;
    if (reward) await redeem(cafe, reward);
  },
};

async function stampsAccountedFor(card) {
  const [{ total }] = await runSql(
    `select (stamps + (select coalesce(sum(stamps_spent), 0) from rewards where card_id = $1))::integer as total
     from cards where id = $1`,
    [card.id],
  );
  return total;
}

it('neither loses nor invents a stamp across stamps, undos and changes of target', async () => {
  const business = await createCafe();

  const property = fc.asyncProperty(
    target,
    fc.array(step, { minLength: 5, maxLength: 20 }),
    async (first, plan) => {
      const cafe = { ...business, program: await createProgram(business, { stampsRequired: first }) };
      const run = { cafe, card: await createCard(cafe), standing: [] };

      for (const next of plan) {
        clock.advance({ seconds: 5 });
        await steps[next.kind](run, next);
        const card = await readCard(cafe, run.card);
        expect(card.stamps).toBeLessThan(card.program.stampsRequired);
      }

      const given = run.standing.reduce((sum, { count }) => sum + count, 0);
      expect(await stampsAccountedFor(run.card)).toBe(given);
    },
  );
  await fc.assert(property, { seed: 20270107, numRuns: 40 });
});

it('leaves no card above its target when the target drops during a rush', async () => {
  const cafe = await createCafe({ stampsRequired: 8 });
  const cards = await times(15, () => createCard(cafe, { stamps: 4 }));

  const rush = cards.map((card) => () => bodyOf(stamp(cafe, card, { count: 2 })));
  rush.splice(7, 0, () => changeProgram(cafe, { stampsRequired: 5 }));
  await Promise.all(rush.map((send) => send()));

  const { items } = await bodyOf(cafe.owner.get('/cards'));
  expect(items.map((card) => card.stamps)).toEqual(cards.map(() => 1));
});
