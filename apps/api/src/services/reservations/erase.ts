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

  await transaction.updateTable('reservations').set(nobody).where('customerId', '=', customerId).execute();
}
