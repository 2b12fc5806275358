import type { Instant } from '@mohur/contract';
import { sql, type Expression } from 'kysely';
import type { Operand } from '../../database/operands';

// A card is served when it is stamped or a reward of it is redeemed. A `where` inside the union would
// stop PostgreSQL from looking up one card's rows, and make it read everyone's.
const servingsOfCard = sql`(
  select card_id, branch_id, created_at, undone_at from stamps
  union all select card_id, used_branch_id, used_at, null::timestamptz from rewards
) servings (card_id, branch_id, at, undone_at)
where card_id = cards.id and at is not null and undone_at is null`;

interface Visit {
  branchId: Expression<string>;
  at: Expression<Instant>;
}

/** A test of the query's `cards` row. A visit is what moves its last visit: joining, or being served. */
export const hasVisit = (fits: (visit: Visit) => Expression<unknown>) => sql<boolean>`(
  (${fits({ branchId: sql`cards.joined_branch_id`, at: sql`cards.created_at` })}) is true
  or exists (select from ${servingsOfCard} and ${fits({ branchId: sql`branch_id`, at: sql`at` })})
)`;

/** What to set on a card that is being served. */
export const servedAt = (branchId: Operand<string>, now: Operand<Instant>) => ({
  lastVisitAt: now,
  servedBranchIds: sql<string[]>`case
    when ${branchId} = any(served_branch_ids) then served_branch_ids else served_branch_ids || ${branchId}::uuid
  end`,
});

/** What the rest of a card's history gives, to set after an undo. */
export const recountedVisits = {
  lastStampAt: sql<Instant>`(select max(created_at) from stamps where card_id = cards.id and undone_at is null)`,
  lastVisitAt: sql<Instant>`greatest(cards.created_at, (select max(at) from ${servingsOfCard}))`,
  servedBranchIds: sql<string[]>`array(
    select branch_id from ${servingsOfCard} group by branch_id order by min(at)
  )`,
};
