import type { Analytics, AnalyticsQuery } from '@mohur/contract';
import { groupBy } from 'es-toolkit';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import type { Actor } from '../../support/access';
import { countExpiringSoon } from '../rewards/list';
import { countInactive } from './absence';
import { chooseInsights } from './insights';
import { tallyNewCustomers } from './joining';
import {
  figuresOf,
  tallyOrders,
  tallyRatings,
  tallyReservations,
  tallyRewards,
  tallyStamps,
  type Tally,
} from './measures';
import { runReport } from './run';
import { scopeOf, type Scope } from './scope';
import { daySlices, periodSlices } from './slices';

async function readTallies(database: Database, scope: Scope): Promise<Tally[]> {
  const slices = [...periodSlices(scope, 'previous'), ...daySlices(scope)];
  // The slowest first, so that the lanes end together.
  const queries = [
    tallyNewCustomers(scope),
    ...[tallyOrders, tallyRewards, tallyStamps, tallyReservations, tallyRatings].map((tally) =>
      tally(slices),
    ),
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
  const { day: days = [], current = [], previous = [] } = groupBy(tallies, (row) => row.covers);

  return {
    totals: figuresOf(current),
    previous: figuresOf(previous),
    series: scope.dates.map((date) => ({ date, ...figuresOf(days.filter((row) => row.date === date)) })),
    branches: scope.branches.map(({ id, name }) => ({
      branchId: id,
      name,
      ...figuresOf(current.filter((row) => row.branchId === id)),
    })),
    insights: chooseInsights({ scope, current, previous, inactiveCustomers, expiringRewards }),
  };
}
