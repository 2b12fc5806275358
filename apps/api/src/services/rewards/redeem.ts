import type { Card, Instant, Reward } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { prepare, type Given } from '../../database/prepared';
import { requireActiveBranch, requireAnyBranch, requireBranch, type Member } from '../../support/access';
import { transactOnce } from '../../support/idempotency';
import { Refusal } from '../../support/refusal';
import { recordActivity } from '../activity/record';
import { lockCard, presentCard } from '../cards/read';
import { requireMayUndo } from '../cards/undo-rules';
import { recountedVisits, servedAt } from '../cards/visits';
import { requireRunningAt } from '../programs/rules';
import { readReward } from './read';

/** The reward is read again under its card's lock, since another phone may have just changed it. */
async function lockReward(transaction: Database, member: Member, rewardId: string, now: Instant) {
  const { cardId } = await readReward(transaction, member, rewardId, now);
  const card = await lockCard(transaction, member, cardId);
  return { card, reward: await readReward(transaction, member, rewardId, now) };
}

interface Use {
  status: 'used';
  usedAt: Instant;
  usedBranchId: string;
  usedByStaffId: string;
}

const saveUse = prepare(
  (database, { rewardId, cardId, ...use }: Given<Use & { rewardId: string; cardId: string }>) =>
    database
      .with('served', (query) =>
        query.updateTable('cards').set(servedAt(use.usedBranchId, use.usedAt)).where('id', '=', cardId),
      )
      .updateTable('rewards')
      .set(use)
      .where('id', '=', rewardId),
);

export function redeemReward(
  context: Context,
  member: Member,
  { rewardId, branchId }: { rewardId: string; branchId: string },
  key?: string,
): Promise<Reward> {
  requireBranch(member, branchId);
  return transactOnce(
    context,
    member,
    { key, request: ['redeem', rewardId, branchId] },
    async (transaction) => {
      requireActiveBranch(member, branchId);
      const now = context.clock();
      const { card, reward } = await lockReward(transaction, member, rewardId, now);
      requireRunningAt(card.program, branchId);
      if (reward.status === 'used') throw new Refusal('reward_used');
      if (reward.status === 'expired') throw new Refusal('reward_expired');

      const use: Use = { status: 'used', usedAt: now, usedBranchId: branchId, usedByStaffId: member.staffId };
      await saveUse.all(transaction, { rewardId, cardId: card.id, ...use });
      return { ...reward, ...use };
    },
  );
}

function redemptionOf({ cardId, rewardText, usedAt, usedBranchId, usedByStaffId }: Reward) {
  if (!usedAt || !usedBranchId || !usedByStaffId) throw new Refusal('reward_not_used');
  return { cardId, rewardText, usedAt, branchId: usedBranchId, staffId: usedByStaffId };
}

export function undoRedemption(context: Context, member: Member, rewardId: string): Promise<Card> {
  return context.database.transaction().execute(async (transaction) => {
    const now = context.clock();
    const { card, reward } = await lockReward(transaction, member, rewardId, now);
    requireAnyBranch(member, card.program.branchIds);
    const redemption = redemptionOf(reward);
    requireMayUndo(member, { ...redemption, at: redemption.usedAt }, now);

    await transaction
      .insertInto('undoneRedemptions')
      .values({ ...redemption, businessId: member.businessId })
      .execute();
    await transaction
      .updateTable('rewards')
      .set({ status: 'available', usedAt: null, usedBranchId: null, usedByStaffId: null })
      .where('id', '=', rewardId)
      .execute();
    const restored = await transaction
      .updateTable('cards')
      .set(recountedVisits)
      .where('id', '=', card.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordActivity(transaction, member, {
      action: 'redemption_undone',
      subject: reward.rewardText,
      at: now,
    });
    return presentCard(transaction, member, { ...card, ...restored }, now);
  });
}
