import type { Figures, LocalDate } from '@mohur/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Operand, SpanOperand } from '../../database/operands';
import { countOrders } from '../orders/counts';
import { countArrivals, countNoShows, countReservations } from '../reservations/counts';
import { countCompletedCards, countExpiries, countRedemptions } from '../rewards/counts';
import { countStamps } from '../stamps/counts';
import type { Scope } from './scope';
import { daySlices, periodSlices, slice, sliceTable } from './slices';

/** Done orders, by when they were placed. */
const sumRevenue = (branchId: Operand<string>, { from, until }: SpanOperand) => sql<number>`(
  select coalesce(sum(total), 0) from orders
  where branch_id = ${branchId} and created_at >= ${from} and created_at < ${until} and status = 'done'
)`;

const isAnsweredIn = (branchId: Operand<string>, { from, until }: SpanOperand) =>
  sql<boolean>`(branch_id = ${branchId} and created_at >= ${from} and created_at < ${until})`;

const countRatings = (branchId: Operand<string>, span: SpanOperand) =>
  sql<number>`(select count(mean_rating) from responses where ${isAnsweredIn(branchId, span)})`;

const sumRatings = (branchId: Operand<string>, span: SpanOperand) =>
  sql<number>`(select coalesce(sum(mean_rating), 0) from responses where ${isAnsweredIn(branchId, span)})`;

/** A count that writes its arguments straight into SQL, and so takes columns as readily as values. */
interface Measure {
  count(branchId: Operand<string>, span: SpanOperand): RawBuilder<number>;
}

const ofSlice = (measure: Measure) => measure.count(slice.branchId, slice);

/** Each can be added up over days and branches, which a rate or an average can't. */
export const measures = {
  stamps: ofSlice({ count: countStamps }),
  completedCards: ofSlice({ count: countCompletedCards }),
  redemptions: ofSlice({ count: countRedemptions }),
  expiredRewards: ofSlice({ count: countExpiries }),
  orders: ofSlice({ count: countOrders }),
  revenue: ofSlice({ count: sumRevenue }),
  reservations: ofSlice({ count: countReservations }),
  arrivals: ofSlice({ count: countArrivals }),
  noShows: ofSlice({ count: countNoShows }),
  ratings: ofSlice({ count: countRatings }),
  ratingSum: ofSlice({ count: sumRatings }),
};
type SliceMeasure = keyof typeof measures;
type MeasureName = SliceMeasure | 'newCustomers';

/** Some measures of one branch on one day. The period before is one tally, without a date. */
export interface Tally extends Partial<Record<MeasureName, number>> {
  branchId: string | null;
  date: LocalDate | null;
}

export const tally = (scope: Scope, names: SliceMeasure[]) => sql<Tally>`
  select slice.branch_id, slice.date, ${sql.join(names.map((name) => measures[name].as(name)))}
  from ${sliceTable([...periodSlices(scope, 'previous'), ...daySlices(scope)])}
`;

export const sumOf = (tallies: Tally[], name: MeasureName) =>
  tallies.reduce((total, row) => total + (row[name] ?? 0), 0);

const ratio = (part: number, whole: number) => (whole === 0 ? null : part / whole);

export function figuresOf(tallies: Tally[]): Figures {
  const sum = (name: MeasureName) => sumOf(tallies, name);
  return {
    newCustomers: sum('newCustomers'),
    stamps: sum('stamps'),
    completedCards: sum('completedCards'),
    redemptions: sum('redemptions'),
    expiredRewards: sum('expiredRewards'),
    orders: sum('orders'),
    reservations: sum('reservations'),
    revenue: sum('revenue'),
    noShowRate: ratio(sum('noShows'), sum('noShows') + sum('arrivals')),
    averageRating: ratio(sum('ratingSum'), sum('ratings')),
  };
}
