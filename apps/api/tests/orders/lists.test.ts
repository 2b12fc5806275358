import { expect, it } from 'vitest';
import {
  advanceOrder,
  bodyOf,
  clock,
  createCafeWithMenu,
  createOnlineOrder,
  createOrder,
  moveOrder,
} from '../support';

const atBranch = (cafe, path, query = {}) =>
  bodyOf(cafe.staff.get(path, { branchId: cafe.branch.id, ...query }));
const numbersOf = (page) => page.items.map((order) => order.number);
const readQueue = async (cafe) => (await atBranch(cafe, '/waiting')).orders;

function createLaterOrder(cafe) {
  clock.advance({ minutes: 1 });
  return createOrder(cafe);
}

it('pages an open tab oldest first', async () => {
  const cafe = await createCafeWithMenu();
  for (let count = 0; count < 3; count++) await createLaterOrder(cafe);

  const first = await atBranch(cafe, '/orders', { status: 'new', limit: 2 });
  const second = await atBranch(cafe, '/orders', { status: 'new', cursor: first.nextCursor });

  expect([numbersOf(first), numbersOf(second)]).toEqual([[1, 2], [3]]);
});

it('puts the order that was finished last at the top of Done', async () => {
  const cafe = await createCafeWithMenu();
  const slow = await createOrder(cafe);
  await advanceOrder(cafe, await createLaterOrder(cafe));
  await advanceOrder(cafe, await createLaterOrder(cafe));
  clock.advance({ minutes: 1 });
  await advanceOrder(cafe, slow);

  expect(numbersOf(await atBranch(cafe, '/orders', { status: 'done' }))).toEqual([1, 3, 2]);
});

it("counts every open order, and only today's finished ones", async () => {
  const cafe = await createCafeWithMenu();
  await createOrder(cafe);
  await advanceOrder(cafe, await createOrder(cafe));
  clock.advance({ days: 1 });
  await advanceOrder(cafe, await createOrder(cafe));

  expect(await atBranch(cafe, '/orders/counts')).toEqual({
    new: 1,
    in_progress: 0,
    ready: 0,
    done: 1,
    cancelled: 0,
  });
});

it("leaves cancelled orders out of Home's count", async () => {
  const cafe = await createCafeWithMenu();
  await createOrder(cafe);
  await moveOrder(cafe, await createOrder(cafe), 'cancelled');

  expect((await atBranch(cafe, '/home')).orders).toBe(1);
});

it('tells the poll of every new order, but only an online one is an arrival', async () => {
  const cafe = await createCafeWithMenu();
  const online = await createOnlineOrder(cafe);
  await createLaterOrder(cafe);

  expect(await readQueue(cafe)).toMatchObject({ count: 2, latestArrivalAt: online.createdAt });
});

it.each([
  ['a move', (cafe, order) => moveOrder(cafe, order, 'in_progress')],
  ['an edit', (cafe, order) => cafe.staff.patch(`/orders/${order.id}`, { note: 'To go' })],
  ['an order that came and went', async (cafe) => advanceOrder(cafe, await createLaterOrder(cafe))],
])("changes the poll's revision after %s", async (_, change) => {
  const cafe = await createCafeWithMenu();
  const order = await createOrder(cafe);
  const before = await readQueue(cafe);

  await change(cafe, order);

  expect((await readQueue(cafe)).revision).not.toBe(before.revision);
});
