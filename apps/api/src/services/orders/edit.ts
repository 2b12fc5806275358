import { canEditOrder, settleOrder, toWantedItem, type Order, type UpdateOrderInput } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireBranch, type Member } from '../../support/access';
import { Refusal } from '../../support/refusal';
import { findDiscount } from '../campaigns/match';
import { requireHeldCustomer } from '../customers/hold';
import { recordOrderEvent } from './history';
import { priceBasket, saveLines } from './lines';
import { lockOrder, readOrder } from './read';

/** An order keeps its discount. Another customer gets the one that was on for them when it was placed. */
function discountFor(transaction: Database, member: Member, order: Order, customerId: string | null) {
  if (customerId === order.customerId) return order.campaign;
  const placing = { branch: requireBranch(member, order.branchId), now: order.createdAt };
  return findDiscount(transaction, member, customerId, placing);
}

export function editOrder(
  context: Context,
  member: Member,
  orderId: string,
  input: UpdateOrderInput,
): Promise<Order> {
  return context.database.transaction().execute(async (transaction) => {
    const order = await lockOrder(transaction, member, orderId);
    const { tableLabel, note, customerId, version } = { ...order, ...input };
    if (!canEditOrder(order.status)) throw new Refusal('order_locked', { details: { status: order.status } });
    if (version !== order.version) throw new Refusal('order_changed');
    if (order.source === 'online' && customerId !== order.customerId)
      throw new Refusal('order_customer_fixed');
    if (customerId && customerId !== order.customerId)
      await requireHeldCustomer(transaction, member, customerId);

    const now = context.clock();
    const items = input.items ?? order.items.map(toWantedItem);
    const basket = { branchId: order.branchId, items, agreed: order.items };
    const lines = await priceBasket(transaction, member, basket, now);
    const campaign = await discountFor(transaction, member, order, customerId);

    await transaction.deleteFrom('orderLines').where('orderId', '=', orderId).execute();
    await saveLines(transaction, orderId, lines);
    await transaction
      .updateTable('orders')
      .set({
        customerId,
        tableLabel: tableLabel || null,
        note: note || null,
        ...settleOrder(lines, campaign),
        campaignId: campaign?.id ?? null,
        version: version + 1,
        updatedAt: now,
      })
      .where('id', '=', orderId)
      .execute();
    await recordOrderEvent(transaction, member, { orderId, kind: 'edited', createdAt: now });
    return readOrder(transaction, member, orderId);
  });
}
