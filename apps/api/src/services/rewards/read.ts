import type { Instant, Reward, RewardStatus } from '@mohur/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { OfBusiness, Operand } from '../../database/operands';
import { prepare, type Given } from '../../database/prepared';
import type { Actor } from '../../support/access';
import { notFound } from '../../support/refusal';
import { isOverdue } from './expire';

const mostRewardsOnCard = 50;

export const statusAt = (now: Operand<Instant>) =>
  sql<RewardStatus>`case when ${isOverdue(now)} then 'expired' else rewards.status end`;

export function selectRewards(database: Database, { businessId }: OfBusiness, now: Operand<Instant>) {
  return database
    .selectFrom('rewards')
    .select(['rewards.id', 'cardId', 'customerId', 'programId', 'rewardText', 'issuedAt', 'expiresAt'])
    .select(['usedAt', 'usedBranchId', 'usedByStaffId', statusAt(now).as('status')])
    .where('rewards.businessId', '=', businessId);
}

export function hideOtherBranch<Shown extends Reward>(actor: Actor, reward: Shown): Shown {
  const usedElsewhere = reward.usedBranchId !== null && !actor.branchIds.includes(reward.usedBranchId);
  return usedElsewhere ? { ...reward, usedBranchId: null, usedByStaffId: null } : reward;
}

const findReward = prepare((database, given: Given<{ businessId: string; rewardId: string; now: Instant }>) =>
  selectRewards(database, given, given.now).where('id', '=', given.rewardId),
);

export function readReward(
  database: Database,
  { businessId }: Actor,
  rewardId: string,
  now: Instant,
): Promise<Reward> {
  return findReward.one(database, { businessId, rewardId, now }, notFound);
}

const findOnCard = prepare((database, given: Given<{ businessId: string; cardId: string; now: Instant }>) =>
  selectRewards(database, given, given.now)
    .where('cardId', '=', given.cardId)
    .orderBy(sql`case when ${statusAt(given.now)} = 'available' then coalesce(expires_at, 'infinity') end`)
    .orderBy(sql`coalesce(used_at, expires_at)`, 'desc')
    .orderBy('id')
    .limit(sql.lit(mostRewardsOnCard)),
);

/** Available rewards come first, the soonest to expire on top, and then the latest of the rest. */
export async function readCardRewards(database: Database, actor: Actor, cardId: string, now: Instant) {
  const rewards = await findOnCard.all(database, { businessId: actor.businessId, cardId, now });
  return rewards.map((reward) => hideOtherBranch(actor, reward));
}
