import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';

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
