import { describe, expect, it } from 'vitest';
import { csv, readCards, sendCustomers } from '../imports/support';
import {
  advanceOrder,
  bodyOf,
  clock,
  createCafe,
  createCafeWithMenu,
  createCard,
  createDiscount,
  createOrder,
  createProduct,
  createProgram,
  earnReward,
  readAnalytics,
  recordPastStamp,
  redeem,
  runProgramAtBothBranches,
  stamp,
  times,
} from '../support';

describe('customers', () => {
  const reportFor = (member) => readAnalytics(member, {}, '/customers');

  it('counts one who came back to two branches as one returning customer', async () => {
    const cafe = await createCafe();
    await runProgramAtBothBranches(cafe);
    const card = await createCard(cafe);
    clock.advance({ days: 30 });
    for (const at of [cafe.branch, cafe.otherBranch]) {
      clock.advance({ days: 1 });
      await bodyOf(stamp(cafe, card, { by: cafe.owner, at }));
    }

    expect((await reportFor(cafe.owner)).returning.total).toBe(1);
  });

  it("doesn't count a new customer as returning too", async () => {
    const cafe = await createCafe();
    await bodyOf(stamp(cafe, await createCard(cafe)));

    expect((await reportFor(cafe.owner)).returning.total).toBe(0);
  });

  it('counts an imported customer as returning from their first stamp', async () => {
    const cafe = await createCafe();
    await bodyOf(sendCustomers(cafe, csv('Name,Phone', 'Aysel Quliyeva,+994552000001')));
    const [card] = await readCards(cafe);

    await bodyOf(stamp(cafe, card));

    expect((await reportFor(cafe.owner)).returning.total).toBe(1);
  });

  it('calls a customer at risk after 14 days away, and inactive after 30', async () => {
    const cafe = await createCafe();
    for (const days of [1, 15, 1, 13]) {
      await createCard(cafe);
      clock.advance({ days });
    }

    expect((await reportFor(cafe.owner)).recency).toEqual({ active: 1, atRisk: 2, inactive: 1 });
  });

  it('follows a programme from joining to redeeming', async () => {
    const cafe = await createCafe();
    await createCard(cafe);
    await earnReward(cafe);
    await bodyOf(redeem(cafe, (await earnReward(cafe)).reward));

    expect((await reportFor(cafe.owner)).programs).toMatchObject([
      { name: 'Coffee card', joined: 3, completed: 2, redeemed: 1 },
    ]);
  });

  it("keeps another branch's programme from a manager", async () => {
    const cafe = await createCafe();
    await createProgram(cafe, { name: 'Tea card', branchIds: [cafe.otherBranch.id] });

    expect((await reportFor(cafe.manager)).programs).toMatchObject([{ name: 'Coffee card' }]);
  });
});

describe('sales', () => {
  it("reads the hour off the branch's clock on both sides of a change of the clocks", async () => {
    const cafe = await createCafe({ timezone: 'America/New_York' });
    const card = await createCard(cafe);
    await recordPastStamp(cafe, card, '2027-03-13T14:30:00Z');
    await recordPastStamp(cafe, card, '2027-03-14T13:30:00Z');
    clock.set('2027-03-15T00:00:00Z');

    const { hours } = await readAnalytics(cafe.owner, {}, '/sales');

    expect(hours.filter((hour) => hour.stamps > 0)).toEqual([{ hour: 9, stamps: 2, orders: 0 }]);
  });

  it('ranks products by how many went out in done orders', async () => {
    const cafe = await createCafeWithMenu();
    const tea = await createProduct(cafe, { name: { en: 'Tea' }, price: 200 });
    await advanceOrder(cafe, await createOrder(cafe));
    await advanceOrder(cafe, await createOrder(cafe, { items: [{ productId: tea.id, qty: 3 }] }));
    await createOrder(cafe);

    expect((await readAnalytics(cafe.owner, {}, '/sales')).products).toMatchObject([
      { name: { en: 'Tea' }, quantity: 3, revenue: 600 },
      { name: { en: 'Latte' }, quantity: 2, revenue: 900 },
    ]);
  });

  it('lists only the ten best sellers', async () => {
    const cafe = await createCafeWithMenu();
    const menu = await times(11, () => createProduct(cafe));
    const items = menu.map((product, index) => ({ productId: product.id, qty: index + 1 }));
    await advanceOrder(cafe, await createOrder(cafe, { items }));

    const { products } = await readAnalytics(cafe.owner, {}, '/sales');

    expect(products.map(({ quantity }) => quantity)).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
  });

  it("gives a best seller's amount before any discount", async () => {
    const cafe = await createCafeWithMenu();
    await createDiscount(cafe, { percentOff: 20 });
    const order = await advanceOrder(cafe, await createOrder(cafe));

    const { products } = await readAnalytics(cafe.owner, {}, '/sales');

    expect([order.total, products[0].revenue]).toEqual([720, 900]);
  });
});

describe('the team', () => {
  const reportFor = (member) => readAnalytics(member, {}, '/team');

  async function stampFourTimes(cafe, card, pause) {
    for (let time = 0; time < 4; time++) {
      await bodyOf(stamp(cafe, card));
      clock.advance(pause);
    }
  }

  it('is listed by stamps given', async () => {
    const cafe = await createCafe();
    await bodyOf(stamp(cafe, await createCard(cafe), { count: 1, by: cafe.manager }));
    await bodyOf(stamp(cafe, await createCard(cafe), { count: 3, by: cafe.staff }));

    expect((await reportFor(cafe.owner)).staff).toMatchObject([
      { name: 'Test staff', stamps: 3 },
      { name: 'Test manager', stamps: 1 },
    ]);
  });

  it('has a card pointed out that one person stamped four times in a day', async () => {
    const cafe = await createCafe();
    const card = await createCard(cafe);
    await stampFourTimes(cafe, card, { hours: 1 });

    expect((await reportFor(cafe.owner)).unusualCards).toMatchObject([
      { cardId: card.id, staffName: 'Test staff', date: '2027-03-10', times: 4 },
    ]);
  });

  it("isn't suspected for serving a daily regular", async () => {
    const cafe = await createCafe();
    await stampFourTimes(cafe, await createCard(cafe), { days: 1 });

    expect((await reportFor(cafe.owner)).unusualCards).toEqual([]);
  });
});
