import { memoize } from 'es-toolkit';
import { PostgresDialect, PostgresQueryCompiler, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { statementNames } from './prepared';

const toSnakeCase = memoize((name: string) =>
  name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`),
);
const toCamelCase = memoize((name: string) =>
  name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
);

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string) {
    return super.sanitizeIdentifier(toSnakeCase(name));
  }
}

function toRow(names: string[], cells: unknown[]) {
  return Object.fromEntries(names.map((name, position) => [name, cells[position]]));
}

async function runStatement(client: pg.PoolClient, text: string, values: unknown[]) {
  const result = await client.query({ name: statementNames.get(text), text, values, rowMode: 'array' });
  const names = result.fields.map((field) => toCamelCase(field.name));
  const rows = result.rows.map((cells) => toRow(names, cells));
  return { command: result.command, rowCount: result.rowCount, rows };
}

const adapt = (pool: pg.Pool): PostgresPool => ({
  end: () => pool.end(),
  async connect() {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): unknown => runStatement(client, text, values);
    return { query: query as PostgresPoolClient['query'], release: client.release };
  },
});

/**
 * Names are camelCase here and snake_case in PostgreSQL. Kysely's plugin for that copies every query's
 * tree and every row, and its own driver can't name a statement, which is what has pg prepare it.
 */
export class CamelCaseDialect extends PostgresDialect {
  constructor(pool: pg.Pool) {
    super({ pool: adapt(pool) });
  }

  override createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}
