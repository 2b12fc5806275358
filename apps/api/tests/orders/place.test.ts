import { expect, it } from 'vitest';
import {
  bodyOf,
  changeProduct,
  choiceIdsOf,
  clock,
  createAppCustomer,
  createCafeWithMenu,
  createCard,
  createOrder,
  extraOptions,
  markSoldOut,
  orderInput,
  sizeOptions,
  times,
} from '../support';

const withOptions = { optionGroups: [sizeOptions, extraOptions] };
const place = (cafe, overrides = {}) => cafe.staff.post('/orders', orderInput(cafe, overrides));

it('prices the order itself, whatever prices are sent', async () => {
  const cafe = await createCafeWithMenu();

  const order = await createOrder(cafe, {
    total: 2,
    items: [{ productId: cafe.latte.id, qty: 2, unitPrice: 1 }],
  });

  expect(order).toMatchObject({
    source: 'onsite',
    status: 'new',
    total: 900,
    items: [{ productId: cafe.latte.id, name: 'Latte', qty: 2, unitPrice: 450 }],
  });
});

it("adds each chosen option's price difference", async () => {
  const cafe = await createCafeWithMenu(withOptions);
  const choiceIds = choiceIdsOf(cafe.latte, 'Large', 'Syrup', 'Own cup');

  const order = await createOrder(cafe, { items: [{ productId: cafe.latte.id, qty: 2, choiceIds }] });

  expect(order.total).toBe(1140);
});

it('takes the first choice of a "choose one" group that was left out', async () => {
  const order = await createOrder(await createCafeWithMenu(withOptions));

  expect(order.items[0].options).toMatchObject([{ name: { en: 'Small' } }]);
});

it.each([
  ['two choices of a "choose one" group', (latte) => choiceIdsOf(latte, 'Small', 'Large')],
  ["a choice that the product doesn't have", (latte) => [latte.id]],
])('refuses %s', async (_, choose) => {
  const cafe = await createCafeWithMenu(withOptions);

  const response = await place(cafe, {
    items: [{ productId: cafe.latte.id, qty: 1, choiceIds: choose(cafe.latte) }],
  });

  expect(response.body.code).toBe('options_invalid');
});

it.each([
  ['unavailable', (cafe) => changeProduct(cafe, cafe.latte, { available: false })],
  ['sold out', (cafe) => markSoldOut(cafe, cafe.latte)],
  ['at another branch', (cafe) => changeProduct(cafe, cafe.latte, { branchIds: [cafe.otherBranch.id] })],
  ['deleted', (cafe) => cafe.owner.delete(`/menu/products/${cafe.latte.id}`)],
])('refuses by name a product that is %s', async (_, withdraw) => {
  const cafe = await createCafeWithMenu();
  await withdraw(cafe);

  expect(await place(cafe)).toMatchObject({
    status: 409,
    body: { code: 'product_unavailable', message: "Latte isn't available right now." },
  });
});

it.each([0, -1, 1.5, 1000])('refuses a quantity of %d', async (qty) => {
  const cafe = await createCafeWithMenu();

  expect((await place(cafe, { items: [{ productId: cafe.latte.id, qty }] })).status).toBe(422);
});

it('totals the most lines at the highest price and quantity exactly', async () => {
  const cafe = await createCafeWithMenu({ price: 1_000_000_000 });

  const order = await createOrder(cafe, { items: Array(100).fill({ productId: cafe.latte.id, qty: 999 }) });

  expect(order.total).toBe(99_900_000_000_000);
});

it("refuses another business's product", async () => {
  const [cafe, rival] = await times(2, () => createCafeWithMenu());

  expect((await place(cafe, { items: [{ productId: rival.latte.id, qty: 1 }] })).status).toBe(404);
});

it("refuses another business's customer", async () => {
  const [cafe, rival] = await times(2, () => createCafeWithMenu());

  expect((await place(cafe, { customerId: (await createAppCustomer(rival)).id })).status).toBe(404);
});

it("refuses a branch that isn't the member's", async () => {
  const cafe = await createCafeWithMenu();

  expect((await place(cafe, { branchId: cafe.otherBranch.id })).status).toBe(403);
});

it("refuses a customer who isn't the member's", async () => {
  const cafe = await createCafeWithMenu();

  expect((await place(cafe, { customerId: (await createAppCustomer(cafe)).id })).status).toBe(403);
});

it("names the customer's card that can be stamped at the branch", async () => {
  const cafe = await createCafeWithMenu();
  const card = await createCard(cafe);

  const order = await createOrder(cafe, { customerId: card.customerId });

  expect(order.loyalty).toEqual({ programId: cafe.program.id, cardId: card.id });
});

it('makes one order of requests that share a key', async () => {
  const cafe = await createCafeWithMenu();

  const orders = await times(5, () => bodyOf(cafe.staff.post('/orders', orderInput(cafe), 'double-tap')));

  expect(orders.map((order) => order.number)).toEqual([1, 1, 1, 1, 1]);
});

it('gives orders placed together different numbers, without gaps', async () => {
  const cafe = await createCafeWithMenu();

  const orders = await times(6, () => createOrder(cafe));

  expect(orders.map((order) => order.number).sort()).toEqual([1, 2, 3, 4, 5, 6]);
});

it("starts the numbers again at the branch's midnight", async () => {
  const cafe = await createCafeWithMenu();
  await createOrder(cafe);

  clock.set('2027-03-10T19:59:00Z');
  expect((await createOrder(cafe)).number).toBe(2);
  clock.set('2027-03-10T20:00:00Z');
  expect((await createOrder(cafe)).number).toBe(1);
});

it('numbers each branch by itself', async () => {
  const cafe = await createCafeWithMenu();
  await createOrder(cafe);
  await changeProduct(cafe, cafe.latte, { branchIds: [cafe.otherBranch.id] });

  const response = await cafe.owner.post('/orders', orderInput(cafe, { branchId: cafe.otherBranch.id }));

  expect(response.body.number).toBe(1);
});
