import type { ActivityAction, ActivityChange, Instant } from '@mohur/contract';
import type { Database } from '../../database/connection';
import { toJson } from '../../database/expressions';
import type { Member } from '../../support/access';

interface Activity {
  action: ActivityAction;
  /** The name of what was changed. Never a customer's, which could not be erased from here. */
  subject: string;
  changes?: ActivityChange[];
  at: Instant;
}

export async function recordActivity(
  transaction: Database,
  { businessId, staffId }: Member,
  { action, subject, changes = [], at }: Activity,
) {
  await transaction
    .insertInto('activity')
    .values({ businessId, staffId, action, subject, changes: toJson(changes), createdAt: at })
    .execute();
}

export function changesBetween<Field extends string>(
  before: Record<NoInfer<Field>, ActivityChange['from']>,
  after: Record<NoInfer<Field>, ActivityChange['to']>,
  fields: Field[],
): ActivityChange[] {
  return fields
    .filter((field) => before[field] !== after[field])
    .map((field) => ({ field, from: before[field], to: after[field] }));
}
