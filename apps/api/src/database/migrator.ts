import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import { connectDatabase } from './connection';
import { migrations } from './migrations';

const toMigration = (statements: string): Migration => ({
  up: async (database) => void (await sql.raw(statements).execute(database)),
});

function createMigrator(pool: Pool) {
  const steps = Object.entries(migrations).map(
    ([name, statements]) => [name, toMigration(statements)] as const,
  );
  return new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: async () => Object.fromEntries(steps) },
  });
}

export async function hasPendingMigrations(pool: Pool): Promise<boolean> {
  const known = await createMigrator(pool).getMigrations();
  return known.some((migration) => !migration.executedAt);
}

/** Brings the job queue and our own tables up to date, and returns the names of the steps applied. */
export async function migrateDatabase(connectionString: string): Promise<string[]> {
  const { pool } = connectDatabase(connectionString);
  const lockHolder = await pool.connect();
  try {
    // Held until the pool ends, so that processes migrating together take turns.
    await lockHolder.query("select pg_advisory_lock(hashtext('mohur migrations'))");
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    const { error, results = [] } = await createMigrator(pool).migrateToLatest();
    if (error) throw error;
    return results.map((result) => result.migrationName);
  } finally {
    lockHolder.release();
    await pool.end();
  }
}
