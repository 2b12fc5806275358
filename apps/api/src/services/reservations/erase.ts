import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { openBook } from './book';

const nobody = { customerId: null, guestName: '', guestPhone: null, searchText: '', note: null };

export async function eraseFromReservations(transaction: Database, customerId: string): Promise<void> {
  const branches = await transaction
    .selectFrom('reservations')
    .select('branchId')
    .distinct()
    .where('customerId', '=', customerId)
    .orderBy('branchId')
    .execute();
  for (const { branchId } of branches) await openBook(transaction, branchId);

  // An answer kept from before the customer was linked quotes their name but not their id.
  await sql`
    delete from idempotency_keys kept using reservations
    where reservations.customer_id = ${customerId}
      and kept.business_id = reservations.business_id and kept.answer ->> 'id' = reservations.id::text
  `.execute(transaction);

  await transaction.updateTable('reservations').set(nobody).where('customerId', '=', customerId).execute();
}
