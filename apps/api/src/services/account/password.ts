import type { ChangePasswordInput } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import type { Member } from '../../support/access';
import { allowances } from '../../support/allowances';
import { fieldRefusal } from '../../support/refusal';
import { limitFailures } from '../../support/throttle';
import { hashPassword, isRightPassword } from '../auth/passwords';

/** A phone left on the counter is signed in, so being signed in doesn't prove who is holding it. */
export function requireOwnPassword(context: Context, { staffId }: Member, password: string): Promise<void> {
  return limitFailures(context, [allowances.ownPassword(staffId)], async () => {
    const { passwordHash } = await context.database
      .selectFrom('staff')
      .select('passwordHash')
      .where('id', '=', staffId)
      .executeTakeFirstOrThrow();
    if (!(await isRightPassword(passwordHash, password)))
      throw fieldRefusal('currentPassword', 'wrong_password');
  });
}

/** Also voids a mailed reset code, and ends every sign-in but the kept one. */
export async function replacePassword(
  transaction: Database,
  staffId: string,
  password: string,
  keptSessionId: string | null = null,
) {
  const passwordHash = await hashPassword(password);
  await transaction.deleteFrom('passwordResets').where('staffId', '=', staffId).execute();
  await transaction
    .updateTable('staff')
    .set({ passwordHash })
    .where('id', '=', staffId)
    .where('status', '=', 'active')
    .execute();
  await transaction
    .deleteFrom('sessions')
    .where('staffId', '=', staffId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
}

export async function changePassword(context: Context, member: Member, input: ChangePasswordInput) {
  await requireOwnPassword(context, member, input.currentPassword);
  await context.database
    .transaction()
    .execute((transaction) =>
      replacePassword(transaction, member.staffId, input.newPassword, member.sessionId),
    );
}
