import type { AnalyticsQuery, CustomerAnalytics } from '@mohur/contract';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../context';
import type { Actor } from '../../support/access';
import { runsAtAny } from '../programs/read';
import { isEarnedIn, isRedeemedIn } from '../rewards/counts';
import { readRecency } from './absence';
import { cardsOpened } from './joining';
import { readReturning } from './returning';
import { runReport } from './run';
import { scopeOf, type Scope } from './scope';
import { periodSlices, slice, sliceTable } from './slices';

/** The programmes that run at these branches now, and any other that saw activity there in the period. */
function programFunnels(scope: Scope) {
  const rewardsByProgram = (condition: Expression<boolean>) => sql`(
    select program_id, sum(count) as count from ${sliceTable(periodSlices(scope))},
      lateral (select program_id, count(*) from rewards where ${condition} group by program_id) at_branch
    group by program_id
  )`;

  return sql<CustomerAnalytics['programs'][number]>`
    select id as program_id, name, coalesce(joined.count, 0) as joined,
      coalesce(completed.count, 0) as completed, coalesce(redeemed.count, 0) as redeemed
    from programs
    left join (select program_id, count(*) from (${cardsOpened(scope)}) cards group by program_id) joined
      on joined.program_id = id
    left join ${rewardsByProgram(isEarnedIn(slice.branchId, slice))} completed on completed.program_id = id
    left join ${rewardsByProgram(isRedeemedIn(slice.branchId, slice))} redeemed on redeemed.program_id = id
    where business_id = ${scope.businessId} and (
      status = 'active' and ${runsAtAny('programs.id', scope.branchIds)}
      or coalesce(joined.count, completed.count, redeemed.count) > 0
    )
    order by created_at, id
  `;
}

export async function readCustomerAnalytics(
  context: Context,
  actor: Actor,
  query: AnalyticsQuery,
): Promise<CustomerAnalytics> {
  const scope = scopeOf(actor, query, context.clock());
  const [returning, recency, programs] = await Promise.all([
    readReturning(context.database, scope),
    readRecency(context.database, scope),
    runReport(context.database, programFunnels(scope)),
  ]);
  return { returning, recency, programs };
}
