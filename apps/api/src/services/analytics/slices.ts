import type { Instant, LocalDate } from '@mohur/contract';
import { sql } from 'kysely';
import type { Span } from '../../support/time';
import type { Period, Scope } from './scope';

/** A stretch of time at one branch, which is one range of that branch's index. */
export interface Slice extends Span {
  branchId: string;
  date?: LocalDate;
  offsetSeconds?: number;
}

/** The slices as a table for a `from` clause. */
export function sliceTable(slices: Slice[]) {
  const column = (name: keyof Slice) => slices.map((row) => row[name] ?? null);
  return sql`unnest(
    ${column('branchId')}::uuid[], ${column('from')}::timestamptz[], ${column('until')}::timestamptz[],
    ${column('date')}::date[], ${column('offsetSeconds')}::integer[]
  ) slice (branch_id, starts, ends, date, offset_seconds)`;
}

/** The columns of `sliceTable`, to hand to a count. */
export const slice = {
  branchId: sql.ref<string>('slice.branchId'),
  from: sql.ref<Instant>('slice.starts'),
  until: sql.ref<Instant>('slice.ends'),
};

export const periodSlices = (scope: Scope, period: Period = 'current'): Slice[] =>
  scope.branches.map((branch) => ({ branchId: branch.id, ...branch[period] }));

export const daySlices = (scope: Scope): Slice[] =>
  scope.branches.flatMap((branch) => branch.days.map((day) => ({ branchId: branch.id, ...day })));
