import { sql } from 'kysely';
import { connectDatabase, type Database } from '../apps/api/src/database/connection';

export const devDatabaseUrl = process.env.DATABASE_URL ?? 'postgres://localhost/mohur_dev';

/** The address of another database on the server that `DATABASE_URL` names. */
export function databaseUrlFor(name: string): string {
  const url = new URL(devDatabaseUrl);
  url.pathname = name;
  return url.href;
}

function asAdministrator<Result>(work: (database: Database) => Promise<Result>) {
  const { database, pool } = connectDatabase(databaseUrlFor('postgres'));
  return work(database).finally(() => pool.end());
}

export async function databaseExists(name: string) {
  const { rows } = await asAdministrator((database) =>
    sql`select from pg_database where datname = ${name}`.execute(database),
  );
  return rows.length > 0;
}

export async function createDatabaseIfMissing(name: string, template = 'template0') {
  if (await databaseExists(name)) return;
  await asAdministrator((database) =>
    sql`create database ${sql.id(name)} template ${sql.id(template)} encoding 'UTF8'`.execute(database),
  );
}

export async function dropDatabase(name: string) {
  await asAdministrator((database) =>
    sql`drop database if exists ${sql.id(name)} with (force)`.execute(database),
  );
}
