import { normalizeCode, type AcceptInvitationInput, type SignedIn } from '@mohur/contract';
import type { Context } from '../../context';
import { onViolation } from '../../database/failures';
import { allowances } from '../../support/allowances';
import { fieldRefusal, Refusal } from '../../support/refusal';
import { digest } from '../../support/secrets';
import { limitFailures } from '../../support/throttle';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

const invalidInvitation = () => fieldRefusal('code', 'invitation_invalid');

function activateInvited(context: Context, input: AcceptInvitationInput) {
  return context.database.transaction().execute(async (transaction) => {
    const invitation = await transaction
      .deleteFrom('invitations')
      .where('codeHash', '=', digest(normalizeCode(input.code)))
      .where('expiresAt', '>', context.clock())
      .returning('staffId')
      .executeTakeFirstOrThrow(invalidInvitation);

    return transaction
      .updateTable('staff')
      .set({
        status: 'active',
        displayName: input.displayName,
        passwordHash: await hashPassword(input.password),
      })
      .where('id', '=', invitation.staffId)
      .where('status', '=', 'invited')
      .returning('id')
      .executeTakeFirstOrThrow(invalidInvitation)
      .catch(onViolation('staff_active_email', () => new Refusal('email_in_use')));
  });
}

export async function acceptInvitation(
  context: Context,
  input: AcceptInvitationInput,
  address: string,
): Promise<SignedIn> {
  const allowance = allowances.invitationCodes(address);
  const member = await limitFailures(context, [allowance], () => activateInvited(context, input));
  return startSession(context, member.id);
}
