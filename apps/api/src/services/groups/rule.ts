import type { GroupRule, Instant } from '@mohur/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Operand, Operands } from '../../database/operands';
import { hasVisit } from '../cards/visits';
import { programsAt } from '../programs/read';

/** A test of all one customer's cards together, for the `having` of `selectHolders`. */
export type WalletCondition = RawBuilder<boolean>;

type Rule = Operands<GroupRule>;

/** What a rule asks about one card. */
interface CardFacts {
  hasVisited: (branchId: Expression<string>) => Expression<boolean>;
  hasVisitedSince: (moment: Expression<Instant>) => Expression<boolean>;
  stampsCollected: Expression<number>;
}

const presentFacts: CardFacts = {
  hasVisited: (branchId) =>
    sql`((joined_branch_id = ${branchId}) is true or ${branchId} = any(served_branch_ids))`,
  hasVisitedSince: (moment) => sql`last_visit_at > ${moment}`,
  stampsCollected: sql`stamps_collected`,
};

/** Only a card that has been used since needs its history read. */
function factsAt(moment: Operand<Instant>): CardFacts {
  const isUnusedSince = sql`last_visit_at < ${moment}`;
  const hadVisit: typeof hasVisit = (fits) =>
    sql`(${isUnusedSince} or ${hasVisit((visit) => sql`${fits(visit)} and ${visit.at} < ${moment}`)})`;

  return {
    hasVisited: (branchId) =>
      sql`${presentFacts.hasVisited(branchId)} and ${hadVisit((visit) => sql`${visit.branchId} = ${branchId}`)}`,
    hasVisitedSince: (since) =>
      sql`${presentFacts.hasVisitedSince(since)} and ${hadVisit((visit) => sql`${visit.at} > ${since}`)}`,
    stampsCollected: sql`stamps_collected - case when ${isUnusedSince} then 0 else (
      select coalesce(sum(count), 0) from stamps
      where card_id = cards.id and stamps.created_at >= ${moment} and undone_at is null
    ) end`,
  };
}

/** A condition that isn't set is left to SQL to skip, so that every rule can share a prepared statement. */
function testRule(rule: Rule, card: CardFacts, now: Operand<Instant>): WalletCondition {
  const branchId = sql<string>`${rule.branchId}::uuid`;
  const minStamps = sql`${rule.minStamps}::integer`;
  const inactiveDays = sql`${rule.inactiveDays}::integer`;
  // A subquery, so that it is worked out once and not for each card.
  const awaySince = sql<Instant>`(select ${now}::timestamptz - ${inactiveDays} * interval '24 hours')`;
  return sql`(
    (${branchId} is null or bool_or(${card.hasVisited(branchId)}))
    and (${minStamps} is null or sum(${card.stampsCollected}) >= ${minStamps})
    and (${inactiveDays} is null or not bool_or(${card.hasVisitedSince(awaySince)}))
  )`;
}

export const matchesRule = (rule: Rule, now: Operand<Instant>) => testRule(rule, presentFacts, now);

/** What `matchesRule` said at a past moment, worked out from the history, so no visit since can change it. */
export const matchedRuleAt = (rule: Rule, moment: Operand<Instant>): WalletCondition =>
  sql`(min(cards.created_at) < ${moment} and ${testRule(rule, factsAt(moment), moment)})`;

export const hasCardGoodAt = (branchIds: Operand<string[]>): WalletCondition =>
  sql`bool_or(program_id = any(array(${programsAt(branchIds)} group by program_id)))`;
