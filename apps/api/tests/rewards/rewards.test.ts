import { expect, it } from 'vitest';
import { expireRewards } from '../../src/services/rewards/expire';
import {
  bodyOf,
  changeProgram,
  clock,
  countStatus,
  createCafe,
  earnReward,
  readCard,
  redeem,
  runSql,
  server,
  times,
} from '../support';

it('records who redeemed a reward, where and when', async () => {
  const cafe = await createCafe();
  const { reward } = await earnReward(cafe);

  const { body } = await redeem(cafe, reward);

  expect(body).toMatchObject({
    status: 'used',
    usedAt: clock.now,
    usedBranchId: cafe.branch.id,
    usedByStaffId: cafe.staff.id,
  });
});

it('lets one of two phones redeem a reward', async () => {
  const cafe = await createCafe();
  const { reward } = await earnReward(cafe);

  const responses = await times(2, () => redeem(cafe, reward));

  expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 1]);
});

it.each([
  [30, '2027-04-09T08:00:00.000Z'],
  [0, null],
])('gives a reward valid for %d days the expiry %s', async (rewardValidityDays, expiresAt) => {
  const { reward } = await earnReward(await createCafe({ rewardValidityDays }));

  expect(reward.expiresAt).toBe(expiresAt);
});

it('refuses a reward past its time before the job has marked it', async () => {
  const cafe = await createCafe({ rewardValidityDays: 1 });
  const { reward } = await earnReward(cafe);

  clock.advance({ days: 2 });

  expect((await redeem(cafe, reward)).body.code).toBe('reward_expired');
});

it.each([
  ['available', 0],
  ['expired', 1],
])('lists an unmarked reward past its time under %s %d times', async (status, count) => {
  const cafe = await createCafe({ rewardValidityDays: 1 });
  await earnReward(cafe);

  clock.advance({ days: 2 });

  expect((await cafe.staff.get('/rewards', { status })).body.items).toHaveLength(count);
});

it('marks only the rewards past their time when the job runs', async () => {
  const cafe = await createCafe({ rewardValidityDays: 1 });
  await earnReward(cafe);
  clock.advance({ days: 2 });
  await earnReward(cafe);

  await expireRewards(server.context);

  const rewards = await runSql('select status from rewards where business_id = $1 order by issued_at', [
    cafe.business.id,
  ]);
  expect(rewards).toEqual([{ status: 'expired' }, { status: 'available' }]);
});

it('redeems a reward of an archived programme', async () => {
  const cafe = await createCafe();
  const { reward } = await earnReward(cafe);
  await changeProgram(cafe, { status: 'archived' });

  expect((await redeem(cafe, reward)).status).toBe(200);
});

it('refuses a reward at a branch that its programme has left', async () => {
  const cafe = await createCafe();
  const { reward } = await earnReward(cafe);

  await changeProgram(cafe, { branchIds: [cafe.otherBranch.id] });

  expect((await redeem(cafe, reward)).body.code).toBe('program_not_at_branch');
});

it('keeps the text and expiry that a reward was issued with', async () => {
  const cafe = await createCafe();
  const { card, reward } = await earnReward(cafe);

  await changeProgram(cafe, { rewardText: 'A biscuit', rewardValidityDays: 1 });

  expect((await readCard(cafe, card)).rewards).toEqual([reward]);
});

it('makes a reward available again when its redemption is undone', async () => {
  const cafe = await createCafe();
  const { reward } = await earnReward(cafe);
  await redeem(cafe, reward);

  const card = await bodyOf(cafe.staff.post(`/rewards/${reward.id}/undo`));

  expect(card.rewards).toEqual([reward]);
});

it('keeps an undone redemption in the history', async () => {
  const cafe = await createCafe();
  const { card, reward } = await earnReward(cafe);
  await redeem(cafe, reward);
  await cafe.staff.post(`/rewards/${reward.id}/undo`);

  const history = await cafe.staff.get(`/cards/${card.id}/history`);

  expect(history.body.items[0]).toMatchObject({ kind: 'redemption', undone: true });
});

it("doesn't let staff undo a redemption after ten minutes", async () => {
  const cafe = await createCafe();
  const { reward } = await earnReward(cafe);
  await redeem(cafe, reward);

  clock.advance({ minutes: 11 });

  expect((await cafe.staff.post(`/rewards/${reward.id}/undo`)).body.code).toBe('undo_needs_manager');
});

it("doesn't let staff undo a colleague's redemption", async () => {
  const cafe = await createCafe();
  const { reward } = await earnReward(cafe);
  await redeem(cafe, reward, { by: cafe.manager });

  expect((await cafe.staff.post(`/rewards/${reward.id}/undo`)).body.code).toBe('undo_needs_manager');
});

it('lists the reward that was used last at the top of Used', async () => {
  const cafe = await createCafe();
  const older = await earnReward(cafe);
  clock.advance({ days: 1 });
  await redeem(cafe, (await earnReward(cafe)).reward);
  clock.advance({ days: 1 });

  await redeem(cafe, older.reward);

  expect((await cafe.staff.get('/rewards', { status: 'used' })).body.items[0].id).toBe(older.reward.id);
});
