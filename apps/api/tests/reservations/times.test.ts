import { describe, expect, it } from 'vitest';
import {
  between,
  bodyOf,
  clock,
  createCafe,
  createReservation,
  readReservationDay,
  reserve,
} from '../support';

it.each([
  ['Asia/Baku', '2027-03-10', '15:00'],
  ['Europe/London', '2027-03-27', '19:00'],
  ['Europe/London', '2027-03-28', '18:00'],
  ['Europe/London', '2027-10-31', '19:00'],
])('stores 19:00 in %s on %s as %sZ', async (timezone, date, utc) => {
  const reservation = await createReservation(
    await createCafe({ timezone }),
    between('19:00', '21:00', date),
  );

  expect(reservation).toMatchObject({ start: `${date}T${utc}:00.000Z`, localStart: `${date}T19:00` });
});

it.each([
  ['localStart', '01:30', '03:00'],
  ['localEnd', '00:30', '01:00'],
])('refuses a %s that the clocks skip, with the reason', async (field, from, until) => {
  const cafe = await createCafe({ timezone: 'Europe/London' });

  const { body } = await reserve(cafe, between(from, until, '2027-03-28'));

  expect(body.fields).toEqual({ [field]: 'time_skipped' });
  expect(body.message).toContain('the clocks go forward');
});

it('takes the first of a time that the clocks repeat', async () => {
  const cafe = await createCafe({ timezone: 'Europe/London' });

  const { start } = await createReservation(cafe, between('01:30', '03:00', '2027-10-31'));

  expect(start).toBe('2027-10-31T00:30:00.000Z');
});

it('keeps the last hour of a 25-hour day on that day', async () => {
  const cafe = await createCafe({ timezone: 'Europe/London' });
  await createReservation(cafe, between('23:15', '23:45', '2027-10-31'));

  expect((await readReservationDay(cafe, { date: '2027-10-31' })).reservations).toHaveLength(1);
});

it("tells the phone the branch's today and time", async () => {
  const cafe = await createCafe();
  clock.set('2027-03-10T20:30:00Z');

  expect(await readReservationDay(cafe)).toMatchObject({ date: '2027-03-11', localNow: '2027-03-11T00:30' });
});

describe('after a branch moves from Baku to London time', () => {
  async function readAfterMove(cafe, reservation) {
    await bodyOf(cafe.owner.patch(`/branches/${cafe.branch.id}`, { timezone: 'Europe/London' }));
    return bodyOf(cafe.owner.get(`/reservations/${reservation.id}`));
  }

  it('a coming reservation keeps its time on the clock', async () => {
    const cafe = await createCafe();
    const reservation = await createReservation(cafe, between('19:00', '21:00'));

    expect(await readAfterMove(cafe, reservation)).toMatchObject(between('19:00', '21:00'));
  });

  it('a past reservation keeps its instants', async () => {
    const cafe = await createCafe();
    const { id, start, end } = await createReservation(cafe);
    clock.advance({ days: 2 });

    expect(await readAfterMove(cafe, { id })).toMatchObject({ start, end });
  });

  it('a start that London skips moves forward, and stays before its end', async () => {
    const cafe = await createCafe();
    const reservation = await createReservation(cafe, between('01:45', '02:15', '2027-03-28'));

    expect(await readAfterMove(cafe, reservation)).toMatchObject(between('02:45', '02:46', '2027-03-28'));
  });
});
