import {
  calledOffStatuses,
  overlapSchema,
  type Instant,
  type Overlap,
  type Reservation,
  type ReservationMove,
} from '@mohur/contract';
import { i18n } from '../../i18n';
import { confirm } from '../../stores/confirmation';
import { haptics } from '../announcements';
import { isRefusedWith, refusalOf } from '../api/failures';
import { dotted } from '../format';
import { describePeriod, describeStatus, guestOf } from './wording';

function agreesToOverlap({ label, clashes }: Overlap) {
  const lines = clashes.map((clash) => {
    const party = dotted(guestOf(clash), i18n.t('reservations.guests', { count: clash.partySize }));
    return `${party}\n${dotted(describePeriod(clash), describeStatus(clash))}`;
  });
  haptics.attention();
  return confirm({
    title: i18n.t('reservations.overlapTitle', { label }),
    message: lines.join('\n\n'),
    action: i18n.t('reservations.overlapAction'),
    dismissal: i18n.t('reservations.goBack'),
    destructive: true,
  });
}

/** Sends a change. If it clashes, shows the clash and sends it again only when the person agrees. */
export async function askingAboutOverlap(send: (allowOverlap: boolean) => Promise<Reservation>) {
  try {
    return await send(false);
  } catch (error) {
    if (!isRefusedWith(error, 'reservation_overlap')) throw error;
    if (!(await agreesToOverlap(overlapSchema.parse(refusalOf(error)?.details)))) throw error;
    return send(true);
  }
}

const halfADay = 12 * 60 * 60 * 1000;
const isFarAhead = (instant: Instant) => Date.parse(instant) - Date.now() > halfADay;

/** No move can be undone, so calling off is asked about, and so is a move too early to be likely. */
function warningFor({ start, end }: Reservation, move: ReservationMove) {
  if (move === 'declined' || move === 'cancelled') return move;
  if (move === 'checked_in' && isFarAhead(start)) return 'earlyArrival';
  if (move === 'completed' && isFarAhead(end)) return 'earlyDeparture';
  return undefined;
}

export async function agreesToMove(reservation: Reservation, move: ReservationMove) {
  const warning = warningFor(reservation, move);
  if (!warning) return true;
  return confirm({
    title: i18n.t(`reservations.warnings.${warning}.title`),
    message: i18n.t('reservations.warnings.message', {
      name: guestOf(reservation),
      when: describePeriod(reservation),
    }),
    action: i18n.t(`reservations.warnings.${warning}.action`),
    dismissal: i18n.t('reservations.goBack'),
    destructive: calledOffStatuses.includes(move),
  });
}
