import { absenceDays, type CustomerAnalytics } from '@mohur/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { isTargetOfRule } from '../campaigns/audience';
import { fromWallets } from '../groups/members';
import { matchesRule } from '../groups/rule';
import { runReport } from './run';
import type { Scope } from './scope';

/** The very customers that a win-back campaign for this scope is addressed to. */
export async function countInactive(database: Database, scope: Scope): Promise<number> {
  const { branchIds, branchId, now } = scope;
  const isInactive = isTargetOfRule(branchIds, { inactiveDays: absenceDays.inactive, branchId }, now);
  const [row] = await runReport(
    database,
    sql<{ count: number }>`select count(*) from (select ${fromWallets(scope, isInactive)}) inactive`,
  );
  return row?.count ?? 0;
}

export async function readRecency(database: Database, scope: Scope): Promise<CustomerAnalytics['recency']> {
  const { branchIds, branchId, now } = scope;
  const rows = await runReport(
    database,
    sql<{ recency: string; count: number }>`
      select recency, count(*) from (
        select case
          when ${matchesRule({ inactiveDays: absenceDays.inactive }, now)} then 'inactive'
          when ${matchesRule({ inactiveDays: absenceDays.atRisk }, now)} then 'atRisk'
          else 'active'
        end as recency
        ${fromWallets(scope, isTargetOfRule(branchIds, { branchId }, now))}
      ) holders
      group by recency
    `,
  );
  const countOf = (recency: string) => rows.find((row) => row.recency === recency)?.count ?? 0;
  return { active: countOf('active'), atRisk: countOf('atRisk'), inactive: countOf('inactive') };
}
