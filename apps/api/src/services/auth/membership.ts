import type { Membership } from '@mohur/contract';
import type { Context } from '../../context';
import { ownBranches, type Member } from '../../support/access';
import { readBusiness } from '../business/read';
import { readStaffMember } from '../staff/read';

export async function readMembership(context: Context, member: Member): Promise<Membership> {
  const [staff, business] = await Promise.all([
    readStaffMember(context.database, member, member.staffId),
    readBusiness(context, member.businessId),
  ]);
  return { staff, business, role: member.role, branches: ownBranches(member) };
}
