import { expect, it } from 'vitest';
import { bodyOf, changeProgram, clock, createCafe, earnReward, redeem } from '../support';

async function expiringIds(member, params = {}) {
  const { items } = await bodyOf(member.get('/rewards', { expiringSoon: true, ...params }));
  return items.map((reward) => reward.id);
}

async function earnRewardLasting(cafe, rewardValidityDays) {
  await changeProgram(cafe, { rewardValidityDays });
  return (await earnReward(cafe)).reward;
}

it('lists the rewards that expire within a week, the soonest first', async () => {
  const cafe = await createCafe();
  const inTwoDays = await earnRewardLasting(cafe, 2);
  const inSixDays = await earnRewardLasting(cafe, 6);
  for (const days of [8, 0]) await earnRewardLasting(cafe, days);

  expect(await expiringIds(cafe.owner)).toEqual([inTwoDays.id, inSixDays.id]);
});

it('leaves out a reward that was used', async () => {
  const cafe = await createCafe();
  await redeem(cafe, await earnRewardLasting(cafe, 2));

  expect(await expiringIds(cafe.owner)).toEqual([]);
});

it('leaves out a reward whose time has passed', async () => {
  const cafe = await createCafe();
  await earnRewardLasting(cafe, 2);

  clock.advance({ days: 3 });

  expect(await expiringIds(cafe.owner)).toEqual([]);
});

it.each([
  ['branch', 1],
  ['otherBranch', 0],
])('narrows them to where they were earned: %s has %d', async (branch, count) => {
  const cafe = await createCafe();
  await earnRewardLasting(cafe, 2);

  expect(await expiringIds(cafe.owner, { branchId: cafe[branch].id })).toHaveLength(count);
});

it("refuses a branch that isn't the member's", async () => {
  const cafe = await createCafe();

  const { body } = await cafe.staff.get('/rewards', { branchId: cafe.otherBranch.id });

  expect(body.code).toBe('branch_forbidden');
});
