import { expect, it } from 'vitest';
import { addUpStampHours } from '../../src/services/stamps/hours';
import {
  bodyOf,
  clock,
  createCafe,
  createCard,
  readAnalytics,
  runSql,
  server,
  stamp,
  times,
} from '../support';

async function stampAndAddUp() {
  const cafe = await createCafe();
  const given = await bodyOf(stamp(cafe, await createCard(cafe), { count: 3 }));
  await bodyOf(stamp(cafe, await createCard(cafe)));
  clock.advance({ hours: 3 });
  await times(2, () => addUpStampHours(server.context));
  return { cafe, given };
}

it('adds an hour up once, however many processes try', async () => {
  const { cafe } = await stampAndAddUp();

  const hours = await runSql('select given from stamp_hours where branch_id = $1', [cafe.branch.id]);

  expect(hours).toEqual([{ given: 4 }]);
});

it('drops a stamp that is undone after its hour was added up', async () => {
  const { cafe, given } = await stampAndAddUp();

  await bodyOf(cafe.owner.post(`/stamps/${given.stamp.id}/undo`));

  expect((await readAnalytics(cafe.owner)).totals.stamps).toBe(1);
});

it('counts a stamp given later in the hour in which the job ran', async () => {
  const cafe = await createCafe();
  await bodyOf(stamp(cafe, await createCard(cafe)));
  clock.advance({ minutes: 10 });
  await addUpStampHours(server.context);

  await bodyOf(stamp(cafe, await createCard(cafe)));
  clock.advance({ hours: 3 });

  expect((await readAnalytics(cafe.owner)).totals.stamps).toBe(2);
});
