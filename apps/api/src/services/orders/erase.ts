import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import type { Actor } from '../../support/access';
import { requireCustomer } from '../customers/read';

/** Checks a customer who is being put on an order, and makes their erasure wait until it can see that order. */
export async function holdCustomer(transaction: Database, actor: Actor, customerId: string) {
  await transaction
    .selectFrom('customers')
    .where('businessId', '=', actor.businessId)
    .where('id', '=', customerId)
    .forShare()
    .execute();
  await requireCustomer(transaction, actor, customerId);
}

/** Free text goes too, since it may hold a name or an address. Items and totals stay. */
export async function eraseFromOrders(transaction: Database, customerId: string): Promise<void> {
  const orders = await transaction
    .updateTable('orders')
    .set({ customerId: null, tableLabel: null, note: null, cancelReason: null })
    .set('version', (expression) => expression('version', '+', 1))
    .where('customerId', '=', customerId)
    .returning('id')
    .execute();
  await transaction
    .updateTable('orderLines')
    .set({ note: null })
    .where('orderId', '=', anyOf(orders.map(({ id }) => id)))
    .where('note', 'is not', null)
    .execute();
}
