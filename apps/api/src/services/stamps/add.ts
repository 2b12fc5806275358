import type { AppliedCampaign, CardStatus, Instant, StampInput, StampResult } from '@mohur/contract';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { prepare, type Given } from '../../database/prepared';
import type { Tables } from '../../database/tables';
import { requireActiveBranch, requireBranch, type Member } from '../../support/access';
import { transactOnce } from '../../support/idempotency';
import { notFound, Refusal } from '../../support/refusal';
import { addTime } from '../../support/time';
import { chooseBest, selectCandidates, type OccasionValues } from '../campaigns/match';
import { presentCard, selectLockedCard, type CardKey, type CardRow } from '../cards/read';
import { servedAt } from '../cards/visits';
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

type NewStamp = Omit<Selectable<Tables['stamps']>, 'id' | 'undoneAt'> & { statusAfter: CardStatus };

const saveStamp = prepare((database, { statusAfter, ...stamp }: Given<NewStamp>) => {
  const changes = {
    ...servedAt(stamp.branchId, stamp.createdAt),
    stamps: stamp.stampsAfter,
    stampsCollected: sql<number>`stamps_collected + ${stamp.count}`,
    status: statusAfter,
    lastStampAt: stamp.createdAt,
  };
  return database
    .with('stamped', (query) => query.updateTable('cards').set(changes).where('id', '=', stamp.cardId))
    .insertInto('stamps')
    .values(stamp)
    .returning(['id', 'cardId', 'branchId', 'staffId', 'count', 'bonusCount', 'createdAt']);
});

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

  const stamp = await saveStamp.one(transaction, {
    businessId: member.businessId,
    cardId: card.id,
    branchId: input.branchId,
    staffId: member.staffId,
    count,
    bonusCount: count - input.count,
    campaignId: bonus?.id ?? null,
    stampsBefore: card.stamps,
    stampsAfter: filled.stamps,
    statusBefore: card.status,
    statusAfter: filled.status,
    createdAt: now,
  });

  const issuedRewards = await issueRewards(transaction, card, stamp, rewardsDue);
  return {
    stamp,
    campaign: bonus,
    issuedRewards,
    card: await presentCard(transaction, member, { ...card, ...changes }, now),
  };
}

const lockCardWithBonuses = prepare((database, given: Given<CardKey & OccasionValues>) =>
  selectLockedCard(database, given).select(selectCandidates(['bonus'], given)),
);

export function addStamps(
  context: Context,
  member: Member,
  input: StampInput,
  key?: string,
): Promise<StampResult> {
  const occasion = { branch: requireBranch(member, input.branchId), now: context.clock() };
  return transactOnce(context, member, { key, request: ['stamp', input] }, async (transaction) => {
    requireActiveBranch(member, input.branchId);
    const wanted = { businessId: member.businessId, now: occasion.now, ...input };
    const { candidates, ...card } = await lockCardWithBonuses.one(transaction, wanted, notFound);
    const now = context.clock();
    requireStampable(card, input.branchId, now);
    const [bonus = null] = await chooseBest(transaction, candidates, card.customerId, occasion);
    return stampCard(transaction, member, card, { ...input, bonus }, now);
  });
}
