import { mapValues } from 'es-toolkit';
import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './connection';

/** What a statement is written with, in place of the values that each run supplies. */
export type Given<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

const toPlaceholders = <Values extends object>(values: Values) =>
  mapValues(values, (_, name) => sql.val<unknown>(new Placeholder(name))) as Given<Values>;

/** By each prepared statement's text. */
export const statementNames = new Map<string, string>();

function compileAndName<Row>(query: Compilable<Row>) {
  const compiled = query.compile();
  if (!statementNames.has(compiled.sql)) statementNames.set(compiled.sql, `statement_${statementNames.size}`);
  return compiled;
}

/**
 * A statement that the process writes once, and each connection plans once. It suits a frequent query
 * whose text and best plan are the same for all values, such as a read by key, and never a search or a
 * report. Name the columns: a prepared `*` fails once a migration adds one.
 */
export function prepare<Values extends object, Row>(
  write: (database: Database, given: Given<Values>) => Compilable<Row>,
) {
  let statement: CompiledQuery<Row> | undefined;

  async function all(database: Database, values: Required<Values>): Promise<Row[]> {
    statement ??= compileAndName(write(database, toPlaceholders<Values>(values)));
    const parameters = statement.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    return (await database.executeQuery<Row>({ ...statement, parameters })).rows;
  }

  async function one(
    database: Database,
    values: Required<Values>,
    refuse = () => new Error('Expected a row'),
  ) {
    const [row] = await all(database, values);
    if (!row) throw refuse();
    return row;
  }

  async function any(database: Database, values: Required<Values>) {
    return (await all(database, values)).length > 0;
  }

  return { all, one, any };
}
