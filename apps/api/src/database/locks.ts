import { sql } from 'kysely';
import type { Database } from './connection';
import { prepare, type Given } from './prepared';

const waitForTurn = prepare((database, { subject }: Given<{ subject: string }>) =>
  database.selectNoFrom(sql`pg_advisory_xact_lock(hashtextextended(${subject}, 0))`.as('turn')),
);

/** Makes transactions about the same subject run one after another, where there is no row to lock yet. */
export async function takeTurn(transaction: Database, ...subject: string[]) {
  await waitForTurn.one(transaction, { subject: JSON.stringify(subject) });
}

type LockableTable = 'campaigns' | 'customerGroups' | 'customers' | 'forms' | 'orders' | 'programs';

/**
 * One of a business's rows, for the caller to lock as strongly as it needs. Read the record in a query
 * of its own afterwards: a query that waited for the lock still sees the related rows as they were before.
 */
export function rowToLock(
  transaction: Database,
  { businessId }: { businessId: string },
  table: LockableTable,
  id: string,
) {
  return transaction.selectFrom(table).select('id').where('businessId', '=', businessId).where('id', '=', id);
}
