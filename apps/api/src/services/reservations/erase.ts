import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import { openBook } from './book';

const nobody = { customerId: null, guestName: '', guestPhone: null, searchText: '', note: null };

/** Those linked to the customer, and those typed with their number and linked to nobody. */
async function reservationsOf(transaction: Database, customerId: string) {
  const { rows } = await sql<{ id: string; branchId: string }>`
    select reservations.id, branch_id from reservations join customers using (business_id)
    where customers.id = ${customerId} and (customer_id = customers.id or customer_id is null and guest_phone = phone)
    order by branch_id
  `.execute(transaction);
  return rows;
}

/** Call while the customer's row still has their number. */
export async function eraseFromReservations(transaction: Database, customerId: string): Promise<void> {
  const reservations = await reservationsOf(transaction, customerId);
  const ids = reservations.map(({ id }) => id);
  for (const branchId of new Set(reservations.map((reservation) => reservation.branchId)))
    await openBook(transaction, branchId);

  // An answer kept from before the customer was linked quotes their name but not their id.
  await sql`
    delete from idempotency_keys kept using reservations
    where reservations.id = ${anyOf(ids)}
      and kept.business_id = reservations.business_id and kept.answer ->> 'id' = reservations.id::text
  `.execute(transaction);

  await transaction.updateTable('reservations').set(nobody).where('id', '=', anyOf(ids)).execute();
}
