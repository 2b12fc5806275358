import type { Reservation, ReservationMove, ReservationStatus, ResourceType } from '@mohur/contract';
import { i18n } from '../../i18n';
import { dotted, formatDate, formatDateTime, formatTime } from '../format';
import { dateOf, nightsOf } from './schedule';

/** A table is seated and a room is checked out of. */
function termFor<Status extends ReservationStatus>(status: Status, type: ResourceType) {
  if (status === 'checked_in' && type === 'table') return 'seated';
  if (status === 'completed' && type === 'room') return 'checked_out';
  return status;
}

export const describeStatus = ({ status, resourceType }: Reservation) =>
  i18n.t(`reservations.statuses.${termFor(status, resourceType)}`);

export const describeMove = (move: ReservationMove, type: ResourceType) =>
  i18n.t(`reservations.moves.${termFor(move, type)}`);

export const guestOf = ({ guestName }: Reservation) => guestName || i18n.t('reservations.erasedGuest');

export function describeParty(reservation: Reservation): string {
  const { resourceType, resourceLabel, partySize } = reservation;
  const nights = nightsOf(reservation);
  return dotted(
    resourceLabel ?? i18n.t(`resources.types.${resourceType}`),
    i18n.t('reservations.guests', { count: partySize }),
    nights > 0 && i18n.t('reservations.nights', { count: nights }),
  );
}

export function describePeriod({ localStart, localEnd }: Reservation): string {
  if (dateOf(localStart) !== dateOf(localEnd))
    return `${formatDateTime(localStart)} – ${formatDateTime(localEnd)}`;
  return `${formatDate(localStart)}, ${formatTime(localStart)}–${formatTime(localEnd)}`;
}

export const describeOutcome = (reservation: Reservation) =>
  i18n.t('reservations.moved', { name: guestOf(reservation), status: describeStatus(reservation) });
