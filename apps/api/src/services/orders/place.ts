import { settleOrder, type CreateOrderInput, type Instant, type Order } from '@mohur/contract';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { takeTurn } from '../../database/locks';
import { prepare, type Given } from '../../database/prepared';
import type { Tables } from '../../database/tables';
import { requireActiveBranch, requireBranch, type Actor } from '../../support/access';
import { transactOnce } from '../../support/idempotency';
import { Refusal } from '../../support/refusal';
import { addTime, localDateAt } from '../../support/time';
import { findDiscount } from '../campaigns/match';
import { requireHeldCustomer } from '../customers/hold';
import { readOrdering } from '../ordering/settings';
import { recordOrderEvent } from './history';
import { priceBasket, saveLines } from './lines';
import { readOrder } from './read';

type NewOrder = Omit<Selectable<Tables['orders']>, 'id' | 'number' | 'status' | 'cancelReason' | 'version'>;

const nextNumber = ({ branchId, localDate }: Given<NewOrder>) => sql<number>`(
  select coalesce(max(number), 0) + 1 from orders where branch_id = ${branchId} and local_date = ${localDate}
)`;

const insertOrder = prepare((database, order: Given<NewOrder>) =>
  database
    .insertInto('orders')
    .values({ ...order, number: nextNumber(order) })
    .returning('id'),
);

/** Refuses unless the branch is taking online orders. */
async function promiseReadyTime(transaction: Database, actor: Actor, branchId: string, now: Instant) {
  const { state, preparationMinutes } = await readOrdering(transaction, actor, branchId, now);
  if (state !== 'open') throw new Refusal(`ordering_${state}`);
  return addTime(now, { minutes: preparationMinutes });
}

export function placeOrder(
  context: Context,
  actor: Actor,
  input: CreateOrderInput,
  key?: string,
): Promise<Order> {
  const branch = requireBranch(actor, input.branchId);
  const { id: branchId, timezone } = branch;
  const customerId = input.customerId ?? null;
  const isOnline = actor.role === 'platform';

  return transactOnce(context, actor, { key, request: ['order', input] }, async (transaction) => {
    requireActiveBranch(actor, input.branchId);
    if (customerId) await requireHeldCustomer(transaction, actor, customerId);
    // The clock is read in turn too, so a branch's numbers and times rise together.
    await takeTurn(transaction, 'order number', branchId);
    const now = context.clock();
    const localDate = localDateAt(now, timezone);
    const expectedReadyAt = isOnline ? await promiseReadyTime(transaction, actor, branchId, now) : null;
    const lines = await priceBasket(transaction, actor, input, now);
    const campaign = await findDiscount(transaction, actor, customerId, { branch, now });

    const order = await insertOrder.one(transaction, {
      businessId: actor.businessId,
      branchId,
      customerId,
      localDate,
      source: isOnline ? 'online' : 'onsite',
      tableLabel: input.tableLabel || null,
      note: input.note || null,
      ...settleOrder(lines, campaign),
      campaignId: campaign?.id ?? null,
      currency: actor.business.currency,
      expectedReadyAt,
      createdAt: now,
      updatedAt: now,
    });
    await saveLines(transaction, order.id, lines);
    await recordOrderEvent(transaction, actor, { orderId: order.id, kind: 'new', createdAt: now });
    return readOrder(transaction, actor, order.id);
  });
}
