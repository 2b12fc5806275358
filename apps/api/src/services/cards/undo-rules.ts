import { can, type Instant } from '@mohur/contract';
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
