import type { Instant } from '@mohur/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { openBook } from './book';

/** Guests were promised a time on the branch's clock, so those still expected keep it in its new zone. */
export async function keepPromisedTimes(
  transaction: Database,
  branchId: string,
  zones: { from: string; to: string },
  now: Instant,
) {
  const moved = (column: string) =>
    sql<Instant>`(${sql.ref(column)} at time zone ${zones.from} at time zone ${zones.to})`;

  await openBook(transaction, branchId);
  await transaction
    .updateTable('reservations')
    .set({
      startAt: moved('startAt'),
      // A start in an hour that the new zone skips moves forward, and could pass its end.
      endAt: sql`greatest(${moved('endAt')}, ${moved('startAt')} + interval '1 minute')`,
    })
    .where('branchId', '=', branchId)
    .where('status', 'in', ['requested', 'confirmed'])
    .where(sql`greatest(end_at, ${moved('endAt')})`, '>', now)
    .execute();
}
