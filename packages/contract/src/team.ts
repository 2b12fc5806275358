import { z } from 'zod';
import { mostBranches } from './branches';
import { pageQuery } from './paging';
import { roles } from './permissions';
import { staffMemberSchema, staffStatuses } from './staff';
import { email, idList } from './values';

export const teamErrors = {
  already_on_team: { status: 409, message: 'This person is already on the team, or has been invited.' },
  last_owner: { status: 409, message: 'A business needs an owner. Make someone else an owner first.' },
  not_invited: { status: 409, message: 'This person has no invitation waiting.' },
  member_revoked: { status: 409, message: "This person's access was revoked. Invite them again." },
};

const accessFields = z.object({ role: z.enum(roles), branchIds: idList(mostBranches) });
export type MemberAccess = z.infer<typeof accessFields>;

/** An owner has every branch, so needs none named. */
export const hasSomewhereToWork = ({ role, branchIds }: MemberAccess) =>
  role === 'owner' || branchIds.length > 0;

const memberAccess = accessFields.refine(hasSomewhereToWork, {
  path: ['branchIds'],
  error: 'too_few:1',
});

export const inviteMemberInput = memberAccess.safeExtend({ email });
export type InviteMemberInput = z.infer<typeof inviteMemberInput>;

export const changeMemberInput = accessFields.partial();

export const teamMemberSchema = staffMemberSchema.extend({ invitationExpired: z.boolean() });
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const teamQuery = pageQuery.extend({ status: z.enum(staffStatuses).optional() });
export type TeamQuery = z.infer<typeof teamQuery>;
