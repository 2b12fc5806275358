import type {
  Instant,
  Page,
  PageQuery,
  Reservation,
  ReservationDay,
  ReservationDayQuery,
  ReservationRequestsQuery,
  ReservationsQuery,
} from '@mohur/contract';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { anyOf, matchesTyped } from '../../database/expressions';
import { branchesInView, requireBranch, type Actor } from '../../support/access';
import { mapPage, newestFirst, oldestFirst, readPage } from '../../support/paging';
import { notFound } from '../../support/refusal';
import { localDateAt, localDaySpan, wallTimeAt, type Span } from '../../support/time';
import { requireCustomer } from '../customers/read';
import { selectResources } from '../resources/read';
import { isWaiting } from './counts';

const earliestFirst = oldestFirst('reservations.startAt');
const latestFirst = newestFirst('reservations.startAt');

const earlierNoShows = sql<number>`(
  select count(*) from reservations missed
  where missed.business_id = reservations.business_id
    and missed.status = 'no_show' and missed.start_at < reservations.start_at
    and (missed.customer_id = reservations.customer_id or missed.guest_phone = reservations.guest_phone)
)`.as('earlierNoShows');

export const overlaps = ({ from, until }: Span) => sql<boolean>`(start_at < ${until} and end_at > ${from})`;

export function selectReservations(database: Database, actor: Actor) {
  return database
    .selectFrom('reservations')
    .selectAll()
    .select(earlierNoShows)
    .where('businessId', '=', actor.businessId);
}

type ReservationRow = InferResult<ReturnType<typeof selectReservations>>[number];

export function presentReservation(actor: Actor, row: ReservationRow, now: Instant): Reservation {
  const { businessId, searchText, labelKey, startAt, endAt, ...shown } = row;
  const { timezone } = requireBranch(actor, row.branchId);
  return {
    start: startAt,
    end: endAt,
    localStart: wallTimeAt(startAt, timezone),
    localEnd: wallTimeAt(endAt, timezone),
    hasStarted: startAt <= now,
    ...shown,
  };
}

function presentPage(actor: Actor, page: Page<ReservationRow>, now: Instant): Page<Reservation> {
  return mapPage(page, (row) => presentReservation(actor, row, now));
}

export async function readReservation(
  database: Database,
  actor: Actor,
  reservationId: string,
  now: Instant,
): Promise<Reservation> {
  const row = await selectReservations(database, actor)
    .where('id', '=', reservationId)
    .executeTakeFirstOrThrow(notFound);
  return presentReservation(actor, row, now);
}

function isOnDate(actor: Actor, branchIds: string[], date: string) {
  const atEachBranch = branchIds.map((branchId) => {
    const day = localDaySpan(date, requireBranch(actor, branchId).timezone);
    return sql`(branch_id = ${branchId} and ${overlaps(day)})`;
  });
  return sql<boolean>`(${sql.join([sql`false`, ...atEachBranch], sql` or `)})`;
}

/** One day reads from morning to night. Any other list starts with the latest. */
export async function listReservations(context: Context, actor: Actor, query: ReservationsQuery) {
  const branchIds = branchesInView(actor, query.branchId);
  let rows = selectReservations(context.database, actor)
    .where('branchId', '=', query.branchId ?? anyOf(branchIds))
    .where(matchesTyped('searchText', query.search));
  if (query.date) rows = rows.where(isOnDate(actor, branchIds, query.date));
  if (query.status) rows = rows.where('status', '=', query.status);
  return presentPage(
    actor,
    await readPage(rows, query, query.date ? earliestFirst : latestFirst),
    context.clock(),
  );
}

export async function listRequests(context: Context, actor: Actor, query: ReservationRequestsQuery) {
  const now = context.clock();
  const rows = selectReservations(context.database, actor)
    .where('branchId', '=', requireBranch(actor, query.branchId).id)
    .where(isWaiting(now));
  return presentPage(actor, await readPage(rows, query, earliestFirst), now);
}

export async function listCustomerReservations(
  context: Context,
  actor: Actor,
  customerId: string,
  query: PageQuery,
) {
  await requireCustomer(context.database, actor, customerId);
  const rows = selectReservations(context.database, actor).where('customerId', '=', customerId);
  return presentPage(actor, await readPage(rows, query, latestFirst), context.clock());
}

/** The whole day at once: a timeline drawn from one page would show taken slots as free. */
export async function readDay(
  { database, clock }: Context,
  actor: Actor,
  query: ReservationDayQuery,
): Promise<ReservationDay> {
  const { id: branchId, timezone } = requireBranch(actor, query.branchId);
  const now = clock();
  const date = query.date ?? localDateAt(now, timezone);
  const [rows, resources] = await Promise.all([
    selectReservations(database, actor)
      .where('branchId', '=', branchId)
      .where(overlaps(localDaySpan(date, timezone)))
      .orderBy('startAt')
      .orderBy('id')
      .execute(),
    selectResources(database, branchId).orderBy('sortKey').execute(),
  ]);
  const reservations = rows.map((row) => presentReservation(actor, row, now));
  return { date, localNow: wallTimeAt(now, timezone), reservations, resources };
}
