import { canMoveOrder, type MoveOrderInput, type Order } from '@mohur/contract';
import type { Context } from '../../context';
import type { Member } from '../../support/access';
import { Refusal } from '../../support/refusal';
import { recordOrderEvent } from './history';
import { lockOrder, readOrder } from './read';

export function moveOrder(
  context: Context,
  member: Member,
  orderId: string,
  { status, reason }: MoveOrderInput,
): Promise<Order> {
  return context.database.transaction().execute(async (transaction) => {
    const order = await lockOrder(transaction, member, orderId);
    if (!canMoveOrder(order.status, status))
      throw new Refusal('order_moved', { details: { status: order.status } });

    const now = context.clock();
    const cancelReason = status === 'cancelled' && reason ? reason : null;
    await transaction
      .updateTable('orders')
      .set({ status, cancelReason, updatedAt: now })
      .where('id', '=', orderId)
      .execute();
    if (status === 'done')
      await transaction
        .updateTable('orderLines')
        .set({ sold: true })
        .where('orderId', '=', orderId)
        .execute();
    await recordOrderEvent(transaction, member, { orderId, kind: status, createdAt: now });
    return readOrder(transaction, member, orderId);
  });
}
