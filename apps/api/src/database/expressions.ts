import { searchTerms, type Instant } from '@mohur/contract';
import { escapeRegExp } from 'es-toolkit';
import { sql, type Expression } from 'kysely';
import type { Operand } from './operands';

/** For `column = anyOf(ids)`. Unlike `in`, it takes an empty list and is one parameter at any length. */
export const anyOf = <Value>(values: Operand<readonly Value[]>) => sql<Value>`any(${values})`;

/** pg would send a bare array as a PostgreSQL array. */
export const toJson = <Value>(value: Value) => sql<Value>`${JSON.stringify(value)}`;

const containing = (spelling: string) => `%${spelling.replace(/[\\%_]/g, '\\$&')}%`;

/** One pattern for all the spellings: PostgreSQL would add up the matches of several, and expect too many. */
function containsAny(column: string, spellings: string[]) {
  const [first = '', ...others] = spellings;
  if (others.length === 0) return sql`${sql.ref(column)} like ${containing(first)}`;
  return sql`${sql.ref(column)} ~ ${spellings.map(escapeRegExp).join('|')}`;
}

/** Matches a column written with `searchTextOf`. Nothing typed matches every row. */
export function matchesTyped(column: string, typed = '') {
  const wordMatches = searchTerms(typed).map((spellings) => containsAny(column, spellings));
  return sql<boolean>`(${sql.join([sql`true`, ...wordMatches], sql` and `)})`;
}

/** An instant for use inside JSON built by PostgreSQL, which would otherwise write it with an offset. */
export const isoInstant = (timestamp: Expression<unknown>) =>
  sql<Instant>`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
