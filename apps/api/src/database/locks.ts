import { sql } from 'kysely';
import type { Database } from './connection';

/** Makes transactions about the same subject run one after another, where there is no row to lock yet. */
export async function takeTurn(transaction: Database, ...subject: string[]) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${JSON.stringify(subject)}, 0))`.execute(
    transaction,
  );
}
