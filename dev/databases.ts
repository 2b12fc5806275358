import { sql } from 'kysely';
import { connectDatabase, type Database } from '../apps/api/src/database/connection';

export const devDatabaseUrl = process.env.DATABASE_URL ?? 'postgres://localhost/mohur_dev';

/** The address of another database on the server that `DATABASE_URL` names. */
export function databaseUrlFor(name: string): string {
  const url = new URL(devDatabaseUrl);
  url.pathname = name;
  return url.href;
}

async function asAdministrator(work: (database: Database) => Promise<unknown>) {
  const { database, pool } = connectDatabase(databaseUrlFor('postgres'));
  await work(database.withoutPlugins()).finally(() => pool.end());
}

export function createDatabaseIfMissing(name: string, template = 'template0') {
  return asAdministrator(async (database) => {
    const existing = await sql`select from pg_database where datname = ${name}`.execute(database);
    if (existing.rows.length > 0) return;
    await sql`create database ${sql.id(name)} template ${sql.id(template)} encoding 'UTF8'`.execute(database);
  });
}

export function dropDatabase(name: string) {
  return asAdministrator((database) =>
    sql`drop database if exists ${sql.id(name)} with (force)`.execute(database),
  );
}
