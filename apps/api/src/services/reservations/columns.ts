import { labelKeyOf, searchTextOf, type ReservationFields } from '@mohur/contract';
import type { Database } from '../../database/connection';
import type { Actor } from '../../support/access';
import { requirePhone } from '../../support/phones';
import type { Span } from '../../support/time';
import { selectResources } from '../resources/read';

export type Booking = Omit<ReservationFields, 'localStart' | 'localEnd'> & { branchId: string; span: Span };

/** A label that names one of the branch's resources takes that resource's spelling. */
async function labelColumns(database: Database, { branchId, resourceLabel }: Booking) {
  if (!resourceLabel) return { resourceLabel: null, labelKey: null };
  const labelKey = labelKeyOf(resourceLabel);
  const resource = await selectResources(database, branchId)
    .where('labelKey', '=', labelKey)
    .executeTakeFirst();
  return { resourceLabel: resource?.label ?? resourceLabel, labelKey };
}

export async function bookingColumns(database: Database, actor: Actor, booking: Booking) {
  const guestPhone = booking.guestPhone
    ? requirePhone(booking.guestPhone, actor.business.country, 'guestPhone')
    : null;
  return {
    ...(await labelColumns(database, booking)),
    customerId: booking.customerId ?? null,
    guestName: booking.guestName,
    guestPhone,
    searchText: searchTextOf(booking.guestName, guestPhone),
    resourceType: booking.resourceType,
    partySize: booking.partySize,
    startAt: booking.span.from,
    endAt: booking.span.until,
    note: booking.note || null,
  };
}
