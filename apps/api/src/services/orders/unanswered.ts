import { answerWithinMinutes, type Instant } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { enqueue } from '../../jobs/queue';
import { addTime } from '../../support/time';

const becameOverdueAt = sql<Instant>`orders.created_at + make_interval(mins => ${answerWithinMinutes})`;

export function fromUnansweredOrders(database: Database, now: Instant) {
  return database
    .selectFrom('orders')
    .where('orders.status', '=', 'new')
    .where('orders.source', '=', 'online')
    .where(becameOverdueAt, '<=', now);
}

/** The branches with an overdue order that no alert has named, and no alert in the last hour. */
function raiseAlerts(transaction: Database, now: Instant) {
  const branches = fromUnansweredOrders(transaction, now)
    .leftJoin('unansweredOrderAlerts as latest', 'latest.branchId', 'orders.branchId')
    .where(becameOverdueAt, '>', sql<Instant>`coalesce(latest.raised_at, '-infinity')`)
    .select(['orders.businessId', 'orders.branchId', sql`${now}::timestamptz`.as('raisedAt')])
    .distinct();
  return transaction
    .insertInto('unansweredOrderAlerts')
    .columns(['businessId', 'branchId', 'raisedAt'])
    .expression(branches)
    .onConflict((conflict) =>
      conflict
        .column('branchId')
        .doUpdateSet({ raisedAt: now })
        .where('unansweredOrderAlerts.raisedAt', '<=', addTime(now, { hours: -1 })),
    )
    .returning(['businessId', 'branchId'])
    .execute();
}

function findLeads(transaction: Database, businessId: string, branchId: string) {
  const leadsBranch = sql<boolean>`(
    role = 'owner' or role = 'manager' and id in (select staff_id from staff_branches where branch_id = ${branchId})
  )`;
  return transaction
    .selectFrom('staff')
    .select('id')
    .where('businessId', '=', businessId)
    .where('status', '=', 'active')
    .where(leadsBranch)
    .execute();
}

/** Queues one job for each reader, so that retrying one address doesn't mail the others again. */
export function findUnansweredOrders(context: Context): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    for (const { businessId, branchId } of await raiseAlerts(transaction, context.clock())) {
      for (const lead of await findLeads(transaction, businessId, branchId))
        await enqueue(transaction, 'mailUnansweredOrders', { branchId, staffId: lead.id });
    }
  });
}
