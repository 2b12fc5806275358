import { beforeEach, describe, expect, it } from 'vitest';
import {
  between,
  clock,
  countStatus,
  createCafe,
  createReservation,
  moveReservation,
  readReservation,
  reserve,
  times,
} from '../support';

describe.each(['Asia/Baku', 'Europe/London'])('with T1 taken 18:00–20:00 in %s', (timezone) => {
  const at = (from, until) => between(from, until, '2027-03-28');
  const request = (overrides = {}) =>
    createReservation(cafe, { status: 'requested', ...at('19:00', '21:00'), ...overrides });
  let cafe, taken;

  beforeEach(async () => {
    cafe = await createCafe({ timezone });
    taken = await createReservation(cafe, at('18:00', '20:00'));
  });

  it.each([
    ['20:00', '21:00', 200],
    ['19:59', '21:00', 409],
    ['17:00', '18:00', 200],
    ['17:00', '18:01', 409],
    ['18:30', '19:00', 409],
    ['17:00', '21:00', 409],
  ])('answers %s–%s with %i', async (from, until, status) => {
    expect((await reserve(cafe, { status: 'confirmed', ...at(from, until) })).status).toBe(status);
  });

  it('reads "t1 " as T1, and shows the clash', async () => {
    const { body } = await moveReservation(cafe, await request({ resourceLabel: 't1 ' }), 'confirmed');

    expect(body).toMatchObject({ code: 'reservation_overlap', details: { clashes: [taken] } });
  });

  it.each(['T2', null])('confirms the label %s without a warning', async (resourceLabel) => {
    expect((await moveReservation(cafe, await request({ resourceLabel }), 'confirmed')).status).toBe(200);
  });

  it("leaves another branch's T1 free", async () => {
    const elsewhere = await request({ branchId: cafe.otherBranch.id, status: 'confirmed' });

    expect(elsewhere.status).toBe('confirmed');
  });

  it('goes ahead when the person agrees', async () => {
    const { body } = await moveReservation(cafe, await request(), 'confirmed', { allowOverlap: true });

    expect(body.status).toBe('confirmed');
  });

  it("doesn't warn again about an agreed overlap", async () => {
    const agreed = await request({ status: 'confirmed', allowOverlap: true });

    expect((await cafe.staff.patch(`/reservations/${agreed.id}`, { note: 'Sharing' })).status).toBe(200);
    expect((await moveReservation(cafe, agreed, 'checked_in')).status).toBe(200);
  });

  it('leaves a reservation where it was when moving it would clash', async () => {
    const later = await createReservation(cafe, at('20:00', '22:00'));

    const { body } = await cafe.staff.patch(`/reservations/${later.id}`, at('19:30', '22:00'));

    expect(body.code).toBe('reservation_overlap');
    expect(await readReservation(cafe, later)).toEqual(later);
  });

  it('warns about moving onto a seated table', async () => {
    await moveReservation(cafe, taken, 'checked_in');
    const other = await request({ status: 'confirmed', resourceLabel: 'T2' });

    expect((await cafe.staff.patch(`/reservations/${other.id}`, { resourceLabel: 'T1' })).status).toBe(409);
  });

  it("warns when a late guest's table has been given away", async () => {
    clock.set(taken.start);
    await moveReservation(cafe, taken, 'no_show');
    await request({ status: 'confirmed' });

    expect((await moveReservation(cafe, taken, 'checked_in')).body.code).toBe('reservation_overlap');
  });

  it('confirms only one of several clashing requests answered together', async () => {
    const requests = await times(6, () => request({ resourceLabel: 'T2' }));

    const answers = await Promise.all(requests.map((each) => moveReservation(cafe, each, 'confirmed')));

    expect([countStatus(answers, 200), countStatus(answers, 409)]).toEqual([1, 5]);
  });
});
