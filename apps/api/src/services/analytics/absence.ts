import { absenceDays, type CustomerAnalytics } from '@mohur/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { isCustomerOf, isInactiveCustomerOf, matchesRule } from '../groups/rule';
import { runReport } from './run';
import type { Scope } from './scope';

const isOnTheBooks = (businessId: string) => sql`business_id = ${businessId} and erased_at is null`;

/** The very customers that a win-back campaign for this scope is addressed to. */
export async function countInactive(database: Database, scope: Scope): Promise<number> {
  const { businessId, branchIds, branchId, now } = scope;
  const isInactive = isInactiveCustomerOf(branchIds, { inactiveDays: absenceDays.inactive, branchId }, now);
  const [row] = await runReport(
    database,
    sql<{
      count: number;
    }>`select count(*) from customers where ${isOnTheBooks(businessId)} and ${isInactive}`,
  );
  return row?.count ?? 0;
}

export async function readRecency(database: Database, scope: Scope): Promise<CustomerAnalytics['recency']> {
  const { businessId, branchIds, branchId, now } = scope;
  const rows = await runReport(
    database,
    sql<{ recency: string; count: number }>`
      select case
          when ${matchesRule({ inactiveDays: absenceDays.inactive }, now)} then 'inactive'
          when ${matchesRule({ inactiveDays: absenceDays.atRisk }, now)} then 'atRisk'
          else 'active'
        end as recency, count(*)
      from customers
      where ${isOnTheBooks(businessId)} and ${isCustomerOf(branchIds)} and ${matchesRule({ branchId }, now)}
      group by 1
    `,
  );
  const countOf = (recency: string) => rows.find((row) => row.recency === recency)?.count ?? 0;
  return { active: countOf('active'), atRisk: countOf('atRisk'), inactive: countOf('inactive') };
}
