import { id, instantInput, text, type Page, type PageQuery } from '@mohur/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { z } from 'zod';
import { invalidField } from './refusal';

interface SortKey {
  column: string;
  /** What the column holds, so that a damaged cursor is refused before it reaches the database. */
  holds: z.ZodType<string>;
}

export interface Ordering {
  direction: 'asc' | 'desc';
  by: SortKey;
  tieBreaker: SortKey;
}

function ordering(direction: Ordering['direction'], column: string, holds: SortKey['holds']): Ordering {
  const [table] = column.split('.');
  return { direction, by: { column, holds }, tieBreaker: { column: `${table}.id`, holds: id } };
}

type TableColumn = `${string}.${string}`;
export const newestFirst = (column: TableColumn) => ordering('desc', column, instantInput);
export const oldestFirst = (column: TableColumn) => ordering('asc', column, instantInput);
export const alphabetically = (column: TableColumn) => ordering('asc', column, text(500));

export const encodeCursor = (tie: string, value: string) =>
  Buffer.from(`${tie} ${value}`).toString('base64url');

function afterCursor(cursor: string, { direction, by, tieBreaker }: Ordering) {
  const [, rawTie, rawValue] = /^(\S+) (.*)$/s.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  const tie = tieBreaker.holds.safeParse(rawTie);
  const value = by.holds.safeParse(rawValue);
  if (!tie.success || !value.success) throw invalidField('cursor');

  const beyond = direction === 'asc' ? sql`>` : sql`<`;
  return sql<boolean>`(${sql.ref(by.column)}, ${sql.ref(tieBreaker.column)}) ${beyond} (${value.data}, ${tie.data})`;
}

/** Keyset paging: the last page costs what the first does. */
export async function readPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
  order: Ordering,
): Promise<Page<Row>> {
  const value = sql.ref<string>(order.by.column);
  const tie = sql.ref<string>(order.tieBreaker.column);
  const rows = (await (cursor ? query.where(afterCursor(cursor, order)) : query)
    .select([value.as('cursorValue'), tie.as('cursorTie')])
    .orderBy(value, order.direction)
    .orderBy(tie, order.direction)
    .limit(limit + 1)
    .execute()) as (Row & { cursorValue: string; cursorTie: string })[];

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? encodeCursor(last.cursorTie, last.cursorValue) : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { ...page, items: page.items.map(present) };
}
