import { sql } from 'kysely';
import type { Database } from './connection';

/** Makes transactions about the same subject run one after another, where there is no row to lock yet. */
export async function takeTurn(transaction: Database, ...subject: string[]) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${JSON.stringify(subject)}, 0))`.execute(
    transaction,
  );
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
