import { describe, expect, it } from 'vitest';
import {
  bodyOf,
  clock,
  createCafe,
  createCard,
  readAnalytics,
  recordPastStamp,
  stamp,
  times,
} from '../support';

async function cafeStampedAt(instants, options = {}) {
  const cafe = await createCafe(options);
  const card = await createCard(cafe);
  for (const instant of instants) await recordPastStamp(cafe, card, instant);
  return cafe;
}

describe('the period', () => {
  it('puts a Baku stamp at 21:00Z on 9 March on 10 March', async () => {
    const cafe = await cafeStampedAt(['2027-03-09T21:00:00Z']);

    const { series } = await readAnalytics(cafe.owner);

    expect(series.filter((day) => day.stamps > 0)).toMatchObject([{ date: '2027-03-10', stamps: 1 }]);
  });

  it('starts at the same local time across a change of the clocks', async () => {
    const noonOnTheTenth = '2027-03-10T17:00:00.000Z';
    const justBefore = '2027-03-10T16:59:59.999Z';
    const cafe = await cafeStampedAt([noonOnTheTenth, justBefore], { timezone: 'America/New_York' });
    clock.set('2027-03-17T16:00:00Z');

    expect(await readAnalytics(cafe.owner, { days: 7 })).toMatchObject({
      totals: { stamps: 1 },
      previous: { stamps: 1 },
    });
  });

  it('includes a stamp given this very moment', async () => {
    const cafe = await createCafe();
    await bodyOf(stamp(cafe, await createCard(cafe), { count: 2 }));

    expect((await readAnalytics(cafe.owner)).totals.stamps).toBe(2);
  });

  it('lists the days on which nothing happened', async () => {
    const { series } = await readAnalytics((await createCafe()).owner, { days: 7 });

    expect(series).toHaveLength(8);
    expect(series[0]).toMatchObject({ date: '2027-03-03', stamps: 0, averageRating: null });
  });

  it.each(['14', '0', 'soon'])('refuses %s as its length', async (days) => {
    const cafe = await createCafe();

    expect((await cafe.owner.get('/analytics', { days })).body.code).toBe('invalid_input');
  });
});

describe.each(['/analytics', '/analytics/customers', '/analytics/sales', '/analytics/team'])('%s', (path) => {
  it('is refused to staff', async () => {
    expect((await (await createCafe()).staff.get(path)).status).toBe(403);
  });

  it("is refused for a branch that isn't the manager's", async () => {
    const cafe = await createCafe();

    expect((await cafe.manager.get(path, { branchId: cafe.otherBranch.id })).status).toBe(403);
  });

  it("doesn't know another business's branch", async () => {
    const [cafe, rival] = await Promise.all([createCafe(), createCafe()]);

    expect((await cafe.owner.get(path, { branchId: rival.branch.id })).status).toBe(404);
  });
});

describe('the branches covered', () => {
  async function cafeStampedAtBoth() {
    const cafe = await createCafe();
    const card = await createCard(cafe);
    await recordPastStamp(cafe, card, clock.now, { count: 1 });
    await recordPastStamp(cafe, card, clock.now, { count: 2, at: cafe.otherBranch });
    return cafe;
  }

  it('are all of them for an owner', async () => {
    expect(await readAnalytics((await cafeStampedAtBoth()).owner)).toMatchObject({
      totals: { stamps: 3 },
      branches: [
        { name: 'Branch A', stamps: 1 },
        { name: 'Branch B', stamps: 2 },
      ],
    });
  });

  it('are their own for a manager', async () => {
    expect(await readAnalytics((await cafeStampedAtBoth()).manager)).toMatchObject({
      totals: { stamps: 1 },
      branches: [{ name: 'Branch A' }],
    });
  });

  it('narrow to the one asked for', async () => {
    const cafe = await cafeStampedAtBoth();

    expect((await readAnalytics(cafe.owner, { branchId: cafe.otherBranch.id })).totals.stamps).toBe(2);
  });
});

it('answers more reports at once than the pool has connections', async () => {
  const cafe = await cafeStampedAt([clock.now]);

  const reports = await times(25, () => readAnalytics(cafe.owner, { days: 7 }));

  expect(reports.map((report) => report.totals.stamps)).toEqual(Array(25).fill(1));
});
