import {
  localDate,
  reservationFields,
  usualEnd,
  type CreateReservationInput,
  type Reservation,
  type ReservationDay,
} from '@mohur/contract';
import { formatPhone } from '../format';
import { usualStart, usualType } from './schedule';

const linkSchema = reservationFields
  .pick({ resourceType: true, resourceLabel: true, localStart: true, localEnd: true })
  .extend({ date: localDate })
  .partial();

/** A link may name a date, or a whole slot from the timeline. What it leaves out takes the branch's usual. */
export function blankReservation(
  branchId: string,
  today: ReservationDay,
  linkParams: unknown,
): CreateReservationInput {
  const link = linkSchema.safeParse(linkParams).data ?? {};
  const resourceType = link.resourceType ?? usualType(today);
  const localStart = link.localStart ?? usualStart(resourceType, link.date ?? today.date, today.localNow);
  return {
    branchId,
    guestName: '',
    guestPhone: '',
    customerId: null,
    resourceType,
    resourceLabel: link.resourceLabel ?? '',
    partySize: resourceType === 'service' ? 1 : 2,
    localStart,
    localEnd: link.localEnd ?? usualEnd(resourceType, localStart),
    note: '',
    status: 'confirmed',
  };
}

export function editableValues({ status, guestPhone, ...fields }: Reservation): CreateReservationInput {
  return { ...fields, guestPhone: guestPhone && formatPhone(guestPhone) };
}
