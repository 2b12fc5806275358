import type {
  CreateReservationInput,
  PlatformReservationInput,
  Reservation,
  WalkInInput,
} from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireActiveBranch, requireBranch, type Actor } from '../../support/access';
import { transactOnce } from '../../support/idempotency';
import { fieldRefusal } from '../../support/refusal';
import { requireInstantAt } from '../../support/time';
import { requireHeldCustomer } from '../customers/hold';
import { openBook } from './book';
import { bookingColumns, type Booking } from './columns';
import { refuseOverlap } from './overlap';
import { readReservation } from './read';
import { requireSpan, usualSpan } from './times';

type NewBooking = Booking & Pick<Reservation, 'status' | 'source'> & { allowOverlap?: boolean };

function askedSpan(actor: Actor, input: Pick<Reservation, 'branchId' | 'localStart' | 'localEnd'>) {
  const { timezone } = requireBranch(actor, input.branchId);
  return requireSpan(
    requireInstantAt(input.localStart, timezone, 'localStart'),
    requireInstantAt(input.localEnd, timezone, 'localEnd'),
  );
}

async function addBooking({ clock }: Context, transaction: Database, actor: Actor, booking: NewBooking) {
  const { branchId, status, source } = booking;
  requireActiveBranch(actor, branchId);
  await openBook(transaction, branchId);
  const now = clock();
  const columns = await bookingColumns(transaction, actor, booking);
  const { id } = await transaction
    .insertInto('reservations')
    .values({ ...columns, businessId: actor.businessId, branchId, status, source, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();

  const reservation = await readReservation(transaction, actor, id, now);
  if (!booking.allowOverlap) await refuseOverlap(transaction, actor, reservation, now);
  return reservation;
}

export function createReservation(
  context: Context,
  actor: Actor,
  input: CreateReservationInput,
  key?: string,
) {
  const span = askedSpan(actor, input);
  return transactOnce(context, actor, { key, request: ['reservation', input] }, async (transaction) => {
    if (input.customerId) await requireHeldCustomer(transaction, actor, input.customerId);
    const status = input.status ?? 'requested';
    return addBooking(context, transaction, actor, { ...input, span, status, source: 'onsite' });
  });
}

export function seatWalkIn(context: Context, actor: Actor, input: WalkInInput, key?: string) {
  const span = usualSpan(input, requireBranch(actor, input.branchId).timezone, context.clock());
  return transactOnce(context, actor, { key, request: ['walk-in', input] }, async (transaction) => {
    if (input.customerId) await requireHeldCustomer(transaction, actor, input.customerId);
    return addBooking(context, transaction, actor, {
      ...input,
      span,
      status: 'checked_in',
      source: 'onsite',
    });
  });
}

export function requestFromPlatform(
  context: Context,
  actor: Actor,
  input: PlatformReservationInput,
  key?: string,
) {
  const span = askedSpan(actor, input);
  return transactOnce(context, actor, { key, request: ['reservation', input] }, async (transaction) => {
    if (span.until <= context.clock()) throw fieldRefusal('localStart', 'reservation_in_past');
    const customer = await requireHeldCustomer(transaction, actor, input.customerId);
    return addBooking(context, transaction, actor, {
      ...input,
      guestName: input.guestName ?? customer.displayName,
      guestPhone: input.guestPhone || customer.phone,
      span,
      status: 'requested',
      source: 'online',
    });
  });
}
