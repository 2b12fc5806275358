import { searchTerms, type Instant } from '@mohur/contract';
import { escapeRegExp } from 'es-toolkit';
import { sql, type Expression } from 'kysely';
import type { Operand } from './operands';

/** For `column = anyOf(ids)`. Unlike `in`, it takes an empty list and is one parameter at any length. */
export const anyOf = <Value>(values: Operand<readonly Value[]>) => sql<Value>`any(${values})`;

/** pg would send a bare array as a PostgreSQL array. */
export const toJson = <Value>(value: Value) => sql<Value>`${JSON.stringify(value)}`;

const containing = (spelling: string) => `%${spelling.replace(/[\\%_]/g, '\\$&')}%`;

function likeAny(column: string, spellings: string[]) {
  const alternatives = spellings.map((spelling) => sql`${sql.ref(column)} like ${containing(spelling)}`);
  return sql`(${sql.join(alternatives, sql` or `)})`;
}

/**
 * Slower to test than `like`, but PostgreSQL adds up the matches of each `like`. Over several words that
 * error multiplies, until it walks every row in search of a rare name.
 */
const asOnePattern = (column: string, spellings: string[]) =>
  sql`${sql.ref(column)} ~ ${spellings.map(escapeRegExp).join('|')}`;

/** Matches a column written with `searchTextOf`. Nothing typed matches every row. */
export function matchesTyped(column: string, typed = '') {
  const words = searchTerms(typed);
  const wordMatches = words.map((spellings) =>
    words.length > 1 && spellings.length > 1 ? asOnePattern(column, spellings) : likeAny(column, spellings),
  );
  return sql<boolean>`(${sql.join([sql`true`, ...wordMatches], sql` and `)})`;
}

/** An instant for use inside JSON built by PostgreSQL, which would otherwise write it with an offset. */
export const isoInstant = (timestamp: Expression<unknown>) =>
  sql<Instant>`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
