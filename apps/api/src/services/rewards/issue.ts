import type { Instant, Program, Reward } from '@mohur/contract';
import type { Database } from '../../database/connection';
import { addTime } from '../../support/time';
import type { CardRow } from '../cards/read';

export function rewardExpiry({ rewardValidityDays }: Pick<Program, 'rewardValidityDays'>, issuedAt: Instant) {
  return rewardValidityDays === 0 ? null : addTime(issuedAt, { days: rewardValidityDays });
}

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
    issuedAt: stamp.createdAt,
    expiresAt: rewardExpiry(card.program, stamp.createdAt),
  };
  return transaction
    .insertInto('rewards')
    .values(Array.from({ length: howMany }, () => reward))
    .returningAll()
    .execute();
}
