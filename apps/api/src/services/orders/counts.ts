import {
  isOrderOpen,
  orderStatuses,
  type Instant,
  type OrderCounts,
  type OrderStatus,
  type Queue,
} from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { isoInstant } from '../../database/expressions';
import type { Operand, SpanOperand } from '../../database/operands';
import { requireBranch, type Actor } from '../../support/access';
import { localDateAt, localDaySpan } from '../../support/time';

/** What every count of orders means: placed at the branch in the span, and not cancelled. */
export const isOrderedIn = (branchId: Operand<string>, { from, until }: SpanOperand) => sql<boolean>`(
  branch_id = ${branchId} and created_at >= ${from} and created_at < ${until} and status <> 'cancelled'
)`;

export const countOrders = (branchId: Operand<string>, span: SpanOperand) =>
  sql<number>`(select count(*) from orders where ${isOrderedIn(branchId, span)})`;

/** Of the orders counted. So revenue is that of done orders, by when they were placed. */
export const revenue = sql<number>`coalesce(sum(total) filter (where status = 'done'), 0)`;

/** The day's latest order is part of the revision, because one may open and end between two polls. */
export const orderQueue = (branchId: Operand<string>, now: Operand<Instant>) => sql<Queue>`(
  select json_build_object(
    'count', count(*) filter (where status = 'new'),
    'latestArrivalAt', ${isoInstant(sql`max(created_at) filter (where status = 'new' and source = 'online')`)},
    'revision', md5(concat(
      string_agg(concat(id, status, version), '' order by id),
      (select max(created_at) from orders where branch_id = ${branchId}
        and created_at > ${now}::timestamptz - interval '24 hours')
    ))
  )
  from orders where branch_id = ${branchId} and status in ('new', 'in_progress', 'ready')
)`;

export async function countByStatus(context: Context, actor: Actor, branchId: string): Promise<OrderCounts> {
  const { timezone } = requireBranch(actor, branchId);
  const today = localDaySpan(localDateAt(context.clock(), timezone), timezone);

  const countWith = (status: OrderStatus) => sql<number>`(
    select count(*) from orders where branch_id = ${branchId} and status = ${status}
    and ${isOrderOpen(status) ? sql`true` : sql`updated_at >= ${today.from}`}
  )`;
  const entries = orderStatuses.map((status) => sql`${sql.lit(status)}, ${countWith(status)}`);
  const { counts } = await context.database
    .selectNoFrom(sql<OrderCounts>`json_build_object(${sql.join(entries)})`.as('counts'))
    .executeTakeFirstOrThrow();
  return counts;
}
