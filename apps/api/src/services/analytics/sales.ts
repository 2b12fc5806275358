import type { AnalyticsQuery, SalesAnalytics } from '@mohur/contract';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../context';
import type { Actor } from '../../support/access';
import { isOrderedIn } from '../orders/counts';
import { isStampedIn } from '../stamps/counts';
import { splitByOffset } from './calendar';
import { runReport } from './run';
import { scopeOf, type Scope } from './scope';
import { periodSlices, slice, sliceTable } from './slices';

const mostProducts = 10;

interface HourCount {
  hour: number;
  count: number;
}

const localHour = sql`floor((date_part('epoch', created_at) + slice.offset_seconds) / 3600)::integer % 24`;

const stampsByHour = sql`
  select ${localHour} as hour, sum(count) as count from stamps
  where ${isStampedIn(slice.branchId, slice)} group by 1
`;

const ordersByHour = sql`
  select ${localHour} as hour, count(*) from orders where ${isOrderedIn(slice.branchId, slice)} group by 1
`;

const steadyClockSlices = (scope: Scope) =>
  scope.branches.flatMap(({ id, current, timezone }) =>
    splitByOffset(current, timezone).map((part) => ({ branchId: id, ...part })),
  );

const sumByHour = (slices: Expression<unknown>, countsOfSlice: Expression<unknown>) => sql<HourCount>`
  select hour, sum(count) as count from ${slices}, lateral (${countsOfSlice}) counted group by hour
`;

const bestSellers = (scope: Scope) => sql<SalesAnalytics['products'][number]>`
  select product_id, name, quantity, revenue from (
    select product_id, sum(quantity) as quantity, sum(revenue) as revenue
    from ${sliceTable(periodSlices(scope))}, lateral (
      select product_id, sum(qty) as quantity, sum(qty * unit_price) as revenue from order_lines
      where branch_id = ${slice.branchId} and ordered_at >= ${slice.from} and ordered_at < ${slice.until} and sold
      group by product_id
    ) at_branch
    group by product_id
  ) sales join products on products.id = product_id
  order by quantity desc, revenue desc, product_id limit ${mostProducts}
`;

const countAt = (hour: number, counts: HourCount[]) => counts.find((row) => row.hour === hour)?.count ?? 0;

export async function readSalesAnalytics(
  context: Context,
  actor: Actor,
  query: AnalyticsQuery,
): Promise<SalesAnalytics> {
  const scope = scopeOf(actor, query, context.clock());
  const slices = sliceTable(steadyClockSlices(scope));
  const [stamps, orders, products] = await Promise.all([
    runReport(context.database, sumByHour(slices, stampsByHour)),
    runReport(context.database, sumByHour(slices, ordersByHour)),
    runReport(context.database, bestSellers(scope)),
  ]);
  const hours = Array.from({ length: 24 }, (_, hour) => ({
    hour,
    stamps: countAt(hour, stamps),
    orders: countAt(hour, orders),
  }));
  return { hours, products };
}
