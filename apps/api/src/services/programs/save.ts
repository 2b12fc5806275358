import type { CreateProgramInput, Program, UpdateProgramInput } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { rowToLock } from '../../database/locks';
import { requireEveryBranch, type Member } from '../../support/access';
import { requireRoomFor } from '../../support/limits';
import {
  branchChangesBetween,
  changesBetween,
  recordActivity,
  recordChanges,
  unquotedChangesBetween,
} from '../activity/record';
import { readProgram } from './read';
import { settleCards } from './target';

async function assignBranches(transaction: Database, member: Member, programId: string, branchIds: string[]) {
  requireEveryBranch(member, branchIds);
  await transaction.deleteFrom('programBranches').where('programId', '=', programId).execute();
  await transaction
    .insertInto('programBranches')
    .values(branchIds.map((branchId) => ({ businessId: member.businessId, programId, branchId })))
    .execute();
}

/** Waits for the stamps in flight, which share this lock, and holds back new ones. */
async function lockProgram(transaction: Database, member: Member, programId: string) {
  await rowToLock(transaction, member, 'programs', programId).forNoKeyUpdate().execute();
  return readProgram(transaction, member, programId);
}

export function createProgram(
  context: Context,
  member: Member,
  { branchIds, ...fields }: CreateProgramInput,
): Promise<Program> {
  return context.database.transaction().execute(async (transaction) => {
    await requireRoomFor(transaction, member, 'programs');
    const now = context.clock();
    const { id } = await transaction
      .insertInto('programs')
      .values({ ...fields, businessId: member.businessId, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await assignBranches(transaction, member, id, branchIds);
    await recordActivity(transaction, member, { action: 'program_created', subject: fields.name, at: now });
    return readProgram(transaction, member, id);
  });
}

const changesToLog = (member: Member, before: Program, after: Program) => [
  ...changesBetween(before, after, ['name', 'stampsRequired', 'rewardText', 'rewardValidityDays', 'status']),
  ...unquotedChangesBetween(before, after, ['terms']),
  ...branchChangesBetween(member, before.branchIds, after.branchIds),
];

export function updateProgram(
  context: Context,
  member: Member,
  programId: string,
  { branchIds, ...fields }: UpdateProgramInput,
): Promise<Program> {
  return context.database.transaction().execute(async (transaction) => {
    const before = await lockProgram(transaction, member, programId);
    requireEveryBranch(member, before.branchIds);
    const now = context.clock();

    await transaction
      .updateTable('programs')
      // An update must set something, even when only the branches change.
      .set({ name: before.name, ...fields })
      .where('id', '=', programId)
      .execute();
    if (branchIds) await assignBranches(transaction, member, programId, branchIds);

    const after = await readProgram(transaction, member, programId);
    if (after.stampsRequired < before.stampsRequired) await settleCards(transaction, after, now);

    await recordChanges(transaction, member, {
      action: 'program_changed',
      subject: after.name,
      changes: changesToLog(member, before, after),
      at: now,
    });
    return after;
  });
}
