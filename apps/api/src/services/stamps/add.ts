import type { AppliedCampaign, CardStatus, Instant, StampInput, StampResult } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireActiveBranch, requireBranch, type Member } from '../../support/access';
import { transactOnce } from '../../support/idempotency';
import { notFound, Refusal } from '../../support/refusal';
import { addTime } from '../../support/time';
import { chooseBest, selectCandidates } from '../campaigns/match';
import { presentCard, selectLockedCard, type CardRow } from '../cards/read';
import { requireActiveProgram, requireRunningAt } from '../programs/rules';
import { issueRewards } from '../rewards/issue';

const doubleTapWindow = { seconds: 2 };

function requireStampable(card: CardRow, branchId: string, now: Instant) {
  requireRunningAt(card.program, branchId);
  requireActiveProgram(card.program);
  if (card.lastStampAt && now < addTime(card.lastStampAt, doubleTapWindow))
    throw new Refusal('stamp_too_soon');
}

export function fillCard(stampsHeld: number, stampsRequired: number) {
  const stamps = stampsHeld % stampsRequired;
  const rewardsDue = Math.floor(stampsHeld / stampsRequired);
  const status: CardStatus = rewardsDue > 0 && stamps === 0 ? 'completed' : 'active';
  return { stamps, status, rewardsDue };
}

async function stampCard(
  transaction: Database,
  member: Member,
  card: CardRow,
  { bonus, ...input }: StampInput & { bonus: AppliedCampaign | null },
  now: Instant,
): Promise<StampResult> {
  const count = input.count * (bonus?.multiplier ?? 1);
  const { rewardsDue, ...filled } = fillCard(card.stamps + count, card.program.stampsRequired);
  const changes = { ...filled, lastStampAt: now, lastVisitAt: now };

  const stamp = await transaction
    .with('stamped', (query) => query.updateTable('cards').set(changes).where('id', '=', card.id))
    .insertInto('stamps')
    .values({
      ...input,
      count,
      bonusCount: count - input.count,
      campaignId: bonus?.id,
      businessId: member.businessId,
      staffId: member.staffId,
      stampsBefore: card.stamps,
      stampsAfter: filled.stamps,
      statusBefore: card.status,
      createdAt: now,
    })
    .returning(['id', 'cardId', 'branchId', 'staffId', 'count', 'bonusCount', 'createdAt'])
    .executeTakeFirstOrThrow();

  const issuedRewards = await issueRewards(transaction, card, stamp, rewardsDue);
  return {
    stamp,
    campaign: bonus,
    issuedRewards,
    card: await presentCard(transaction, member, { ...card, ...changes }, now),
  };
}

export function addStamps(
  context: Context,
  member: Member,
  input: StampInput,
  key?: string,
): Promise<StampResult> {
  const occasion = { branch: requireBranch(member, input.branchId), now: context.clock() };
  return transactOnce(context, member, { key, request: ['stamp', input] }, async (transaction) => {
    requireActiveBranch(member, input.branchId);
    const { candidates, ...card } = await selectLockedCard(transaction, member, input.cardId)
      .select(selectCandidates(member, ['bonus'], occasion))
      .executeTakeFirstOrThrow(notFound);
    const now = context.clock();
    requireStampable(card, input.branchId, now);
    const [bonus = null] = await chooseBest(transaction, candidates, card.customerId, occasion);
    return stampCard(transaction, member, card, { ...input, bonus }, now);
  });
}
