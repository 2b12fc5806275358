import { userInfo } from 'node:os';
import { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { CamelCaseDialect } from './dialect';
import type { Tables } from './tables';

/** The pool or an open transaction. */
export type Database = Kysely<Tables>;

// Compiling our largest queries takes longer than running them.
const sessionSettings = `set jit = off; set timezone = 'UTC'; set datestyle = 'ISO'`;

/** With those settings, PostgreSQL writes `2027-03-10 19:00:05.12+00`, leaving out a fraction's last zeros. */
function toInstant(written: string) {
  const milliseconds = written.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${written.slice(0, 10)}T${written.slice(11, 19)}.${milliseconds}Z`;
}

const { builtins, setTypeParser } = pg.types;
setTypeParser(builtins.TIMESTAMPTZ, toInstant);
setTypeParser(builtins.DATE, (value) => value);
setTypeParser(builtins.INT8, Number);
setTypeParser(builtins.NUMERIC, Number);

// pg reads its default user from USER, which service managers and containers often leave unset.
pg.defaults.user ??= userInfo().username;

export function connectDatabase(connectionString: string, logger?: Logger) {
  const pool = new pg.Pool({
    connectionString,
    max: 20,
    connectionTimeoutMillis: 3000,
    onConnect: (client) => client.query(sessionSettings),
    // Frees the cards and keys locked by a process whose machine vanished without closing its connections.
    idle_in_transaction_session_timeout: 60_000,
  });

  // Without listeners, a dropped connection would end the process. Its query fails by itself.
  const noteDrop = (error: Error) => logger?.warn({ err: error }, 'database connection dropped');
  pool.on('error', noteDrop);
  pool.on('connect', (client) => client.on('error', noteDrop));

  const database: Database = new Kysely({ dialect: new CamelCaseDialect(pool) });
  return { database, pool };
}
