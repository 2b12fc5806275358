import type { MemberAccess, TeamMember } from '@mohur/contract';
import type { Context } from '../../context';
import type { Member } from '../../support/access';
import { Refusal } from '../../support/refusal';
import { branchChangesBetween, changesBetween, recordActivity, recordChanges } from '../activity/record';
import { readStaffMember, readTeamMember } from './read';
import { changeTeam, endAccess, grantAccess } from './team';

export function changeMember(
  context: Context,
  owner: Member,
  staffId: string,
  access: Partial<MemberAccess>,
): Promise<TeamMember> {
  return changeTeam(context, owner, async (transaction, now) => {
    const before = await readStaffMember(transaction, owner, staffId);
    if (before.status === 'revoked') throw new Refusal('member_revoked');
    await grantAccess(transaction, owner, staffId, { ...before, ...access });

    const after = await readTeamMember(transaction, owner, staffId, now);
    const changes = [
      ...changesBetween(before, after, ['role']),
      ...branchChangesBetween(owner, before.branchIds, after.branchIds),
    ];
    await recordChanges(transaction, owner, {
      action: 'member_changed',
      subject: { staffId },
      changes,
      at: now,
    });
    return after;
  });
}

export function revokeMember(context: Context, owner: Member, staffId: string): Promise<TeamMember> {
  return changeTeam(context, owner, async (transaction, now) => {
    const { status } = await readStaffMember(transaction, owner, staffId);
    if (status !== 'revoked') {
      await endAccess(transaction, staffId);
      await recordActivity(transaction, owner, { action: 'member_revoked', subject: { staffId }, at: now });
    }
    return readTeamMember(transaction, owner, staffId, now);
  });
}
