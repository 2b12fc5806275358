import { describe, expect, it } from 'vitest';
import {
  between,
  clock,
  countStatus,
  createCafe,
  createReservation,
  moveReservation,
  runSql,
} from '../support';

const allowedMoves = {
  requested: ['confirmed', 'declined', 'cancelled'],
  confirmed: ['checked_in', 'no_show', 'cancelled'],
  declined: [],
  checked_in: ['completed'],
  completed: [],
  no_show: ['checked_in'],
  cancelled: [],
};

describe.each(['Asia/Baku', 'Europe/London'])(
  'on the day that London changes its clocks, in %s',
  (timezone) => {
    const dinner = between('18:00', '20:00', '2027-03-28');

    it.each(Object.entries(allowedMoves))('moves from %s only to %j', async (from, expected) => {
      const cafe = await createCafe({ timezone });
      const reservation = await createReservation(cafe, dinner);
      clock.set(reservation.start);

      for (const to of Object.keys(allowedMoves)) {
        await runSql('update reservations set status = $1 where id = $2', [from, reservation.id]);
        const { status } = await moveReservation(cafe, reservation, to);
        expect(status, to).toBe(expected.includes(to) ? 200 : 409);
      }
    });

    it('refuses a no-show a second before the start', async () => {
      const cafe = await createCafe({ timezone });
      const reservation = await createReservation(cafe, dinner);
      clock.set(reservation.start);
      clock.advance({ seconds: -1 });

      expect((await moveReservation(cafe, reservation, 'no_show')).body.code).toBe('reservation_not_started');
    });
  },
);

it('takes only one of two answers given together', async () => {
  const cafe = await createCafe();
  const request = await createReservation(cafe, { status: 'requested' });

  const answers = await Promise.all(
    ['confirmed', 'declined'].map((to) => moveReservation(cafe, request, to)),
  );

  expect(countStatus(answers, 200)).toBe(1);
});

it.each([
  ['+994501234567', 1],
  ['+994507654321', 0],
  [null, 0],
])('after 050 123 45 67 failed to come, gives %s %i earlier no-shows', async (guestPhone, count) => {
  const cafe = await createCafe();
  const missed = await createReservation(cafe, { guestPhone: '050 123 45 67', ...between('09:00', '10:00') });
  await moveReservation(cafe, missed, 'no_show');

  expect((await createReservation(cafe, { guestPhone })).earlierNoShows).toBe(count);
});
