import { describe, expect, it } from 'vitest';
import {
  addResponses,
  advanceOrder,
  between,
  bodyOf,
  changeProgram,
  clock,
  createAppCustomer,
  createCafe,
  createCafeWithMenu,
  createCard,
  createForm,
  createOrder,
  createProgram,
  createReservation,
  earnReward,
  moveOrder,
  moveReservation,
  readAnalytics,
  redeem,
  runProgramAtBothBranches,
  runSql,
  stamp,
  uniquePhone,
} from '../support';

const totalsOf = async (cafe) => (await readAnalytics(cafe.owner)).totals;

const byBranch = async (cafe, figure) =>
  (await readAnalytics(cafe.owner)).branches.map((branch) => branch[figure]);

async function joinInTheApp(cafe) {
  const customer = await createAppCustomer(cafe);
  return bodyOf(cafe.platform.post('/cards', { customerId: customer.id, programId: cafe.program.id }));
}

describe('loyalty', () => {
  it('counts an undone stamp and its reward nowhere', async () => {
    const cafe = await createCafe();
    const earned = await earnReward(cafe);

    await bodyOf(cafe.staff.post(`/stamps/${earned.stamp.id}/undo`));

    expect(await totalsOf(cafe)).toMatchObject({ stamps: 0, completedCards: 0 });
  });

  it('counts a card where it was filled', async () => {
    const cafe = await createCafe();
    await runProgramAtBothBranches(cafe);
    const card = await createCard(cafe, { stamps: 4 });
    await bodyOf(stamp(cafe, card, { by: cafe.owner, at: cafe.otherBranch }));

    expect(await byBranch(cafe, 'completedCards')).toEqual([0, 1]);
  });

  it('counts a reward where it was redeemed', async () => {
    const cafe = await createCafe();
    await runProgramAtBothBranches(cafe);
    const card = await createCard(cafe, { stamps: 4 });
    const { issuedRewards } = await bodyOf(stamp(cafe, card, { by: cafe.owner, at: cafe.otherBranch }));
    await bodyOf(redeem(cafe, issuedRewards[0]));

    expect(await byBranch(cafe, 'redemptions')).toEqual([1, 0]);
  });

  it('counts a card that a lowered target completed where it was last stamped', async () => {
    const cafe = await createCafe();
    await runProgramAtBothBranches(cafe);
    await bodyOf(stamp(cafe, await createCard(cafe), { count: 3, by: cafe.owner, at: cafe.otherBranch }));

    await changeProgram(cafe, { stampsRequired: 3 });

    expect(await byBranch(cafe, 'completedCards')).toEqual([0, 1]);
  });

  it('leaves out a card that was filled without ever coming to a branch', async () => {
    const cafe = await createCafe();
    const card = await joinInTheApp(cafe);
    await runSql('update cards set stamps = 3 where id = $1', [card.id]);

    await changeProgram(cafe, { stampsRequired: 3 });

    expect((await totalsOf(cafe)).completedCards).toBe(0);
  });

  it('counts a reward as expired before the job has marked it', async () => {
    const cafe = await createCafe({ rewardValidityDays: 3 });
    await earnReward(cafe);

    clock.advance({ days: 3 });

    expect((await totalsOf(cafe)).expiredRewards).toBe(1);
  });
});

describe('a new customer', () => {
  it('counts only at the first of two branches that they join', async () => {
    const cafe = await createCafe();
    const otherProgram = await createProgram(cafe, { branchIds: [cafe.otherBranch.id] });
    const phone = uniquePhone();
    await createCard(cafe, { phone });
    clock.advance({ days: 1 });
    await createCard(cafe, { phone, programId: otherProgram.id, branchId: cafe.otherBranch.id });

    expect(await byBranch(cafe, 'newCustomers')).toEqual([1, 0]);
  });

  it('from the customer app counts for the business, though at no branch', async () => {
    const cafe = await createCafe();
    await joinInTheApp(cafe);

    expect((await totalsOf(cafe)).newCustomers).toBe(1);
    expect(await byBranch(cafe, 'newCustomers')).toEqual([0, 0]);
  });

  it('from the customer app belongs to the branch that first stamps them', async () => {
    const cafe = await createCafe();
    await bodyOf(stamp(cafe, await joinInTheApp(cafe)));

    expect(await byBranch(cafe, 'newCustomers')).toEqual([1, 0]);
  });

  it('is never an imported one', async () => {
    const cafe = await createCafe();
    const card = await joinInTheApp(cafe);
    await runSql('update customers set imported = true where id = $1', [card.customerId]);

    expect((await totalsOf(cafe)).newCustomers).toBe(0);
  });
});

it('counts orders that were not cancelled, and revenue from done ones only', async () => {
  const cafe = await createCafeWithMenu();
  await createOrder(cafe);
  await advanceOrder(cafe, await createOrder(cafe));
  await bodyOf(moveOrder(cafe, await createOrder(cafe), 'cancelled', { reason: 'Left' }));

  expect(await totalsOf(cafe)).toMatchObject({ orders: 2, revenue: 900 });
});

it('works out the no-show rate from the reservations whose outcome is known', async () => {
  const cafe = await createCafe();
  const [missed, seated] = await Promise.all(
    ['T1', 'T2', 'T3'].map((resourceLabel) => createReservation(cafe, { resourceLabel })),
  );
  clock.advance({ hours: 7 });
  await bodyOf(moveReservation(cafe, missed, 'no_show'));
  await bodyOf(moveReservation(cafe, seated, 'checked_in'));

  expect(await totalsOf(cafe)).toMatchObject({ reservations: 3, noShowRate: 0.5 });
});

it('averages ratings over responses, not over branches', async () => {
  const cafe = await createCafe();
  const form = await createForm(cafe);
  await addResponses(cafe, form, [{ rating: 5 }, { rating: 5 }, { rating: 5 }]);
  await addResponses(cafe, form, [{ rating: 1 }], { at: cafe.otherBranch });

  expect((await totalsOf(cafe)).averageRating).toBe(4);
});

it("agrees with Home on today's counts", async () => {
  const cafe = await createCafeWithMenu();
  await bodyOf(redeem(cafe, (await earnReward(cafe)).reward));
  await createOrder(cafe);
  await createReservation(cafe, between('12:30', '14:00'));
  clock.advance({ hours: 1 });
  const today = { date: '2027-03-10', stamps: 1, redemptions: 1, orders: 1, reservations: 1 };

  expect(await bodyOf(cafe.owner.get('/home', { branchId: cafe.branch.id }))).toMatchObject(today);
  expect((await readAnalytics(cafe.owner)).series.at(-1)).toMatchObject(today);
});
