import type { Figures, LocalDate } from '@mohur/contract';
import { sql } from 'kysely';
import { countOrders, sumRevenue } from '../orders/counts';
import { countArrivals, countNoShows, countReservations } from '../reservations/counts';
import { countRatings, sumRatings } from '../responses/counts';
import { countCompletedCards, countExpiries, countRedemptions } from '../rewards/counts';
import { countStamps } from '../stamps/counts';
import type { Scope } from './scope';
import { daySlices, periodSlices, slice, sliceTable } from './slices';

/** Each can be added up over days and branches, which a rate or an average can't. */
export const measures = {
  stamps: countStamps(slice.branchId, slice),
  completedCards: countCompletedCards(slice.branchId, slice),
  redemptions: countRedemptions(slice.branchId, slice),
  expiredRewards: countExpiries(slice.branchId, slice),
  orders: countOrders(slice.branchId, slice),
  revenue: sumRevenue(slice.branchId, slice),
  reservations: countReservations(slice.branchId, slice),
  arrivals: countArrivals(slice.branchId, slice),
  noShows: countNoShows(slice.branchId, slice),
  ratings: countRatings(slice.branchId, slice),
  ratingSum: sumRatings(slice.branchId, slice),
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
