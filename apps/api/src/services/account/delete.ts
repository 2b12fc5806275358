import type { Context } from '../../context';
import type { Member } from '../../support/access';
import { recordActivity } from '../activity/record';
import { changeTeam, endAccess } from '../staff/team';
import { requireOwnPassword } from './password';

/** The row stays, with nothing that identifies the person, so their stamps and orders still count. */
export async function deleteAccount(context: Context, member: Member, password: string) {
  await requireOwnPassword(context, member, password);
  await changeTeam(context, member, async (transaction, now) => {
    await endAccess(transaction, member.staffId);
    await transaction
      .updateTable('staff')
      // An email is unique within the business, so the id takes its place.
      .set({ email: member.staffId, displayName: '', passwordHash: null, deletedAt: now })
      .where('id', '=', member.staffId)
      .execute();
    await recordActivity(transaction, member, { action: 'account_deleted', subject: '', at: now });
  });
}
