import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/**
 * Every change to a branch's reservations or resources starts here. The row's lock makes changes take
 * turns, so two can't both find a table free, and its new revision tells open phones to read again.
 */
export async function openBook(transaction: Database, branchId: string) {
  await transaction
    .insertInto('reservationBooks')
    .values({ branchId, revision: 1 })
    .onConflict((conflict) =>
      conflict.column('branchId').doUpdateSet({ revision: sql`reservation_books.revision + 1` }),
    )
    .execute();
}
