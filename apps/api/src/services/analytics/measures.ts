import type { Figures, LocalDate } from '@mohur/contract';
import { sql, type Expression } from 'kysely';
import { isOrderedIn, revenue } from '../orders/counts';
import { arrivals, isBookedIn, noShows } from '../reservations/counts';
import { isAnsweredIn } from '../responses/counts';
import { countCompletedCards, countExpiries, countRedemptions } from '../rewards/counts';
import { countStampsByHours } from '../stamps/hours';
import type { Period } from './scope';
import { slice, sliceTable, type Slice } from './slices';

/** Each can be added up over days and branches, which a rate or an average can't. */
type MeasureName =
  Exclude<keyof Figures, 'noShowRate' | 'averageRating'> | 'arrivals' | 'noShows' | 'ratings' | 'ratingSum';

/** Some measures, added up for one day at all the branches, or for one branch over a period. */
export interface Tally extends Partial<Record<MeasureName, number>> {
  covers: 'day' | Period;
  branchId: string | null;
  date: LocalDate | null;
}

/** `counts` has a row for each branch and day. Its rows for the period before have no date. */
export const tallyUp = (names: MeasureName[], counts: Expression<unknown>) => sql<Tally>`
  select case when date is null then period else 'day' end as covers, branch_id, date,
    ${sql.join(names.map((name) => sql`sum(${sql.id(name)})`.as(name)))}
  from (select *, case when date is null then 'previous' else 'current' end as period from (${counts}) counts) dated
  group by grouping sets ((period, branch_id), (period, date))
  having grouping(branch_id) = 0 or date is not null
`;

const tallyOf = (names: MeasureName[], countsOfSlice: Expression<unknown>) => (slices: Slice[]) =>
  tallyUp(
    names,
    sql`select branch_id, date, counted.* from ${sliceTable(slices)}, lateral (${countsOfSlice}) counted`,
  );

export const tallyStamps = tallyOf(
  ['stamps'],
  sql`select ${countStampsByHours(slice.branchId, slice)} as stamps`,
);

export const tallyRewards = tallyOf(
  ['completedCards', 'redemptions', 'expiredRewards'],
  sql`select ${countCompletedCards(slice.branchId, slice)} as completed_cards,
    ${countRedemptions(slice.branchId, slice)} as redemptions,
    ${countExpiries(slice.branchId, slice)} as expired_rewards`,
);

export const tallyOrders = tallyOf(
  ['orders', 'revenue'],
  sql`select count(*) as orders, ${revenue} as revenue from orders where ${isOrderedIn(slice.branchId, slice)}`,
);

export const tallyReservations = tallyOf(
  ['reservations', 'arrivals', 'noShows'],
  sql`select count(*) as reservations, ${arrivals} as arrivals, ${noShows} as no_shows
    from reservations where ${isBookedIn(slice.branchId, slice)}`,
);

export const tallyRatings = tallyOf(
  ['ratings', 'ratingSum'],
  sql`select count(mean_rating) as ratings, coalesce(sum(mean_rating), 0) as rating_sum
    from responses where ${isAnsweredIn(slice.branchId, slice)}`,
);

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
