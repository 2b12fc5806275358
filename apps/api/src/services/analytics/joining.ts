import { sql } from 'kysely';
import { toJson } from '../../database/expressions';
import { tallyUp } from './measures';
import { earliestStart, type Scope } from './scope';
import { periodSlices, sliceTable } from './slices';

/** A card opened away from a counter belongs to the branch that first serves it, and until then to none. */
const cardBranch = sql`coalesce(cards.joined_branch_id, cards.served_branch_ids[1])`;

/** A row for each branch, spanning both periods. An instant before the first edge gets no date. */
function calendarTable(scope: Scope) {
  const calendars = scope.branches.map(({ id, previous, current, days }) => ({
    id,
    starts: previous.from,
    ends: current.until,
    dates: days.map((day) => day.date),
    edges: days.map((day) => day.from),
  }));
  return sql`jsonb_to_recordset(${toJson(calendars)})
    as calendar (id uuid, starts timestamptz, ends timestamptz, dates date[], edges timestamptz[])`;
}

/** A customer is new on the day that they were enrolled, at the branch of their first card. */
export function tallyNewCustomers(scope: Scope) {
  const since = earliestStart(scope, 'previous');
  const counts = sql`
    with first_cards as (
      select distinct on (customer_id) customer_id, ${cardBranch} as branch_id from cards
      where business_id = ${scope.businessId} and created_at >= ${since}
      order by customer_id, created_at, id
    ), newcomers as (
      select branch_id, array_agg(customers.created_at) as enrolments
      from customers left join first_cards cards on cards.customer_id = customers.id
      where business_id = ${scope.businessId} and customers.created_at >= ${since} and not imported
      group by branch_id
    )
    select branch_id, dates[day] as date, new_customers
    from newcomers
    join ${calendarTable(scope)} on calendar.id = coalesce(branch_id, ${scope.fallbackBranchId})
    cross join lateral (
      select width_bucket(enrolled_at, edges) as day, count(*) as new_customers
      from unnest(enrolments) enrolled_at where enrolled_at >= starts and enrolled_at < ends group by 1
    ) by_day
  `;
  return tallyUp(['newCustomers'], counts);
}

/** The programme of each card opened in the period, but for those that came with an imported customer. */
export const cardsOpened = (scope: Scope) => sql`
  with opened as materialized (
    select program_id, cards.created_at, ${cardBranch} as branch_id
    from cards join customers on customers.id = customer_id
    where cards.business_id = ${scope.businessId} and cards.created_at >= ${earliestStart(scope, 'current')}
      and not (imported and cards.created_at = customers.created_at)
  )
  select program_id from opened
  join ${sliceTable(periodSlices(scope))} on slice.branch_id = coalesce(opened.branch_id, ${scope.fallbackBranchId})
  where created_at >= starts and created_at < ends
`;
