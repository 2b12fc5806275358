import { expect, it } from 'vitest';
import {
  addMember,
  advanceOrder,
  bodyOf,
  clock,
  countStatus,
  createCafeWithMenu,
  createOrder,
  moveOrder,
  readOrder,
  runSql,
  times,
} from '../support';

it('keeps who moved an order and when', async () => {
  const cafe = await createCafeWithMenu();
  const order = await createOrder(cafe);
  clock.advance({ minutes: 3 });

  const moved = await bodyOf(moveOrder(cafe, order, 'in_progress', { by: cafe.manager }));

  expect(moved.history).toMatchObject([
    { kind: 'new', staffName: 'Test staff', localAt: '2027-03-10T12:00' },
    { kind: 'in_progress', staffName: 'Test manager', localAt: '2027-03-10T12:03' },
  ]);
});

it.each([
  ['new', 'ready'],
  ['in_progress', 'new'],
  ['in_progress', 'done'],
  ['done', 'ready'],
  ['done', 'cancelled'],
])('refuses %s → %s, and names the present status', async (from, to) => {
  const cafe = await createCafeWithMenu();
  const order = await advanceOrder(cafe, await createOrder(cafe), from);

  expect(await moveOrder(cafe, order, to)).toMatchObject({
    status: 409,
    body: { code: 'order_moved', details: { status: from } },
  });
});

it.each(['new', 'in_progress', 'ready'])('cancels an order that is %s, with the reason', async (from) => {
  const cafe = await createCafeWithMenu();
  const order = await advanceOrder(cafe, await createOrder(cafe), from);

  const response = await moveOrder(cafe, order, 'cancelled', { reason: 'Out of milk' });

  expect(response.body).toMatchObject({ status: 'cancelled', cancelReason: 'Out of milk' });
});

it('moves one step when several phones tap together', async () => {
  const cafe = await createCafeWithMenu();
  const order = await createOrder(cafe);

  const responses = await times(4, () => moveOrder(cafe, order, 'in_progress'));

  expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 3]);
  expect((await readOrder(cafe, order)).history).toHaveLength(2);
});

it('counts lines as sold only once their order is done', async () => {
  const cafe = await createCafeWithMenu();
  await advanceOrder(cafe, await createOrder(cafe), 'ready');
  const done = await advanceOrder(cafe, await createOrder(cafe));

  const sold = await runSql('select order_id from order_lines where branch_id = $1 and sold', [
    cafe.branch.id,
  ]);

  expect(sold).toEqual([{ order_id: done.id }]);
});

it.each([
  [403, 'another branch', (cafe) => addMember(cafe.business, 'manager', [cafe.otherBranch])],
  [404, 'another business', async () => (await createCafeWithMenu()).owner],
])('answers %d to a member of %s', async (status, _, findOutsider) => {
  const cafe = await createCafeWithMenu();
  const order = await createOrder(cafe);
  const outsider = await findOutsider(cafe);

  const responses = await Promise.all([
    outsider.get(`/orders/${order.id}`),
    outsider.get('/orders', { branchId: cafe.branch.id }),
    outsider.get('/orders/counts', { branchId: cafe.branch.id }),
    outsider.patch(`/orders/${order.id}`, { note: 'Mine' }),
    moveOrder(cafe, order, 'in_progress', { by: outsider }),
  ]);

  expect(countStatus(responses, status)).toBe(5);
});
