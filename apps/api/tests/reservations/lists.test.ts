import { expect, it } from 'vitest';
import { between, bodyOf, clock, createCafe, createReservation, moveReservation } from '../support';

const read = (cafe, path, query = {}) => bodyOf(cafe.staff.get(path, { branchId: cafe.branch.id, ...query }));
const queue = async (cafe) => (await read(cafe, '/waiting')).reservations;

it('lists a three-night stay on each of its four days', async () => {
  const cafe = await createCafe();
  await createReservation(cafe, {
    resourceType: 'room',
    localStart: '2027-03-11T14:00',
    localEnd: '2027-03-14T12:00',
  });

  const days = await Promise.all(
    [10, 11, 12, 13, 14, 15].map((day) => read(cafe, '/reservations', { date: `2027-03-${day}` })),
  );

  expect(days.map((day) => day.items.length)).toEqual([0, 1, 1, 1, 1, 0]);
});

it('pages a day from morning to night', async () => {
  const cafe = await createCafe();
  const dinner = await createReservation(cafe);
  const lunch = await createReservation(cafe, between('13:00', '14:00'));
  const query = { date: '2027-03-10', limit: 1 };

  const first = await read(cafe, '/reservations', query);
  const second = await read(cafe, '/reservations', { ...query, cursor: first.nextCursor });

  expect([...first.items, ...second.items]).toEqual([lunch, dinner]);
});

it("lists only the member's branches when none is named", async () => {
  const cafe = await createCafe();
  const own = await createReservation(cafe);
  await createReservation(cafe, { branchId: cafe.otherBranch.id });

  expect((await cafe.staff.get('/reservations')).body.items).toEqual([own]);
});

it.each(['rashad', '050 123'])('finds a guest by "%s"', async (search) => {
  const cafe = await createCafe();
  const wanted = await createReservation(cafe, { guestName: 'Rəşad', guestPhone: '+994501234567' });
  await createReservation(cafe, { guestName: 'Leyla', resourceLabel: 'T2' });

  expect((await read(cafe, '/reservations', { search })).items).toEqual([wanted]);
});

it('lists the requests of any date', async () => {
  const cafe = await createCafe();
  await createReservation(cafe);
  const request = await createReservation(cafe, {
    status: 'requested',
    ...between('18:00', '20:00', '2027-06-01'),
  });

  expect((await read(cafe, '/reservations/requests')).items).toEqual([request]);
});

it('counts the requests of any date as waiting', async () => {
  const cafe = await createCafe();
  await createReservation(cafe);
  await createReservation(cafe, {
    status: 'requested',
    ...between('18:00', '20:00', '2027-06-01'),
  });

  expect(await queue(cafe)).toMatchObject({ count: 1, latestArrivalAt: null });
});

it('stops counting a request whose time is over', async () => {
  const cafe = await createCafe();
  clock.set((await createReservation(cafe, { status: 'requested' })).end);

  expect((await queue(cafe)).count).toBe(0);
});

it('has a new revision after an edit', async () => {
  const cafe = await createCafe();
  const { id } = await createReservation(cafe);
  const before = await queue(cafe);

  await cafe.staff.patch(`/reservations/${id}`, { note: 'Window' });

  expect((await queue(cafe)).revision).not.toBe(before.revision);
});

it("counts on Home those that start today and weren't called off", async () => {
  const cafe = await createCafe();
  await createReservation(cafe);
  await createReservation(cafe, { localStart: '2027-03-09T14:00', localEnd: '2027-03-10T12:00' });
  for (const status of ['declined', 'cancelled'])
    await moveReservation(cafe, await createReservation(cafe, { status: 'requested' }), status);

  expect((await read(cafe, '/home')).reservations).toBe(1);
});
