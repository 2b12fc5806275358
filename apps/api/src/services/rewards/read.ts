import {
  expiryNoticeDays,
  type Instant,
  type ListedReward,
  type Page,
  type Reward,
  type RewardsQuery,
  type RewardStatus,
} from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireBranch, type Actor } from '../../support/access';
import { mapPage, newestFirst, oldestFirst, readPage } from '../../support/paging';
import { notFound } from '../../support/refusal';
import { addTime } from '../../support/time';
import { runsAtAny } from '../programs/read';
import { isOverdue } from './expire';

const mostRewardsOnCard = 50;

const statusAt = (now: Instant) =>
  sql<RewardStatus>`case when ${isOverdue(now)} then 'expired' else rewards.status end`;

function selectRewards(database: Database, actor: Actor, now: Instant) {
  return database
    .selectFrom('rewards')
    .select(['rewards.id', 'cardId', 'customerId', 'programId', 'rewardText', 'issuedAt', 'expiresAt'])
    .select(['usedAt', 'usedBranchId', 'usedByStaffId', statusAt(now).as('status')])
    .where('rewards.businessId', '=', actor.businessId);
}

function hideOtherBranch<Shown extends Reward>(actor: Actor, reward: Shown): Shown {
  const usedElsewhere = reward.usedBranchId !== null && !actor.branchIds.includes(reward.usedBranchId);
  return usedElsewhere ? { ...reward, usedBranchId: null, usedByStaffId: null } : reward;
}

export function readReward(
  database: Database,
  actor: Actor,
  rewardId: string,
  now: Instant,
): Promise<Reward> {
  return selectRewards(database, actor, now).where('id', '=', rewardId).executeTakeFirstOrThrow(notFound);
}

/** Available rewards come first, the soonest to expire on top, and then the latest of the rest. */
export async function readCardRewards(database: Database, actor: Actor, cardId: string, now: Instant) {
  const rewards = await selectRewards(database, actor, now)
    .where('cardId', '=', cardId)
    .orderBy(sql`case when ${statusAt(now)} = 'available' then coalesce(expires_at, 'infinity') end`)
    .orderBy(sql`coalesce(used_at, expires_at)`, 'desc')
    .orderBy('id')
    .limit(mostRewardsOnCard)
    .execute();
  return rewards.map((reward) => hideOtherBranch(actor, reward));
}

const isEarnedAt = (branchIds: string[]) => sql<boolean>`earned_branch_id = any(${branchIds})`;

const isAboutToExpire = (now: Instant) =>
  sql<boolean>`(used_at is null and expires_at > ${now} and expires_at <= ${addTime(now, { days: expiryNoticeDays })})`;

function selectListedRewards(database: Database, actor: Actor, filter: Partial<RewardsQuery>, now: Instant) {
  let rewards = selectRewards(database, actor, now)
    .innerJoin('customers', 'customers.id', 'rewards.customerId')
    .select(['customers.displayName as customerName', 'customers.phone as customerPhone'])
    .where('customers.erasedAt', 'is', null)
    .where(runsAtAny('rewards.programId', actor.branchIds));
  // A reward has a time of use exactly when it's used, and the index that orders them is on that time.
  if (filter.status === 'used') rewards = rewards.where('usedAt', 'is not', null);
  else if (filter.status) rewards = rewards.where(statusAt(now), '=', filter.status);
  if (filter.branchId) rewards = rewards.where(isEarnedAt([requireBranch(actor, filter.branchId).id]));
  if (filter.expiringSoon) rewards = rewards.where(isEarnedAt(actor.branchIds)).where(isAboutToExpire(now));
  return rewards;
}

function orderingFor({ expiringSoon, status }: RewardsQuery) {
  if (expiringSoon) return oldestFirst('rewards.expiresAt');
  return newestFirst(status === 'used' ? 'rewards.usedAt' : 'rewards.issuedAt');
}

export async function listRewards(
  context: Context,
  actor: Actor,
  query: RewardsQuery,
): Promise<Page<ListedReward>> {
  const rewards = selectListedRewards(context.database, actor, query, context.clock());
  const page = await readPage(rewards, query, orderingFor(query));
  return mapPage(page, (reward) => hideOtherBranch(actor, reward));
}

/** Counts the very list that the insight about them opens. */
export async function countExpiringSoon(context: Context, actor: Actor, branchId?: string): Promise<number> {
  const { count } = await selectListedRewards(
    context.database,
    actor,
    { branchId, expiringSoon: true },
    context.clock(),
  )
    .clearSelect()
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
