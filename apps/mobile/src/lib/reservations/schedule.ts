import {
  addWallMinutes,
  calledOffStatuses,
  editableReservationStatuses,
  resourceTypes,
  wallMinutesBetween,
  type LocalDate,
  type Reservation,
  type ReservationDay,
  type ReservationMove,
  type ResourceType,
  type WallTime,
} from '@mohur/contract';

export const minutesInDay = 24 * 60;

export type Period = Pick<Reservation, 'resourceType' | 'localStart' | 'localEnd'>;

export const dateOf = (time: WallTime): LocalDate => time.slice(0, 10);
export const midnightOf = (time: LocalDate | WallTime): WallTime => `${dateOf(time)}T00:00`;
export const addDays = (time: WallTime, days: number) => addWallMinutes(time, days * minutesInDay);

export const daysBetween = (from: LocalDate | WallTime, until: LocalDate | WallTime) =>
  wallMinutesBetween(midnightOf(from), midnightOf(until)) / minutesInDay;

/** A dinner that runs past midnight isn't a stay, so only a room has nights. */
export const nightsOf = ({ resourceType, localStart, localEnd }: Period) =>
  resourceType === 'room' ? daysBetween(localStart, localEnd) : 0;

const stayPhases = ['arriving', 'staying', 'leaving'] as const;

export function stayPhaseOn(date: LocalDate, stay: Period): (typeof stayPhases)[number] | undefined {
  if (nightsOf(stay) === 0) return undefined;
  if (date === dateOf(stay.localStart)) return 'arriving';
  return date === dateOf(stay.localEnd) ? 'leaving' : 'staying';
}

/** The day's comings and goings by time, then the guests who stay on, then what is over. */
export function inWorkingOrder({ date, reservations }: ReservationDay): Reservation[] {
  function placeOf(reservation: Reservation) {
    const phase = stayPhaseOn(date, reservation);
    if (!editableReservationStatuses.includes(reservation.status)) return minutesInDay + 1;
    if (phase === 'staying') return minutesInDay;
    return wallMinutesBetween(
      midnightOf(date),
      phase === 'leaving' ? reservation.localEnd : reservation.localStart,
    );
  }
  return [...reservations].sort(
    (one, other) => placeOf(one) - placeOf(other) || wallMinutesBetween(other.localStart, one.localStart),
  );
}

/** `count` and `guests` are of those that start that day, as on Home. */
export function totalsOf({ date, reservations }: ReservationDay) {
  const standing = reservations.filter(({ status }) => !calledOffStatuses.includes(status));
  const starting = standing.filter(({ localStart }) => dateOf(localStart) === date);
  const expected = standing.filter(({ status }) => status !== 'no_show');
  const phases = stayPhases.map((phase) => ({
    phase,
    total: expected.filter((stay) => stayPhaseOn(date, stay) === phase).length,
  }));
  return {
    count: starting.length,
    guests: starting.reduce((sum, { partySize }) => sum + partySize, 0),
    phases: phases.filter(({ total }) => total > 0),
  };
}

/** The move worth a button in a list. An arrival or a departure gets one only once its day has come. */
export function dueMove(
  { status, localStart, localEnd, resourceType }: Reservation,
  today: LocalDate,
): ReservationMove | undefined {
  const isOver = dateOf(localEnd) < today;
  if (status === 'requested' && !isOver) return 'confirmed';
  if (status === 'confirmed' && !isOver && dateOf(localStart) <= today) return 'checked_in';
  if (status === 'checked_in' && (resourceType !== 'room' || dateOf(localEnd) <= today)) return 'completed';
  return undefined;
}

/** A hotel starts from Room and a salon from Service: whichever the branch has most of. */
export function usualType({ resources, reservations }: ReservationDay): ResourceType {
  const types = [
    ...resources.map(({ type }) => type),
    ...reservations.map(({ resourceType }) => resourceType),
  ];
  const count = (type: ResourceType) => types.filter((each) => each === type).length;
  return resourceTypes.reduce((most, type) => (count(type) > count(most) ? type : most));
}

export const usualStartTimes = { table: '19:00', room: '14:00', service: '11:00' };

export function usualStart(type: ResourceType, date: LocalDate, localNow: WallTime): WallTime {
  if (date !== dateOf(localNow)) return `${date}T${usualStartTimes[type]}`;
  const minutesToHalfHour = 30 - (Number(localNow.slice(14)) % 30);
  return addWallMinutes(localNow, minutesToHalfHour);
}

/** A moved reservation keeps its length. A stay keeps its nights and its check-out time. */
export function endAfterMove(period: Period, newStart: WallTime): WallTime {
  const { localStart, localEnd } = period;
  if (nightsOf(period) > 0) return addDays(localEnd, daysBetween(localStart, newStart));
  return addWallMinutes(newStart, wallMinutesBetween(localStart, localEnd));
}
