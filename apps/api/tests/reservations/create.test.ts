import { describe, expect, it } from 'vitest';
import {
  between,
  clock,
  createAppCustomer,
  createCafe,
  createCard,
  createReservation,
  moveReservation,
  reservationInput,
  reserve,
  runSql,
  times,
} from '../support';

describe('a new reservation', () => {
  it('is a request unless it says otherwise', async () => {
    expect((await reserve(await createCafe())).body.status).toBe('requested');
  });

  it.each([
    [0, 422],
    [1, 200],
    [500, 200],
    [501, 422],
  ])('for a party of %i gets %i', async (partySize, status) => {
    expect((await reserve(await createCafe(), { partySize })).status).toBe(status);
  });

  it.each([
    [between('18:00', '18:00'), { localEnd: 'reservation_ends_first' }],
    [{ localEnd: '2029-03-10T20:00' }, { localEnd: 'reservation_too_long' }],
    [{ localStart: '2027-02-30T18:00' }, { localStart: 'invalid' }],
    [{ guestPhone: '12' }, { guestPhone: 'phone_invalid' }],
  ])('with %o is refused at the field', async (input, fields) => {
    expect(await reserve(await createCafe(), input)).toMatchObject({ status: 422, body: { fields } });
  });

  it('is made once for a repeated key', async () => {
    const cafe = await createCafe();
    const input = reservationInput(cafe, { status: 'confirmed' });

    const [first, second] = await times(2, () => cafe.staff.post('/reservations', input, 'one-key'));

    expect(second).toMatchObject({ status: 200, body: first.body });
  });

  it('can be linked to a customer', async () => {
    const cafe = await createCafe();
    const { customerId } = await createCard(cafe);

    expect((await reserve(cafe, { customerId })).body.customerId).toBe(customerId);
  });

  it("can't be linked to another business's customer", async () => {
    const stranger = await createAppCustomer(await createCafe());

    expect((await reserve(await createCafe(), { customerId: stranger.id })).status).toBe(404);
  });

  it('is refused at a deactivated branch', async () => {
    const cafe = await createCafe();
    await runSql('update branches set active = false where id = $1', [cafe.branch.id]);

    expect((await reserve(cafe)).body.code).toBe('branch_inactive');
  });
});

it.each([
  ['table', '2027-03-10T14:00'],
  ['service', '2027-03-10T13:00'],
  ['room', '2027-03-11T12:00'],
])('checks a noon walk-in into a %s until %s', async (resourceType, localEnd) => {
  const cafe = await createCafe();
  clock.advance({ seconds: 42 });

  const { body } = await cafe.staff.post('/reservations/walk-ins', {
    branchId: cafe.branch.id,
    guestName: 'Walk-in',
    partySize: 2,
    resourceType,
  });

  expect(body).toMatchObject({ status: 'checked_in', start: '2027-03-10T08:00:00.000Z', localEnd });
});

describe('editing', () => {
  it('changes only what was sent', async () => {
    const cafe = await createCafe();
    const before = await createReservation(cafe, { note: 'Window', guestPhone: '050 123 45 67' });

    const { body } = await cafe.staff.patch(`/reservations/${before.id}`, { partySize: 5 });

    expect(body).toEqual({ ...before, partySize: 5 });
  });

  it('is refused once the reservation is closed', async () => {
    const cafe = await createCafe();
    const reservation = await createReservation(cafe);
    await moveReservation(cafe, reservation, 'cancelled');

    expect((await cafe.staff.patch(`/reservations/${reservation.id}`, {})).body.code).toBe(
      'reservation_closed',
    );
  });
});

describe('scope', () => {
  async function statusesFor(member, { id, branchId }) {
    const input = reservationInput({ branch: { id: branchId } });
    const responses = await Promise.all([
      ...['', '/day', '/requests'].map((list) => member.get(`/reservations${list}`, { branchId })),
      member.get('/reservations/vacancies', { branchId, resourceType: 'table' }),
      member.post('/reservations', input),
      member.post('/reservations/walk-ins', input),
      member.get(`/reservations/${id}`),
      member.patch(`/reservations/${id}`, {}),
      member.post(`/reservations/${id}/status`, { status: 'cancelled' }),
    ]);
    return new Set(responses.map((response) => response.status));
  }

  it("refuses every route at a branch that isn't the member's", async () => {
    const cafe = await createCafe();
    const elsewhere = await createReservation(cafe, { branchId: cafe.otherBranch.id });

    expect(await statusesFor(cafe.staff, elsewhere)).toEqual(new Set([403]));
  });

  it("finds nothing of another business's", async () => {
    const theirs = await createReservation(await createCafe());

    expect(await statusesFor((await createCafe()).owner, theirs)).toEqual(new Set([404]));
  });
});
