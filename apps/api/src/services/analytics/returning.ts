import type { CustomerAnalytics, LocalDate } from '@mohur/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { isStampedIn } from '../stamps/counts';
import { runReport } from './run';
import { earliestStart, type Period, type Scope } from './scope';
import { daySlices, periodSlices, slice, sliceTable } from './slices';

interface DayCount {
  date: LocalDate | null;
  customers: number;
}

/** Customers from before the period who were stamped in it. Each counts once, on their first day back. */
function countReturning(scope: Scope, period: Period) {
  const slices = period === 'current' ? daySlices(scope) : periodSlices(scope, period);
  const start = earliestStart(scope, period);
  // `offset 0` keeps each slice to its own range of the index.
  return sql<DayCount>`
    with known_cards as materialized (
      select cards.id as card_id, customer_id from cards join customers on customers.id = customer_id
      where cards.business_id = ${scope.businessId} and customers.business_id = ${scope.businessId}
        and (imported or customers.created_at < ${start}) and last_stamp_at >= ${start}
    ), stamped_cards as (
      select card_id, min(date) as date
      from ${sliceTable(slices)},
        lateral (select card_id from stamps where ${isStampedIn(slice.branchId, slice)} offset 0) stamps
      group by card_id
    ), returners as (
      select min(date) as date from stamped_cards join known_cards using (card_id) group by customer_id
    )
    select date, count(*) as customers from returners group by date
  `;
}

const totalOf = (rows: DayCount[]) => rows.reduce((total, row) => total + row.customers, 0);

export async function readReturning(
  database: Database,
  scope: Scope,
): Promise<CustomerAnalytics['returning']> {
  const [current, previous] = await Promise.all([
    runReport(database, countReturning(scope, 'current')),
    runReport(database, countReturning(scope, 'previous')),
  ]);
  return {
    total: totalOf(current),
    previous: totalOf(previous),
    series: scope.dates.map((date) => ({
      date,
      customers: totalOf(current.filter((row) => row.date === date)),
    })),
  };
}
