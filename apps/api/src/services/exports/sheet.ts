import { currencyDecimals, type ExportQuery } from '@mohur/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Member } from '../../support/access';
import { readPage, type Ordering } from '../../support/paging';
import type { ExportWording } from './wording';

export type Cell = string | number | null;

/** An export's rows, a page at a time, starting with its headings. */
export type Sheet = AsyncGenerator<Cell[][]>;

export interface ExportScope extends ExportQuery {
  context: Context;
  member: Member;
  /** The branch that was asked for, or else all of the member's. */
  branchIds: string[];
  words: ExportWording;
}

const pageSize = 100;

/** Each page is a query of its own, so no connection is held while a slow phone catches up. */
export async function* eachPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  order: Ordering,
) {
  let cursor: string | undefined;
  do {
    const page = await readPage(query, { cursor, limit: pageSize }, order);
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** For a query that joins `branches`. Spreadsheets read this form as a date and time. */
export const atBranchTime = (column: string) =>
  sql<string>`to_char(${sql.ref(column)} at time zone branches.timezone, 'YYYY-MM-DD HH24:MI')`;

export function inMajorUnits(amount: number, currency: string) {
  const decimals = currencyDecimals(currency);
  return (amount / 10 ** decimals).toFixed(decimals);
}
