import { sql } from 'kysely';
import type { Context } from '../../context';
import { rowToLock } from '../../database/locks';
import type { Actor } from '../../support/access';
import { notFound } from '../../support/refusal';
import { eraseFromOrders } from '../orders/erase';
import { eraseFromReservations } from '../reservations/erase';

const nobody = { displayName: '', phone: null, externalId: null, pushToken: null, searchText: '' };

/** Removes what identifies the person. Their stamps and rewards stay, so past counts don't move. */
export function eraseCustomer(context: Context, actor: Actor, customerId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await rowToLock(transaction, actor, 'customers', customerId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);

    // Emptied so that a lowered target doesn't issue rewards to nobody.
    await transaction.updateTable('cards').set({ stamps: 0 }).where('customerId', '=', customerId).execute();

    await transaction.deleteFrom('groupPicks').where('customerId', '=', customerId).execute();
    await eraseFromOrders(transaction, customerId);
    await eraseFromReservations(transaction, customerId);
    await transaction
      .updateTable('customers')
      .set({ ...nobody, erasedAt: context.clock() })
      .where('id', '=', customerId)
      .execute();

    // Answers kept for repeats quote the name and number.
    await transaction
      .deleteFrom('idempotencyKeys')
      .where('businessId', '=', actor.businessId)
      .where(sql<string>`answer::text`, 'like', `%${customerId}%`)
      .execute();
  });
}
