import type { InviteMemberInput, TeamMember } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Member } from '../../support/access';
import { allowances } from '../../support/allowances';
import { requireRoomFor } from '../../support/limits';
import { fieldRefusal, Refusal } from '../../support/refusal';
import { spendAttempt } from '../../support/throttle';
import { branchChangesBetween, recordActivity } from '../activity/record';
import { queueInvitation } from './invitations';
import { readStaffMember, readTeamMember } from './read';
import { changeTeam, grantAccess } from './team';

/** Someone who was revoked gets their old record back, with its history. */
export async function inviteMember(
  context: Context,
  owner: Member,
  { email, ...access }: InviteMemberInput,
): Promise<TeamMember> {
  await spendAttempt(context, allowances.invitationMails(owner.businessId));
  return changeTeam(context, owner, async (transaction, now) => {
    await requireRoomFor(transaction, owner, 'members', sql`status <> 'revoked'`);
    const { id: staffId } = await transaction
      .insertInto('staff')
      .values({ businessId: owner.businessId, email, role: access.role, status: 'invited', createdAt: now })
      .onConflict((conflict) =>
        conflict
          .columns(['email', 'businessId'])
          .doUpdateSet({ status: 'invited' })
          .where('staff.status', '=', 'revoked'),
      )
      .returning('id')
      .executeTakeFirstOrThrow(() => fieldRefusal('email', 'already_on_team'));
    await grantAccess(transaction, owner, staffId, access);
    await queueInvitation(transaction, staffId);

    const invited = await readTeamMember(transaction, owner, staffId, now);
    await recordActivity(transaction, owner, {
      action: 'member_invited',
      subject: { staffId },
      changes: [
        { field: 'role', from: null, to: invited.role },
        ...branchChangesBetween(owner, [], invited.branchIds),
      ],
      at: now,
    });
    return invited;
  });
}

export async function resendInvitation(
  context: Context,
  owner: Member,
  staffId: string,
): Promise<TeamMember> {
  await spendAttempt(context, allowances.invitationMails(owner.businessId));
  return changeTeam(context, owner, async (transaction, now) => {
    const { status } = await readStaffMember(transaction, owner, staffId);
    if (status !== 'invited') throw new Refusal('not_invited');
    await queueInvitation(transaction, staffId);
    return readTeamMember(transaction, owner, staffId, now);
  });
}
