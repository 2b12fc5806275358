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

function toRows({ fields, rows }: pg.QueryArrayResult) {
  const names = fields.map((field) => toCamelCase(field.name));
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  return rows.map((cells) => {
    const row = { ...blank };
    names.forEach((name, position) => (row[name] = cells[position]));
    return row;
  });
}

async function runStatement(client: pg.PoolClient, text: string, values: unknown[]) {
  const result = await client.query({ name: statementNames.get(text), text, values, rowMode: 'array' });
  return { command: result.command, rowCount: result.rowCount, rows: toRows(result) };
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
