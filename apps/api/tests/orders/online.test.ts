import { describe, expect, it } from 'vitest';
import {
  bodyOf,
  changeOrdering,
  clock,
  createAppCustomer,
  createCafeWithMenu,
  createCategory,
  createOnlineOrder,
  createOrder,
  createProgram,
  markSoldOut,
  moveOrder,
  orderOnline,
  readOrder,
  runSql,
} from '../support';

const readStorefront = (cafe) => bodyOf(cafe.platform.get('/storefront', { branchId: cafe.branch.id }));

const wednesdayUntilTwo = [{ day: 3, open: '09:00', close: '02:00' }];
const setHours = (cafe, hours) =>
  runSql('update branches set hours = $1 where id = $2', [JSON.stringify(hours), cafe.branch.id]);

it('promises an online order after the preparation time', async () => {
  const cafe = await createCafeWithMenu();
  await changeOrdering(cafe, { preparationMinutes: 25 });

  expect(await createOnlineOrder(cafe)).toMatchObject({
    source: 'online',
    expectedReadyAt: '2027-03-10T08:25:00.000Z',
  });
});

it('refuses online orders while online ordering is off', async () => {
  const cafe = await createCafeWithMenu();
  await changeOrdering(cafe, { enabled: false });

  expect((await orderOnline(cafe)).body.code).toBe('ordering_off');
});

it('takes on-site orders while online ordering is off', async () => {
  const cafe = await createCafeWithMenu();
  await changeOrdering(cafe, { enabled: false });

  expect((await createOrder(cafe)).status).toBe('new');
});

it.each([
  ['20_minutes', '2027-03-10T08:20:00Z'],
  ['60_minutes', '2027-03-10T09:00:00Z'],
  ['rest_of_day', '2027-03-10T20:00:00Z'],
])('ends a pause for %s by itself', async (pause, end) => {
  const cafe = await createCafeWithMenu();
  await changeOrdering(cafe, { pause });

  clock.set(Date.parse(end) - 1000);
  expect((await orderOnline(cafe)).body.code).toBe('ordering_paused');
  clock.set(end);
  expect((await orderOnline(cafe)).status).toBe(200);
});

it.each(['2027-03-10T23:00+04:00', '2027-03-11T01:00+04:00'])(
  "runs the rest of the day from %s until a late branch's closing time",
  async (now) => {
    const cafe = await createCafeWithMenu();
    await setHours(cafe, wednesdayUntilTwo);
    clock.set(now);

    expect((await changeOrdering(cafe, { pause: 'rest_of_day' })).localPausedUntil).toBe('2027-03-11T02:00');
  },
);

it('keeps a pause through other changes, until it is ended', async () => {
  const cafe = await createCafeWithMenu();
  await changeOrdering(cafe, { pause: '60_minutes' });

  expect((await changeOrdering(cafe, { preparationMinutes: 30 })).state).toBe('paused');
  expect(await changeOrdering(cafe, { pause: null })).toMatchObject({
    state: 'open',
    preparationMinutes: 30,
  });
});

it.each([
  ['2027-03-10T08:59+04:00', 409],
  ['2027-03-10T09:00+04:00', 200],
  ['2027-03-11T01:59+04:00', 200],
  ['2027-03-11T02:00+04:00', 409],
])('answers an order at %s, with hours of 09:00 to 02:00, with %d', async (now, status) => {
  const cafe = await createCafeWithMenu();
  await setHours(cafe, wednesdayUntilTwo);
  clock.set(now);

  expect((await orderOnline(cafe)).status).toBe(status);
});

it("lets neither staff nor another branch's manager change online ordering", async () => {
  const cafe = await createCafeWithMenu();
  const turnOff = (member, branch) => member.patch(`/branches/${branch.id}/ordering`, { enabled: false });

  expect((await turnOff(cafe.staff, cafe.branch)).status).toBe(403);
  expect((await turnOff(cafe.manager, cafe.otherBranch)).status).toBe(403);
});

it("lets the customer app follow its customer's order", async () => {
  const cafe = await createCafeWithMenu();
  const order = await createOnlineOrder(cafe);
  await createOnlineOrder(cafe);
  await moveOrder(cafe, order, 'in_progress');

  const { items } = await bodyOf(cafe.platform.get(`/customers/${order.customerId}/orders`));

  expect(items).toMatchObject([{ id: order.id, status: 'in_progress' }]);
});

it("keeps the staff's names from the customer app", async () => {
  const cafe = await createCafeWithMenu();
  const order = await createOnlineOrder(cafe);
  await moveOrder(cafe, order, 'in_progress');

  const { items } = await bodyOf(cafe.platform.get(`/customers/${order.customerId}/orders`));

  expect(JSON.stringify(items)).not.toContain('Test staff');
});

it('shows an order only to its own customer', async () => {
  const cafe = await createCafeWithMenu();
  const order = await createOnlineOrder(cafe);
  const stranger = await createAppCustomer(cafe);

  expect((await cafe.platform.get(`/customers/${order.customerId}/orders/${order.id}`)).status).toBe(200);
  expect((await cafe.platform.get(`/customers/${stranger.id}/orders/${order.id}`)).status).toBe(404);
});

it('erases a customer and their notes from an order, and keeps its total', async () => {
  const cafe = await createCafeWithMenu();
  const order = await createOnlineOrder(cafe, {
    note: 'Ask for Leyla',
    items: [{ productId: cafe.latte.id, qty: 2, note: 'Write Leyla on it' }],
  });

  await cafe.platform.delete(`/customers/${order.customerId}`);

  const erased = await readOrder(cafe, order);
  expect(erased).toMatchObject({ customerId: null, total: 900 });
  expect(JSON.stringify(erased)).not.toContain('Leyla');
});

describe('the storefront', () => {
  it('shows the profile, the hours and whether orders are taken', async () => {
    const cafe = await createCafeWithMenu();
    await setHours(cafe, wednesdayUntilTwo);
    await changeOrdering(cafe, { pause: '20_minutes' });

    expect(await readStorefront(cafe)).toMatchObject({
      profile: { name: 'Test Café' },
      hours: wednesdayUntilTwo,
      ordering: { state: 'paused', preparationMinutes: 15 },
    });
  });

  it('shows what is sold out as unavailable, and no empty category', async () => {
    const cafe = await createCafeWithMenu();
    await createCategory(cafe, 'Empty');
    await markSoldOut(cafe, cafe.latte);

    expect((await readStorefront(cafe)).menu.categories).toMatchObject([
      { products: [{ available: false }] },
    ]);
  });

  it("shows only the branch's active programmes", async () => {
    const cafe = await createCafeWithMenu();
    await createProgram(cafe, { status: 'draft' });
    await createProgram(cafe, { branchIds: [cafe.otherBranch.id] });

    expect((await readStorefront(cafe)).programs).toMatchObject([{ id: cafe.program.id }]);
  });
});
