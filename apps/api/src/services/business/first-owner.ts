import { sql } from 'kysely';
import type { Context } from '../../context';
import { takeTurn } from '../../database/locks';
import { queueInvitation } from '../staff/invitations';

const hasNoActiveColleague = sql<boolean>`not exists (
  select from staff colleague where colleague.business_id = staff.business_id and colleague.status = 'active'
)`;

/** A business's first owner has nobody to ask when their invitation is lost or has expired. */
export function reinviteFirstOwner(context: Context, email: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await takeTurn(transaction, 'first owner', email);
    const owner = await transaction
      .selectFrom('staff')
      .select('id')
      .where('email', '=', email)
      .where('status', '=', 'invited')
      .where(hasNoActiveColleague)
      .orderBy('createdAt', 'desc')
      .executeTakeFirst();
    if (owner) await queueInvitation(transaction, owner.id);
  });
}
