import type { Instant, Program, Reward } from '@mohur/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Operand } from '../../database/operands';
import { addTime } from '../../support/time';
import type { CardRow } from '../cards/read';

export function rewardExpiry({ rewardValidityDays }: Pick<Program, 'rewardValidityDays'>, issuedAt: Instant) {
  return rewardValidityDays === 0 ? null : addTime(issuedAt, { days: rewardValidityDays });
}

/** A reward is earned where its card was last stamped, or else where the card was opened. */
export const earningBranch = (cardId: Operand<string>) => sql<string | null>`coalesce(
  (select branch_id from stamps where card_id = ${cardId} and undone_at is null order by created_at desc limit 1),
  (select joined_branch_id from cards where cards.id = ${cardId})
)`;

export async function issueRewards(
  transaction: Database,
  card: CardRow,
  stamp: { id: string; createdAt: Instant },
  howMany: number,
): Promise<Reward[]> {
  if (howMany === 0) return [];
  const reward = {
    businessId: card.businessId,
    cardId: card.id,
    customerId: card.customerId,
    programId: card.programId,
    stampId: stamp.id,
    rewardText: card.program.rewardText,
    stampsSpent: card.program.stampsRequired,
    earnedBranchId: earningBranch(card.id),
    issuedAt: stamp.createdAt,
    expiresAt: rewardExpiry(card.program, stamp.createdAt),
  };
  return transaction
    .insertInto('rewards')
    .values(Array.from({ length: howMany }, () => reward))
    .returningAll()
    .execute();
}
