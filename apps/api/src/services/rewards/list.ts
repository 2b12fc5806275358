import {
  expiryNoticeDays,
  type Instant,
  type ListedReward,
  type Page,
  type RewardsQuery,
  type RewardStatus,
} from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireBranch, type Actor } from '../../support/access';
import { mapPage, newestFirst, oldestFirst, readPage } from '../../support/paging';
import { addTime } from '../../support/time';
import { isNotErased } from '../customers/read';
import { runsAtAny } from '../programs/read';
import { hideOtherBranch, selectRewards, statusAt } from './read';

const isEarnedAt = (branchIds: string[]) => sql<boolean>`earned_branch_id = any(${branchIds})`;

const isAboutToExpire = (now: Instant) =>
  sql<boolean>`(used_at is null and expires_at > ${now} and expires_at <= ${addTime(now, { days: expiryNoticeDays })})`;

/** A reward has a time of use exactly when it's used. The indexes go by its times, and not its status. */
function hasStatus(status: RewardStatus, now: Instant) {
  if (status === 'used') return sql<boolean>`used_at is not null`;
  const mayHaveIt = status === 'expired' ? sql`expires_at <= ${now}` : sql`true`;
  return sql<boolean>`(used_at is null and ${mayHaveIt} and ${statusAt(now)} = ${status})`;
}

function selectListedRewards(database: Database, actor: Actor, filter: Partial<RewardsQuery>, now: Instant) {
  let rewards = selectRewards(database, actor, now)
    .where(isNotErased(actor, 'rewards.customerId'))
    .where(runsAtAny('rewards.programId', actor.branchIds));
  if (filter.status) rewards = rewards.where(hasStatus(filter.status, now));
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
  const rewards = selectListedRewards(context.database, actor, query, context.clock())
    .innerJoin('customers', 'customers.id', 'rewards.customerId')
    .select(['customers.displayName as customerName', 'customers.phone as customerPhone']);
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
