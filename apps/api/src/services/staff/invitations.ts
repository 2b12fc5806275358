import { mailedCodeLength } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { enqueue } from '../../jobs/queue';
import { invitationMail } from '../../mail/invitation';
import { wordingIn } from '../../support/languages';
import { digest, randomCode } from '../../support/secrets';
import { addTime } from '../../support/time';

/** Voids the member's earlier invitation, if any, and queues a new one. */
export async function queueInvitation(transaction: Database, staffId: string) {
  await transaction.deleteFrom('invitations').where('staffId', '=', staffId).execute();
  const invitation = await transaction
    .insertInto('invitations')
    .values({ staffId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueue(transaction, 'mailInvitation', { invitationId: invitation.id });
}

/** The code is made here, at sending, so that it never rests in the job queue. */
export async function mailInvitation(
  context: Context,
  { invitationId }: { invitationId: string },
): Promise<void> {
  const code = randomCode(mailedCodeLength);
  const invited = await context.database
    .updateTable('invitations')
    .from('staff')
    .innerJoin('businesses', 'businesses.id', 'staff.businessId')
    .set({ codeHash: digest(code), expiresAt: addTime(context.clock(), { days: 7 }) })
    .whereRef('staff.id', '=', 'invitations.staffId')
    .where('invitations.id', '=', invitationId)
    .returning(['staff.email', 'businesses.name as businessName', 'businesses.defaultLanguage'])
    .executeTakeFirst();
  if (!invited) return;

  const write = wordingIn(invited.defaultLanguage, invitationMail);
  const link = `${context.publicUrl}/invite/${code}`;
  await context.mailer.send({
    to: invited.email,
    ...write({ businessName: invited.businessName, link, code }),
  });
}
