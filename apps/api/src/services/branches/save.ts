import type { Branch, BranchFields, CreateBranchInput } from '@mohur/contract';
import type { Context } from '../../context';
import { toJson } from '../../database/expressions';
import { requireBranch, type Member } from '../../support/access';
import { requireRoomFor } from '../../support/limits';
import { changesBetween, recordActivity, recordChanges, unquotedChangesBetween } from '../activity/record';
import { keepPromisedTimes } from '../reservations/rezone';
import { presentBranch } from './read';
import { requireTimeZone } from './time-zones';

export async function createBranch(
  context: Context,
  member: Member,
  { hours = [], ...fields }: CreateBranchInput,
): Promise<Branch> {
  await requireTimeZone(context, fields.timezone);
  return context.database.transaction().execute(async (transaction) => {
    await requireRoomFor(transaction, member, 'branches');
    const now = context.clock();
    const branch = await transaction
      .insertInto('branches')
      .values({ ...fields, hours: toJson(hours), businessId: member.businessId, createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordActivity(transaction, member, { action: 'branch_created', subject: branch.name, at: now });
    return presentBranch(branch, now);
  });
}

const changesToLog = (before: BranchFields, after: BranchFields) => [
  ...changesBetween(before, after, ['name', 'address', 'timezone', 'active']),
  ...unquotedChangesBetween(before, after, ['hours', 'openingNote']),
];

export async function updateBranch(
  context: Context,
  member: Member,
  branchId: string,
  { hours, ...fields }: Partial<BranchFields>,
): Promise<Branch> {
  const { timezone } = requireBranch(member, branchId);
  if (fields.timezone && fields.timezone !== timezone) await requireTimeZone(context, fields.timezone);

  return context.database.transaction().execute(async (transaction) => {
    const before = await transaction
      .selectFrom('branches')
      .selectAll()
      .where('id', '=', branchId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const after = await transaction
      .updateTable('branches')
      .set({ ...fields, hours: toJson(hours ?? before.hours) })
      .where('id', '=', branchId)
      .returningAll()
      .executeTakeFirstOrThrow();

    const now = context.clock();
    if (after.timezone !== before.timezone)
      await keepPromisedTimes(transaction, branchId, { from: before.timezone, to: after.timezone }, now);
    await recordChanges(transaction, member, {
      action: 'branch_changed',
      subject: after.name,
      changes: changesToLog(before, after),
      at: now,
    });
    return presentBranch(after, now);
  });
}
