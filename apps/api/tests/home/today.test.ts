import { expect, it } from 'vitest';
import { bodyOf, clock, createCafe, createCard, earnReward, redeem, stamp } from '../support';

const today = (cafe) => bodyOf(cafe.staff.get('/home', { branchId: cafe.branch.id }));

it("starts the day at the branch's midnight", async () => {
  const cafe = await createCafe({ timezone: 'Asia/Baku' });
  const card = await createCard(cafe);
  clock.set('2027-03-10T19:59:00Z');
  await stamp(cafe, card, { count: 1 });
  clock.set('2027-03-10T20:00:00Z');
  await stamp(cafe, card, { count: 2 });

  expect(await today(cafe)).toMatchObject({ date: '2027-03-11', stamps: 2 });
});

it("counts today's redemptions", async () => {
  const cafe = await createCafe();
  await redeem(cafe, (await earnReward(cafe)).reward);

  expect((await today(cafe)).redemptions).toBe(1);
});

it('leaves out what was undone', async () => {
  const cafe = await createCafe();
  const earned = await earnReward(cafe);
  await redeem(cafe, earned.reward);

  await cafe.staff.post(`/rewards/${earned.reward.id}/undo`);
  await cafe.staff.post(`/stamps/${earned.stamp.id}/undo`);

  expect(await today(cafe)).toMatchObject({ stamps: 0, redemptions: 0 });
});

it("refuses a branch that isn't the member's", async () => {
  const cafe = await createCafe();

  expect((await cafe.staff.get('/home', { branchId: cafe.otherBranch.id })).status).toBe(403);
});
