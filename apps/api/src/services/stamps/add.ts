import type { CardStatus, Instant, StampInput, StampResult } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireActiveBranch, type Member } from '../../support/access';
import { transactOnce } from '../../support/idempotency';
import { Refusal } from '../../support/refusal';
import { addTime } from '../../support/time';
import { lockCard, presentCard, type CardRow } from '../cards/read';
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
  input: StampInput,
  now: Instant,
): Promise<StampResult> {
  const { rewardsDue, ...filled } = fillCard(card.stamps + input.count, card.program.stampsRequired);
  const changes = { ...filled, lastStampAt: now, lastVisitAt: now };

  const stamp = await transaction
    .with('stamped', (query) => query.updateTable('cards').set(changes).where('id', '=', card.id))
    .insertInto('stamps')
    .values({
      ...input,
      businessId: member.businessId,
      staffId: member.staffId,
      stampsBefore: card.stamps,
      stampsAfter: filled.stamps,
      statusBefore: card.status,
      createdAt: now,
    })
    .returning(['id', 'cardId', 'branchId', 'staffId', 'count', 'createdAt'])
    .executeTakeFirstOrThrow();

  const issuedRewards = await issueRewards(transaction, card, stamp, rewardsDue);
  return { stamp, issuedRewards, card: await presentCard(transaction, member, { ...card, ...changes }, now) };
}

export function addStamps(
  context: Context,
  member: Member,
  input: StampInput,
  key?: string,
): Promise<StampResult> {
  requireActiveBranch(member, input.branchId);
  return transactOnce(context, member, { key, request: ['stamp', input] }, async (transaction) => {
    const card = await lockCard(transaction, member, input.cardId);
    const now = context.clock();
    requireStampable(card, input.branchId, now);
    return stampCard(transaction, member, card, input, now);
  });
}
