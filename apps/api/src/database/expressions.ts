import { searchTerms, type Instant } from '@mohur/contract';
import { sql, type Expression } from 'kysely';
import type { Operand } from './operands';

/** For `column = anyOf(ids)`. Unlike `in`, it takes an empty list and is one parameter at any length. */
export const anyOf = <Value>(values: Operand<readonly Value[]>) => sql<Value>`any(${values})`;

/** pg would send a bare array as a PostgreSQL array. */
export const toJson = <Value>(value: Value) => sql<Value>`${JSON.stringify(value)}`;

const containing = (spelling: string) => `%${spelling.replace(/[\\%_]/g, '\\$&')}%`;

/** Matches a column written with `searchTextOf`. Nothing typed matches every row. */
export function matchesTyped(column: string, typed = '') {
  const wordMatches = searchTerms(typed).map((spellings) => {
    const alternatives = spellings.map((spelling) => sql`${sql.ref(column)} like ${containing(spelling)}`);
    return sql`(${sql.join(alternatives, sql` or `)})`;
  });
  return sql<boolean>`(${sql.join([sql`true`, ...wordMatches], sql` and `)})`;
}

/** An instant for use inside JSON built by PostgreSQL, which would otherwise write it with an offset. */
export const isoInstant = (timestamp: Expression<unknown>) =>
  sql<Instant>`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
