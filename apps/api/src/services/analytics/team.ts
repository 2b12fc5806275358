import { unusualStampingsADay, type AnalyticsQuery, type TeamAnalytics } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Actor } from '../../support/access';
import { isStampedIn } from '../stamps/counts';
import { runReport } from './run';
import { scopeOf, type Scope } from './scope';
import { daySlices, periodSlices, slice, sliceTable } from './slices';

const mostUnusualCards = 5;

const stampsByMember = (scope: Scope) => sql<TeamAnalytics['staff'][number]>`
  select staff_id, display_name as name, sum(stamps) as stamps
  from ${sliceTable(periodSlices(scope))}
  cross join lateral (
    select staff_id, sum(count) as stamps from stamps where ${isStampedIn(slice.branchId, slice)} group by staff_id
  ) at_branch
  join staff on staff.id = staff_id
  group by staff_id, display_name
  order by stamps desc, name, staff_id
`;

/** One row for a person and a card: the day on which they stamped it most often. */
const unusuallyStampedCards = (scope: Scope) => sql<TeamAnalytics['unusualCards'][number]>`
  select worst.*, staff.display_name as staff_name, customers.display_name as customer_name
  from (
    select distinct on (staff_id, card_id) staff_id, card_id, date, times
    from ${sliceTable(daySlices(scope))}, lateral (
      select staff_id, card_id, count(*) as times from stamps where ${isStampedIn(slice.branchId, slice)}
      group by staff_id, card_id having count(*) >= ${unusualStampingsADay}
    ) on_day
    order by staff_id, card_id, times desc, date desc
  ) worst
  join staff on staff.id = staff_id
  join cards on cards.id = card_id
  join customers on customers.id = customer_id and erased_at is null
  order by times desc, date desc, card_id limit ${mostUnusualCards}
`;

export async function readTeamAnalytics(
  context: Context,
  actor: Actor,
  query: AnalyticsQuery,
): Promise<TeamAnalytics> {
  const scope = scopeOf(actor, query, context.clock());
  const [staff, unusualCards] = await Promise.all([
    runReport(context.database, stampsByMember(scope)),
    runReport(context.database, unusuallyStampedCards(scope)),
  ]);
  return { staff, unusualCards };
}
