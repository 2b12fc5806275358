import type { Card } from '@mohur/contract';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { Member } from '../../support/access';
import { notFound, Refusal } from '../../support/refusal';
import { recordActivity } from '../activity/record';
import { lockCard, presentCard, type CardRow } from '../cards/read';
import { requireMayUndo } from '../cards/undo-rules';
import { recountedVisits } from '../cards/visits';

type Stamp = Selectable<Tables['stamps']>;

function requireReversible(card: CardRow, stamp: Stamp) {
  if (stamp.createdAt !== card.lastStampAt) throw new Refusal('undo_not_latest');
  const wasSettledSince = card.stamps !== stamp.stampsAfter;
  const wouldOverflow = stamp.stampsBefore >= card.program.stampsRequired;
  if (wasSettledSince || wouldOverflow) throw new Refusal('undo_target_lowered');
}

async function withdrawRewards(transaction: Database, stamp: Stamp) {
  const withdrawn = await transaction
    .deleteFrom('rewards')
    .where('cardId', '=', stamp.cardId)
    .where('stampId', '=', stamp.id)
    .returning('status')
    .execute();
  if (withdrawn.some((reward) => reward.status === 'used')) throw new Refusal('undo_reward_used');
}

function restoreCard(transaction: Database, stamp: Stamp) {
  return transaction
    .updateTable('cards')
    .set({ stamps: stamp.stampsBefore, status: stamp.statusBefore, ...recountedVisits })
    .set('stampsCollected', sql`stamps_collected - ${stamp.count}`)
    .where('id', '=', stamp.cardId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function undoStamp(context: Context, member: Member, stampId: string): Promise<Card> {
  const now = context.clock();
  const stamp = await context.database
    .selectFrom('stamps')
    .selectAll()
    .where('businessId', '=', member.businessId)
    .where('id', '=', stampId)
    .executeTakeFirstOrThrow(notFound);
  requireMayUndo(member, { ...stamp, at: stamp.createdAt }, now);

  return context.database.transaction().execute(async (transaction) => {
    const card = await lockCard(transaction, member, stamp.cardId);
    await transaction
      .updateTable('stamps')
      .set({ undoneAt: now })
      .where('id', '=', stampId)
      .where('undoneAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('already_undone'));
    requireReversible(card, stamp);
    await withdrawRewards(transaction, stamp);
    const restored = await restoreCard(transaction, stamp);
    await recordActivity(transaction, member, {
      action: 'stamp_undone',
      subject: card.program.name,
      at: now,
    });
    return presentCard(transaction, member, { ...card, ...restored }, now);
  });
}
