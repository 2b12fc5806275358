import type { GroupRule, Instant } from '@mohur/contract';
import { sql, type RawBuilder } from 'kysely';
import { addTime } from '../../support/time';
import { runsAtAny } from '../programs/read';

/** A test of the `customers` row of the query that it is put in. */
export type CustomerCondition = RawBuilder<boolean>;

const always = sql<boolean>`true`;

const allOf = (...conditions: RawBuilder<unknown>[]) => sql<boolean>`(${sql.join(conditions, sql` and `)})`;

export const holdsCard = (condition: RawBuilder<unknown> = always) =>
  sql<boolean>`exists (select from cards where cards.customer_id = customers.id and ${condition})`;

export const isCustomerOf = (branchIds: string[]) => holdsCard(runsAtAny('cards.programId', branchIds));

interface VisitFilter {
  branchIds?: string[];
  after?: Instant;
  before?: Instant;
}

// A visit is what moves a card's last visit: joining, a stamp or a redemption. A `where` inside the
// union would stop PostgreSQL from looking up one card's visits, and make it read everyone's.
const visits = sql`(
  select id, joined_branch_id, created_at, null::timestamptz from cards
  union all select card_id, branch_id, created_at, undone_at from stamps
  union all select card_id, used_branch_id, used_at, null::timestamptz from rewards
) visits (card_id, branch_id, at, undone_at)`;

export function hasVisited({ branchIds, after, before }: VisitFilter): CustomerCondition {
  const fits = allOf(
    branchIds ? sql`visits.branch_id = any(${branchIds})` : always,
    after ? sql`visits.at > ${after}` : always,
    before ? sql`visits.at < ${before}` : always,
  );
  return sql`exists (
    select from cards join ${visits} on visits.card_id = cards.id
    where cards.customer_id = customers.id and visits.at is not null and visits.undone_at is null and ${fits}
  )`;
}

// Every stamp is either still on its card or spent on a reward, so the history needn't be added up.
const lifetimeStamps = sql`(
  select sum(cards.stamps + (select coalesce(sum(stamps_spent), 0) from rewards where card_id = cards.id))
  from cards where cards.customer_id = customers.id
)`;

const stampsSince = (moment: Instant) => sql`(
  select coalesce(sum(count), 0) from cards join stamps on stamps.card_id = cards.id
  where cards.customer_id = customers.id and stamps.created_at >= ${moment} and undone_at is null
)`;

function hasStayedAway(days: number, now: Instant) {
  const recentlyUsed = sql`last_visit_at > ${addTime(now, { days: -days })}`;
  return allOf(holdsCard(), sql`not ${holdsCard(recentlyUsed)}`);
}

export function matchesRule(
  { branchId, minStamps, inactiveDays }: GroupRule,
  now: Instant,
): CustomerCondition {
  return allOf(
    branchId ? hasVisited({ branchIds: [branchId] }) : always,
    minStamps ? sql`${lifetimeStamps} >= ${minStamps}` : always,
    inactiveDays ? hasStayedAway(inactiveDays, now) : always,
  );
}

/** What `matchesRule` said at a past moment, worked out from the history, so no visit since can change it. */
export function matchedRuleAt(
  { branchId, minStamps, inactiveDays }: GroupRule,
  moment: Instant,
): CustomerCondition {
  return allOf(
    hasVisited({ branchIds: branchId ? [branchId] : undefined, before: moment }),
    minStamps ? sql`${lifetimeStamps} - ${stampsSince(moment)} >= ${minStamps}` : always,
    inactiveDays
      ? sql`not ${hasVisited({ after: addTime(moment, { days: -inactiveDays }), before: moment })}`
      : always,
  );
}

/**
 * The audience of a win-back campaign at these branches: their customers who have visited nowhere for
 * `inactiveDays`, and who once visited `branchId` if that is given.
 */
export function isInactiveCustomerOf(
  branchIds: string[],
  rule: { inactiveDays: number; branchId?: string },
  now: Instant,
): CustomerCondition {
  return allOf(isCustomerOf(branchIds), matchesRule(rule, now));
}

export const isPickedFor = (groupId: string) =>
  sql<boolean>`exists (select from group_picks where group_id = ${groupId} and customer_id = customers.id)`;
