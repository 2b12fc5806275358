import { isDeepStrictEqual } from 'node:util';
import type { ActivityAction, ActivityChange, ActivityField, Instant } from '@mohur/contract';
import type { Database } from '../../database/connection';
import { toJson } from '../../database/expressions';
import type { Actor, Member } from '../../support/access';

export interface Activity {
  action: ActivityAction;
  /**
   * The name of what was changed. Never a person's, which could not be erased from here:
   * a team member is given by id.
   */
  subject: string | { staffId: string };
  changes?: ActivityChange[];
  at: Instant;
}

function toRow({ businessId, staffId }: Member, { action, subject, changes = [], at }: Activity) {
  const about = typeof subject === 'string' ? { subject } : { subject: '', subjectStaffId: subject.staffId };
  return { ...about, businessId, staffId, action, changes: toJson(changes), createdAt: at };
}

export async function recordActivity(transaction: Database, member: Member, ...activities: Activity[]) {
  if (activities.length === 0) return;
  await transaction
    .insertInto('activity')
    .values(activities.map((activity) => toRow(member, activity)))
    .execute();
}

/** A save that changed nothing leaves no entry. */
export async function recordChanges(transaction: Database, member: Member, activity: Required<Activity>) {
  if (activity.changes.length > 0) await recordActivity(transaction, member, activity);
}

export function changesBetween<Field extends ActivityField>(
  before: Record<NoInfer<Field>, ActivityChange['from']>,
  after: Record<NoInfer<Field>, ActivityChange['to']>,
  fields: Field[],
): ActivityChange[] {
  return fields
    .filter((field) => before[field] !== after[field])
    .map((field) => ({ field, from: before[field], to: after[field] }));
}

/** For values too long to quote, of which the log says only that they changed. */
export function unquotedChangesBetween<Field extends ActivityField>(
  before: Record<NoInfer<Field>, unknown>,
  after: Record<NoInfer<Field>, unknown>,
  fields: Field[],
): ActivityChange[] {
  return fields
    .filter((field) => !isDeepStrictEqual(before[field], after[field]))
    .map((field) => ({ field, from: null, to: null }));
}

export function branchChangesBetween(actor: Actor, before: string[], after: string[]): ActivityChange[] {
  if (isDeepStrictEqual(new Set(before), new Set(after))) return [];
  const namesOf = (branchIds: string[]) =>
    actor.allBranches
      .filter((branch) => branchIds.includes(branch.id))
      .map((branch) => branch.name)
      .join(', ');
  return [{ field: 'branches', from: namesOf(before) || null, to: namesOf(after) }];
}
