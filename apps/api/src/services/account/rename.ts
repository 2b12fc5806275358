import type { Membership } from '@mohur/contract';
import type { Context } from '../../context';
import type { Member } from '../../support/access';
import { readMembership } from '../auth/membership';

export async function renameAccount(
  context: Context,
  member: Member,
  displayName: string,
): Promise<Membership> {
  await context.database
    .updateTable('staff')
    .set({ displayName })
    .where('id', '=', member.staffId)
    .where('status', '=', 'active')
    .execute();
  return readMembership(context, member);
}
