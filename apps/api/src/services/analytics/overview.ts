import type { Analytics, AnalyticsQuery } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import type { Actor } from '../../support/access';
import { countExpiringSoon } from '../rewards/list';
import { countInactive } from './absence';
import { chooseInsights } from './insights';
import { tallyNewCustomers } from './joining';
import { figuresOf, tally, type Tally } from './measures';
import { runReport } from './run';
import { scopeOf, type Scope } from './scope';

async function readTallies(database: Database, scope: Scope): Promise<Tally[]> {
  const queries = [
    tally(scope, ['stamps']),
    tallyNewCustomers(scope),
    tally(scope, ['orders', 'revenue']),
    tally(scope, ['completedCards', 'redemptions', 'expiredRewards']),
    tally(scope, ['reservations', 'arrivals', 'noShows', 'ratings', 'ratingSum']),
  ];
  return (await Promise.all(queries.map((query) => runReport(database, query)))).flat();
}

export async function readOverview(
  context: Context,
  actor: Actor,
  query: AnalyticsQuery,
): Promise<Analytics> {
  const scope = scopeOf(actor, query, context.clock());
  const [inactiveCustomers, tallies, expiringRewards] = await Promise.all([
    countInactive(context.database, scope),
    readTallies(context.database, scope),
    countExpiringSoon(context, actor, query.branchId),
  ]);
  const current = tallies.filter((row) => row.date !== null);
  const previous = tallies.filter((row) => row.date === null);

  return {
    totals: figuresOf(current),
    previous: figuresOf(previous),
    series: scope.dates.map((date) => ({ date, ...figuresOf(current.filter((row) => row.date === date)) })),
    branches: scope.branches.map(({ id, name }) => ({
      branchId: id,
      name,
      ...figuresOf(current.filter((row) => row.branchId === id)),
    })),
    insights: chooseInsights({ scope, current, previous, inactiveCustomers, expiringRewards }),
  };
}
