import { expect, it } from 'vitest';
import { addTime } from '../../src/support/time';
import {
  addResponses,
  backdateLastVisit,
  bodyOf,
  clock,
  createCafe,
  createCard,
  createForm,
  createReservation,
  earnReward,
  moveReservation,
  readAnalytics,
  recordPastStamp,
  runProgramAtBothBranches,
  times,
} from '../support';

const insightsOf = async (cafe) => (await readAnalytics(cafe.owner, { days: 7 })).insights;

async function loseCustomer(cafe, overrides = {}) {
  const card = await createCard(cafe, overrides);
  await backdateLastVisit(card, addTime(clock.now, { days: -30 }));
  return card;
}

async function rateTwoWeeks(cafe, lastWeek, thisWeek) {
  const form = await createForm(cafe);
  const asAnswer = (rating) => ({ rating });
  await addResponses(cafe, form, lastWeek.map(asAnswer));
  clock.advance({ days: 8 });
  await addResponses(cafe, form, thisWeek.map(asAnswer));
}

async function slowBranch(cafe, lastWeek = 100, thisWeek = 60) {
  const card = await createCard(cafe);
  await recordPastStamp(cafe, card, addTime(clock.now, { days: -10 }), { count: lastWeek });
  await recordPastStamp(cafe, card, clock.now, { count: thisWeek });
}

async function missReservations(cafe, missed = 3, total = 3) {
  const booked = await times(total, (index) => createReservation(cafe, { resourceLabel: `T${index}` }));
  clock.advance({ hours: 7 });
  for (const [index, reservation] of booked.entries())
    await bodyOf(moveReservation(cafe, reservation, index < missed ? 'no_show' : 'checked_in'));
}

it('counts the customers who have stayed away for 30 days', async () => {
  const cafe = await createCafe();
  await loseCustomer(cafe);
  await createCard(cafe);

  expect(await insightsOf(cafe)).toEqual([{ kind: 'inactiveCustomers', count: 1, days: 30 }]);
});

it("counts a branch's inactive customers as their win-back group does", async () => {
  const cafe = await createCafe();
  await runProgramAtBothBranches(cafe);
  await loseCustomer(cafe);
  await loseCustomer(cafe, { branchId: cafe.otherBranch.id });
  const branchId = cafe.branch.id;

  const { insights } = await readAnalytics(cafe.owner, { branchId });
  const group = await bodyOf(cafe.owner.get('/groups/preview', { branchId, inactiveDays: 30 }));

  expect([insights[0].count, group.count]).toEqual([1, 1]);
});

it("doesn't offer to win back an erased customer", async () => {
  const cafe = await createCafe();
  const card = await loseCustomer(cafe);

  await bodyOf(cafe.platform.delete(`/customers/${card.customerId}`));

  expect(await insightsOf(cafe)).toEqual([]);
});

it('notices a falling rating', async () => {
  const cafe = await createCafe();
  await rateTwoWeeks(cafe, [5, 5, 5, 5, 5], [4, 4, 4, 4, 4]);

  expect(await insightsOf(cafe)).toEqual([{ kind: 'ratingFell', rating: 4, previousRating: 5 }]);
});

it('notices a rating that has fallen by exactly 0.3', async () => {
  const cafe = await createCafe();
  await rateTwoWeeks(cafe, [5, 5, 5, 5, 5], [5, 5, 5, 5, 5, 5, 5, 4, 4, 4]);

  expect(await insightsOf(cafe)).toEqual([{ kind: 'ratingFell', rating: 4.7, previousRating: 5 }]);
});

it.each([
  ['a rating that has fallen by 0.2', [5, 5, 5, 5, 5], [5, 5, 5, 5, 4]],
  ['four ratings last week', [5, 5, 5, 5], [1, 1, 1, 1, 1]],
  ['four ratings this week', [5, 5, 5, 5, 5], [1, 1, 1, 1]],
])('makes nothing of %s', async (_, lastWeek, thisWeek) => {
  const cafe = await createCafe();
  await rateTwoWeeks(cafe, lastWeek, thisWeek);

  expect(await insightsOf(cafe)).toEqual([]);
});

it('names a branch that has slowed', async () => {
  const cafe = await createCafe();
  await slowBranch(cafe);

  expect(await insightsOf(cafe)).toEqual([
    { kind: 'branchSlowed', branchId: cafe.branch.id, name: 'Branch A', drop: 0.4 },
  ]);
});

it.each([
  [50, 40, 1],
  [50, 41, 0],
  [49, 1, 0],
])('answers a fall from %i stamps to %i with %i insights', async (lastWeek, thisWeek, count) => {
  const cafe = await createCafe();
  await slowBranch(cafe, lastWeek, thisWeek);

  expect(await insightsOf(cafe)).toHaveLength(count);
});

it('notices frequent no-shows', async () => {
  const cafe = await createCafe();
  await missReservations(cafe);

  expect(await insightsOf(cafe)).toEqual([{ kind: 'frequentNoShows', rate: 1 }]);
});

it.each([
  [3, 20, 1],
  [3, 21, 0],
  [2, 2, 0],
])('answers %i no-shows in %i reservations with %i insights', async (missed, total, count) => {
  const cafe = await createCafe();
  await missReservations(cafe, missed, total);

  expect(await insightsOf(cafe)).toHaveLength(count);
});

it('counts the rewards that expire within a week', async () => {
  const cafe = await createCafe({ rewardValidityDays: 5 });
  await earnReward(cafe);

  expect(await insightsOf(cafe)).toEqual([{ kind: 'rewardsExpiring', count: 1, days: 7 }]);
});

it("doesn't count an erased customer's reward as one to remind them of", async () => {
  const cafe = await createCafe({ rewardValidityDays: 5 });
  const { card } = await earnReward(cafe);

  await cafe.platform.delete(`/customers/${card.customerId}`);

  expect(await insightsOf(cafe)).toEqual([]);
});

it('keeps to the three that matter most', async () => {
  const cafe = await createCafe({ rewardValidityDays: 5 });
  for (const cause of [missReservations, earnReward, slowBranch, loseCustomer]) await cause(cafe);

  expect((await insightsOf(cafe)).map((insight) => insight.kind)).toEqual([
    'inactiveCustomers',
    'branchSlowed',
    'frequentNoShows',
  ]);
});
