import {
  editableReservationStatuses,
  holdingStatuses,
  labelKeyOf,
  nextReservationStatuses,
  type Instant,
  type Reservation,
  type ReservationStatus,
  type ReservationStatusInput,
  type UpdateReservationInput,
} from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireBranch, type Actor } from '../../support/access';
import { notFound, Refusal } from '../../support/refusal';
import { requireInstantAt } from '../../support/time';
import { holdCustomer } from '../customers/hold';
import { requireCustomer } from '../customers/read';
import { openBook } from './book';
import { bookingColumns } from './columns';
import { refuseOverlap } from './overlap';
import { readReservation } from './read';
import { requireSpan } from './times';

/** Reads twice, because the reservation may change while this waits for its branch's book. */
async function lockReservation(transaction: Database, actor: Actor, reservationId: string, now: Instant) {
  const { branchId } = await readReservation(transaction, actor, reservationId, now);
  await openBook(transaction, branchId);
  return readReservation(transaction, actor, reservationId, now);
}

/** An unchanged wall time keeps its instant, which matters in the hour that the clocks repeat. */
function editedSpan(before: Reservation, changes: UpdateReservationInput, timezone: string) {
  const { localStart, localEnd } = { ...before, ...changes };
  return requireSpan(
    localStart === before.localStart ? before.start : requireInstantAt(localStart, timezone, 'localStart'),
    localEnd === before.localEnd ? before.end : requireInstantAt(localEnd, timezone, 'localEnd'),
  );
}

function isSameSlot(before: Reservation, after: Reservation) {
  const isSameLabel = labelKeyOf(before.resourceLabel ?? '') === labelKeyOf(after.resourceLabel ?? '');
  return isSameLabel && before.start === after.start && before.end === after.end;
}

export function updateReservation(
  context: Context,
  actor: Actor,
  reservationId: string,
  changes: UpdateReservationInput,
): Promise<Reservation> {
  return context.database.transaction().execute(async (transaction) => {
    const now = context.clock();
    const { customerId, allowOverlap } = changes;
    if (customerId) await holdCustomer(transaction, actor, customerId);
    const before = await lockReservation(transaction, actor, reservationId, now);
    if (!editableReservationStatuses.includes(before.status)) throw new Refusal('reservation_closed');
    if (customerId && customerId !== before.customerId) await requireCustomer(transaction, actor, customerId);

    const span = editedSpan(before, changes, requireBranch(actor, before.branchId).timezone);
    const columns = await bookingColumns(transaction, actor, { ...before, ...changes, span });
    await transaction.updateTable('reservations').set(columns).where('id', '=', reservationId).execute();

    const after = await readReservation(transaction, actor, reservationId, now);
    if (!allowOverlap && !isSameSlot(before, after)) await refuseOverlap(transaction, actor, after, now);
    return after;
  });
}

async function setStatus(transaction: Database, reservation: Reservation, status: ReservationStatus) {
  const isAllowed = nextReservationStatuses[reservation.status].some((next) => next === status);
  if (!isAllowed) throw new Refusal('reservation_move_refused');
  if (status === 'no_show' && !reservation.hasStarted) throw new Refusal('reservation_not_started');
  await transaction.updateTable('reservations').set({ status }).where('id', '=', reservation.id).execute();
  return { ...reservation, status };
}

export function moveReservation(
  context: Context,
  actor: Actor,
  reservationId: string,
  { status, allowOverlap }: ReservationStatusInput,
): Promise<Reservation> {
  return context.database.transaction().execute(async (transaction) => {
    const now = context.clock();
    const before = await lockReservation(transaction, actor, reservationId, now);
    const after = await setStatus(transaction, before, status);
    const alreadyHeld = holdingStatuses.includes(before.status);
    if (!allowOverlap && !alreadyHeld) await refuseOverlap(transaction, actor, after, now);
    return after;
  });
}

export function cancelFromPlatform(
  context: Context,
  actor: Actor,
  reservationId: string,
  customerId: string,
): Promise<Reservation> {
  return context.database.transaction().execute(async (transaction) => {
    const reservation = await lockReservation(transaction, actor, reservationId, context.clock());
    if (reservation.customerId !== customerId) throw notFound();
    return setStatus(transaction, reservation, 'cancelled');
  });
}
