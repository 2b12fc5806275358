import { can, type Instant } from '@mohur/contract';
import { sql } from 'kysely';
import { requireBranch, type Member } from '../../support/access';
import { Refusal } from '../../support/refusal';
import { addTime } from '../../support/time';

const ownUndoWindow = { minutes: 10 };

interface CounterAction {
  staffId: string | null;
  at: Instant;
}

export function mayUndo(member: Member, action: CounterAction, now: Instant): boolean {
  if (can(member.role, 'cards.undoAny')) return true;
  return action.staffId === member.staffId && now <= addTime(action.at, ownUndoWindow);
}

export function requireMayUndo(member: Member, action: CounterAction & { branchId: string }, now: Instant) {
  requireBranch(member, action.branchId);
  if (!mayUndo(member, action, now)) throw new Refusal('undo_needs_manager');
}

const lastStampAt = sql<Instant>`(select max(created_at) from stamps where card_id = cards.id and undone_at is null)`;
const lastRedemptionAt = sql<Instant>`(select max(used_at) from rewards where card_id = cards.id)`;

/** A card's visit times as the rest of its history gives them, to set after an undo. */
export const recountedVisits = {
  lastStampAt,
  lastVisitAt: sql<Instant>`greatest(cards.created_at, ${lastStampAt}, ${lastRedemptionAt})`,
};
