import {
  settleOrder,
  type CreateOrderInput,
  type Instant,
  type LocalDate,
  type Order,
} from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { takeTurn } from '../../database/locks';
import { requireActiveBranch, requireBranch, type Actor } from '../../support/access';
import { transactOnce } from '../../support/idempotency';
import { Refusal } from '../../support/refusal';
import { addTime, localDateAt } from '../../support/time';
import { findDiscount } from '../campaigns/match';
import { requireHeldCustomer } from '../customers/hold';
import { readOrdering } from '../ordering/settings';
import { recordOrderEvent } from './history';
import { priceBasket, toLineRows } from './lines';
import { readOrder } from './read';

const nextNumber = (branchId: string, localDate: LocalDate) => sql<number>`(
  select coalesce(max(number), 0) + 1 from orders where branch_id = ${branchId} and local_date = ${localDate}
)`;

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
  const isOnline = actor.role === 'platform';

  return transactOnce(context, actor, { key, request: ['order', input] }, async (transaction) => {
    requireActiveBranch(actor, input.branchId);
    if (input.customerId) await requireHeldCustomer(transaction, actor, input.customerId);
    // The clock is read in turn too, so a branch's numbers and times rise together.
    await takeTurn(transaction, 'order number', branchId);
    const now = context.clock();
    const localDate = localDateAt(now, timezone);
    const expectedReadyAt = isOnline ? await promiseReadyTime(transaction, actor, branchId, now) : null;
    const lines = await priceBasket(transaction, actor, input, now);
    const campaign = await findDiscount(transaction, actor, input.customerId ?? null, { branch, now });

    const order = await transaction
      .insertInto('orders')
      .values({
        businessId: actor.businessId,
        branchId,
        customerId: input.customerId,
        localDate,
        number: nextNumber(branchId, localDate),
        source: isOnline ? 'online' : 'onsite',
        tableLabel: input.tableLabel || null,
        note: input.note || null,
        ...settleOrder(lines, campaign),
        campaignId: campaign?.id,
        currency: actor.business.currency,
        expectedReadyAt,
        createdAt: now,
        updatedAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await transaction.insertInto('orderLines').values(toLineRows(order, lines)).execute();
    await recordOrderEvent(transaction, actor, { orderId: order.id, kind: 'new', createdAt: now });
    return readOrder(transaction, actor, order.id);
  });
}
