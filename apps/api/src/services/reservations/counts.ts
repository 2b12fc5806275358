import { calledOffStatuses, type Instant, type Queue } from '@mohur/contract';
import { sql } from 'kysely';
import { isoInstant } from '../../database/expressions';
import type { Operand, SpanOperand } from '../../database/operands';

/** What every count of reservations means: it starts in the span and wasn't declined or cancelled. */
export const isBookedIn = (branchId: Operand<string>, { from, until }: SpanOperand) => sql<boolean>`(
  branch_id = ${branchId} and start_at >= ${from} and start_at < ${until} and status <> all(${calledOffStatuses})
)`;

export const countReservations = (branchId: Operand<string>, span: SpanOperand) =>
  sql<number>`(select count(*) from reservations where ${isBookedIn(branchId, span)})`;

/** Of the reservations counted. */
export const arrivals = sql<number>`count(*) filter (where status in ('checked_in', 'completed'))`;
export const noShows = sql<number>`count(*) filter (where status = 'no_show')`;

/** A request stops waiting once the time that it asked for is over. */
export const isWaiting = (now: Operand<Instant>) => sql<boolean>`(status = 'requested' and end_at > ${now})`;

// The count is part of the revision because a request lapses without any write.
export const reservationQueue = (branchId: Operand<string>, now: Operand<Instant>) => sql<Queue>`(
  select json_build_object(
    'count', count(*),
    'latestArrivalAt', ${isoInstant(sql`(max(created_at) filter (where source = 'online'))`)},
    'revision', concat((select revision from reservation_books where branch_id = ${branchId}), ':', count(*))
  )
  from reservations where branch_id = ${branchId} and ${isWaiting(now)}
)`;
