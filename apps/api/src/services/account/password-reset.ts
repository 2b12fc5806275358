import { mailedCodeLength, normalizeCode, type ResetPasswordInput, type SignedIn } from '@mohur/contract';
import type { Context } from '../../context';
import { enqueue } from '../../jobs/queue';
import { passwordResetMail } from '../../mail/password-reset';
import { allowances } from '../../support/allowances';
import { wordingIn } from '../../support/languages';
import { fieldRefusal } from '../../support/refusal';
import { digest, randomCode } from '../../support/secrets';
import { limitFailures, spendAttempt } from '../../support/throttle';
import { addTime } from '../../support/time';
import { startSession } from '../auth/sessions';
import { reinviteFirstOwner } from '../business/first-owner';
import { replacePassword } from './password';

/** Only the job looks the address up, so neither the answer nor its timing tells who has an account. */
export async function requestPasswordReset(context: Context, email: string, address: string): Promise<void> {
  await spendAttempt(context, allowances.resetMailsByEmail(email));
  await spendAttempt(context, allowances.resetMailsByAddress(address));
  await enqueue(context.database, 'mailPasswordReset', { email });
}

export async function mailPasswordReset(context: Context, { email }: { email: string }): Promise<void> {
  const account = await context.database
    .selectFrom('staff')
    .innerJoin('businesses', 'businesses.id', 'staff.businessId')
    .select(['staff.id', 'businesses.defaultLanguage'])
    .where('staff.email', '=', email)
    .where('staff.status', '=', 'active')
    .executeTakeFirst();
  if (!account) return reinviteFirstOwner(context, email);

  const code = randomCode(mailedCodeLength);
  const reset = { codeHash: digest(code), expiresAt: addTime(context.clock(), { hours: 1 }) };
  await context.database
    .insertInto('passwordResets')
    .values({ ...reset, staffId: account.id })
    .onConflict((conflict) => conflict.column('staffId').doUpdateSet(reset))
    .execute();

  const write = wordingIn(account.defaultLanguage, passwordResetMail);
  const link = `${context.publicUrl}/reset-password/${code}`;
  await context.mailer.send({ to: email, ...write({ link, code }) });
}

function spendResetCode(context: Context, { code, password }: ResetPasswordInput): Promise<string> {
  return context.database.transaction().execute(async (transaction) => {
    const { staffId } = await transaction
      .deleteFrom('passwordResets')
      .where('codeHash', '=', digest(normalizeCode(code)))
      .where('expiresAt', '>', context.clock())
      .returning('staffId')
      .executeTakeFirstOrThrow(() => fieldRefusal('code', 'reset_code_invalid'));
    await replacePassword(transaction, staffId, password);
    return staffId;
  });
}

export async function resetPassword(
  context: Context,
  input: ResetPasswordInput,
  address: string,
): Promise<SignedIn> {
  const allowance = allowances.resetCodes(address);
  const staffId = await limitFailures(context, [allowance], () => spendResetCode(context, input));
  return startSession(context, staffId);
}
