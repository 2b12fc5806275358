import { expect, it } from 'vitest';
import {
  advanceOrder,
  changeProduct,
  choiceIdsOf,
  countStatus,
  createCafeWithMenu,
  createOnlineOrder,
  createOrder,
  createProduct,
  markSoldOut,
  readOrder,
  sizeOptions,
  times,
} from '../support';

const edit = (cafe, order, changes) => cafe.staff.patch(`/orders/${order.id}`, changes);
const some = (product, qty, fields = {}) => ({ productId: product.id, qty, ...fields });

it('still totals 2 × 4.50 as 9.00 after the price rises', async () => {
  const cafe = await createCafeWithMenu();
  const order = await createOrder(cafe);

  await changeProduct(cafe, cafe.latte, { price: 600, name: { en: 'Grand latte' } });

  expect(await readOrder(cafe, order)).toEqual({ ...order, total: 900 });
});

it('finishes an order whose product has been deleted', async () => {
  const cafe = await createCafeWithMenu();
  const order = await createOrder(cafe);

  await cafe.owner.delete(`/menu/products/${cafe.latte.id}`);

  expect(await advanceOrder(cafe, order)).toMatchObject({ status: 'done', total: 900, items: order.items });
});

it("keeps an unchanged line's price when another is added", async () => {
  const cafe = await createCafeWithMenu({ optionGroups: [sizeOptions] });
  const order = await advanceOrder(cafe, await createOrder(cafe), 'in_progress');
  await changeProduct(cafe, cafe.latte, { price: 600 });
  const tea = await createProduct(cafe, { price: 300 });

  const response = await edit(cafe, order, { items: [some(cafe.latte, 2), some(tea, 1)] });

  expect(response.body.total).toBe(1200);
});

it("prices a line from today's menu when its options change", async () => {
  const cafe = await createCafeWithMenu({ optionGroups: [sizeOptions] });
  const order = await createOrder(cafe);
  await changeProduct(cafe, cafe.latte, { price: 600 });

  const response = await edit(cafe, order, {
    items: [some(cafe.latte, 1, { choiceIds: choiceIdsOf(cafe.latte, 'Large') })],
  });

  expect(response.body.total).toBe(700);
});

it('lets a sold-out line shrink, but not grow', async () => {
  const cafe = await createCafeWithMenu();
  const order = await createOrder(cafe);
  await markSoldOut(cafe, cafe.latte);

  const grown = await edit(cafe, order, {
    items: [some(cafe.latte, 2), some(cafe.latte, 1, { note: 'Hot' })],
  });
  const shrunk = await edit(cafe, order, { items: [some(cafe.latte, 1)] });

  expect([grown.body.code, shrunk.body.total]).toEqual(['product_unavailable', 450]);
});

it('changes only the fields that are sent', async () => {
  const cafe = await createCafeWithMenu();
  const order = await createOrder(cafe, { tableLabel: '4', note: 'No sugar' });
  await cafe.owner.delete(`/menu/products/${cafe.latte.id}`);

  const response = await edit(cafe, order, { tableLabel: '7' });

  expect(response.body).toMatchObject({ tableLabel: '7', note: 'No sugar', items: order.items });
});

it('refuses an edit once the order is ready', async () => {
  const cafe = await createCafeWithMenu();
  const order = await advanceOrder(cafe, await createOrder(cafe), 'ready');

  expect((await edit(cafe, order, { items: [some(cafe.latte, 1)] })).body.code).toBe('order_locked');
});

it('keeps an online order with the customer who placed it', async () => {
  const cafe = await createCafeWithMenu();

  const response = await edit(cafe, await createOnlineOrder(cafe), { customerId: null });

  expect(response.body.code).toBe('order_customer_fixed');
});

it('refuses to remove the last line', async () => {
  const cafe = await createCafeWithMenu();

  expect((await edit(cafe, await createOrder(cafe), { items: [] })).status).toBe(422);
});

it('lets only one of two edits of the same version through', async () => {
  const cafe = await createCafeWithMenu();
  const order = await createOrder(cafe);

  const responses = await times(2, (index) =>
    edit(cafe, order, { version: order.version, items: [some(cafe.latte, 3 + index)] }),
  );

  expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 1]);
});
