import { hasSomewhereToWork, type Instant, type MemberAccess } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { takeTurn } from '../../database/locks';
import { requireEveryBranch, type Member } from '../../support/access';
import { Refusal } from '../../support/refusal';

/** The member was read when the request began, and a colleague may have removed them since. */
async function requireUnchangedRole(transaction: Database, member: Member) {
  await transaction
    .selectFrom('staff')
    .select('id')
    .where('id', '=', member.staffId)
    .where('role', '=', member.role)
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow(() => new Refusal('forbidden'));
}

/**
 * Every change to a team goes through here. They run one at a time, and one that leaves no active
 * owner is rolled back, so two owners can't remove each other at the same moment.
 */
export function changeTeam<Result>(
  context: Context,
  member: Member,
  change: (transaction: Database, now: Instant) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction().execute(async (transaction) => {
    await takeTurn(transaction, 'team', member.businessId);
    await requireUnchangedRole(transaction, member);
    const result = await change(transaction, context.clock());
    await transaction
      .selectFrom('staff')
      .select('id')
      .where('businessId', '=', member.businessId)
      .where('role', '=', 'owner')
      .where('status', '=', 'active')
      .executeTakeFirstOrThrow(() => new Refusal('last_owner'));
    return result;
  });
}

export async function grantAccess(
  transaction: Database,
  owner: Member,
  staffId: string,
  access: MemberAccess,
) {
  if (!hasSomewhereToWork(access)) throw new Refusal('invalid_input', { fields: { branchIds: 'too_few:1' } });
  requireEveryBranch(owner, access.branchIds);

  await transaction.updateTable('staff').set({ role: access.role }).where('id', '=', staffId).execute();
  await transaction.deleteFrom('staffBranches').where('staffId', '=', staffId).execute();
  if (access.role === 'owner') return;
  await transaction
    .insertInto('staffBranches')
    .values(access.branchIds.map((branchId) => ({ businessId: owner.businessId, staffId, branchId })))
    .execute();
}

/** Codes and sign-ins are deleted, so that none comes back to life if the person is invited again. */
export async function endAccess(transaction: Database, staffId: string) {
  // Codes before the member, as when a code is spent: the other order could deadlock.
  await transaction.deleteFrom('invitations').where('staffId', '=', staffId).execute();
  await transaction.deleteFrom('passwordResets').where('staffId', '=', staffId).execute();
  await transaction.updateTable('staff').set({ status: 'revoked' }).where('id', '=', staffId).execute();
  await transaction.deleteFrom('sessions').where('staffId', '=', staffId).execute();
}
