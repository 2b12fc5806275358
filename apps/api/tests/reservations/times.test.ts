import { expect, it } from 'vitest';
import { between, clock, createCafe, createReservation, readReservationDay, reserve } from '../support';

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
