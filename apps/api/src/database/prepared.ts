import { hash } from 'node:crypto';
import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const mark = '/* prepared */';

/**
 * `query.modifyEnd(prepared)` has each connection plan the query once. It suits a frequent query whose
 * text and best plan are the same for every value, such as a read by key, and never a search or a report.
 * Name the columns: a prepared `*` fails once a migration adds one.
 */
export const prepared = sql.raw(mark);

const nameOf = (text: string) => (text.endsWith(mark) ? hash('sha1', text) : undefined);

/** pg prepares a statement that has a name, and Kysely has no way to give one. */
export const namingPrepared = (pool: pg.Pool): PostgresPool => ({
  end: () => pool.end(),
  async connect() {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): unknown =>
      client.query({ name: nameOf(text), text, values });
    return { query: query as PostgresPoolClient['query'], release: client.release };
  },
});
