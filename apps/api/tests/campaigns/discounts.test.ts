import { expect, it } from 'vitest';
import {
  changeCampaign,
  clock,
  createCafe,
  createCafeWithMenu,
  createCard,
  createDiscount,
  createGroup,
  createOnlineOrder,
  createOrder,
  moveOrder,
  readCampaignResults,
  times,
} from '../support';

async function createDiscountForOne(cafe) {
  const { customerId } = await createCard(cafe);
  await createDiscount(cafe, { group: await createGroup(cafe, { customerIds: [customerId] }) });
  return customerId;
}

it.each([
  ['an on-site', createOrder],
  ['an online', createOnlineOrder],
])('takes the percentage off %s order and names the campaign', async (_, placeOrder) => {
  const cafe = await createCafeWithMenu();
  const { id, title } = await createDiscount(cafe);

  expect(await placeOrder(cafe)).toMatchObject({
    total: 720,
    discount: 180,
    campaign: { id, title, percentOff: 20 },
  });
});

it('applies only the best of several', async () => {
  const cafe = await createCafeWithMenu();
  for (const percentOff of [10, 50, 20]) await createDiscount(cafe, { percentOff });

  expect((await createOrder(cafe)).total).toBe(450);
});

it('leaves the total alone outside its hours', async () => {
  const cafe = await createCafeWithMenu();
  await createDiscount(cafe, { hours: { open: '15:00', close: '17:00' } });

  expect(await createOrder(cafe)).toMatchObject({ total: 900, discount: 0, campaign: null });
});

it("gives a group's discount to its members alone", async () => {
  const cafe = await createCafeWithMenu();
  const customerIds = [await createDiscountForOne(cafe), (await createCard(cafe)).customerId, null];

  const orders = await Promise.all(customerIds.map((customerId) => createOrder(cafe, { customerId })));

  expect(orders.map((order) => order.total)).toEqual([720, 900, 900]);
});

it('keeps the percentage that an order was placed with when it is edited', async () => {
  const cafe = await createCafeWithMenu();
  const discount = await createDiscount(cafe);
  const order = await createOrder(cafe);
  await changeCampaign(cafe, discount, { percentOff: 50, status: 'ended' });

  const { body } = await cafe.staff.patch(`/orders/${order.id}`, {
    items: [{ productId: cafe.latte.id, qty: 1 }],
  });

  expect(body).toMatchObject({ total: 360, campaign: { percentOff: 20 } });
});

it("takes a group's discount away with the customer", async () => {
  const cafe = await createCafeWithMenu();
  const order = await createOrder(cafe, { customerId: await createDiscountForOne(cafe) });

  const { body } = await cafe.staff.patch(`/orders/${order.id}`, { customerId: null });

  expect(body).toMatchObject({ total: 900, campaign: null });
});

it('keeps happy hour for an order that gets its customer after the hour', async () => {
  const cafe = await createCafeWithMenu();
  await createDiscount(cafe, { hours: { open: '12:00', close: '12:05' } });
  const order = await createOrder(cafe);
  clock.advance({ minutes: 10 });

  const { body } = await cafe.staff.patch(`/orders/${order.id}`, {
    customerId: (await createCard(cafe)).customerId,
  });

  expect(body.total).toBe(720);
});

it('counts in its results the discounts of orders that were not cancelled', async () => {
  const cafe = await createCafeWithMenu();
  const discount = await createDiscount(cafe);
  const [cancelled] = await times(3, () => createOrder(cafe));

  await moveOrder(cafe, cancelled, 'cancelled');

  expect(await readCampaignResults(cafe, discount)).toMatchObject({
    discountedOrders: 2,
    discountGiven: 360,
  });
});

it("doesn't quote a discount at another branch", async () => {
  const cafe = await createCafe();

  expect((await cafe.staff.get('/campaigns/discount', { branchId: cafe.otherBranch.id })).status).toBe(403);
});

it("doesn't quote a discount for another business's customer", async () => {
  const [cafe, rival] = await times(2, () => createCafe());
  const { customerId } = await createCard(rival);

  expect((await cafe.staff.get('/campaigns/discount', { branchId: cafe.branch.id, customerId })).status).toBe(
    404,
  );
});
