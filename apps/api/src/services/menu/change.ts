import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { takeTurn } from '../../database/locks';
import type { Actor } from '../../support/access';

/** Changes to one menu take turns, so a product can't slip into a category that is being deleted. */
export const takeMenuTurn = (transaction: Database, actor: Actor) =>
  takeTurn(transaction, 'menu', actor.businessId);

export function changeMenu<Result>(
  context: Context,
  actor: Actor,
  work: (transaction: Database) => Promise<Result>,
) {
  return context.database.transaction().execute(async (transaction) => {
    await takeMenuTurn(transaction, actor);
    return work(transaction);
  });
}
