import {
  addWallMinutes,
  labelKeyOf,
  usualEnd,
  wallMinutesBetween,
  type LocalDate,
  type Reservation,
  type ReservationDay,
  type ReservationStatus,
  type ResourceType,
  type WallTime,
} from '@mohur/contract';
import { midnightOf, minutesInDay, usualStartTimes } from './schedule';

/** In minutes after the day's midnight. */
export interface Stretch {
  from: number;
  until: number;
}

export interface Block extends Stretch {
  reservation: Reservation;
  /** Reservations that overlap are drawn one under another. */
  lane: number;
}

/** A free stretch, with the times that a tap on it books. */
export type Slot = Stretch & Pick<Reservation, 'localStart' | 'localEnd'>;

interface Subject {
  key: string;
  type: ResourceType;
  label: string | null;
  capacity?: number;
}

export type Track = Subject & { blocks: Block[]; slots: Slot[] };

const drawnStatuses: ReservationStatus[] = ['requested', 'confirmed', 'checked_in', 'completed'];
const shortestGap = { table: 30, service: 30, room: 4 * 60 };
const shortestPiece = 45;
const noon = 12 * 60;
const lookBack = { least: 20, most: 90 };
export const hourMarks = Array.from({ length: 24 }, (_, hour) => hour * 60);

/** A time on another day counts as this day's nearer edge. */
export const minuteOn = (date: LocalDate, time: WallTime) =>
  Math.min(Math.max(wallMinutesBetween(midnightOf(date), time), 0), minutesInDay);

const keyOf = (type: ResourceType, label: string | null) => (label ? `label ${labelKeyOf(label)}` : type);

function blocksOf({ date, localNow }: ReservationDay, reservations: Reservation[]): Block[] {
  const laneEnds: number[] = [];
  return reservations.flatMap((reservation) => {
    const leftEarly = reservation.status === 'completed' && localNow < reservation.localEnd;
    const from = minuteOn(date, reservation.localStart);
    const until = minuteOn(date, leftEarly ? localNow : reservation.localEnd);
    if (until <= from) return [];

    const freeLane = laneEnds.findIndex((end) => end <= from);
    const lane = freeLane === -1 ? laneEnds.length : freeLane;
    laneEnds[lane] = until;
    return [{ reservation, from, until, lane }];
  });
}

function gapsBetween(blocks: Block[], earliest: number): Stretch[] {
  const gaps: Stretch[] = [];
  let from = earliest;
  for (const block of blocks) {
    gaps.push({ from, until: block.from });
    from = Math.max(from, block.until);
  }
  return [...gaps, { from, until: minutesInDay }];
}

function cutAtHours({ from, until }: Stretch): Stretch[] {
  const cuts = hourMarks.filter((mark) => mark >= from + shortestPiece && mark <= until - shortestPiece);
  return [from, ...cuts].map((start, index) => ({ from: start, until: cuts[index] ?? until }));
}

/** The usual length, cut short where the next reservation begins. */
function timesWithin(gap: Stretch, date: LocalDate, type: ResourceType, start: number) {
  const localStart = addWallMinutes(midnightOf(date), start);
  const gapEnd = addWallMinutes(midnightOf(date), gap.until);
  const end = usualEnd(type, localStart);
  return { localStart, localEnd: gap.until < minutesInDay && gapEnd < end ? gapEnd : end };
}

function slotsIn(gap: Stretch, date: LocalDate, type: ResourceType): Slot[] {
  if (type !== 'room')
    return cutAtHours(gap).map((piece) => ({ ...piece, ...timesWithin(gap, date, type, piece.from) }));

  const checkIn = minuteOn(date, `${date}T${usualStartTimes.room}`);
  const start = checkIn > gap.from && checkIn < gap.until ? checkIn : gap.from;
  return [{ ...gap, ...timesWithin(gap, date, type, start) }];
}

function slotsAround(blocks: Block[], { date, localNow }: ReservationDay, type: ResourceType): Slot[] {
  const nextQuarterHour = Math.ceil(minuteOn(date, localNow) / 15) * 15;
  return gapsBetween(blocks, nextQuarterHour)
    .filter((gap) => gap.until - gap.from >= shortestGap[type])
    .flatMap((gap) => slotsIn(gap, date, type));
}

/** A track for each resource, for each other label in use, and for each type's reservations without one. */
export function tracksOf(day: ReservationDay): Track[] {
  const drawn = day.reservations.filter(({ status }) => drawnStatuses.includes(status));
  const subjects = new Map<string, Subject & { reservations: Reservation[] }>();
  for (const { type, label, capacity } of day.resources) {
    const key = keyOf(type, label);
    subjects.set(key, { key, type, label, capacity, reservations: [] });
  }
  for (const reservation of drawn) {
    const { resourceType: type, resourceLabel: label } = reservation;
    const key = keyOf(type, label);
    const subject = subjects.get(key) ?? { key, type, label, reservations: [] };
    subjects.set(key, { ...subject, reservations: [...subject.reservations, reservation] });
  }

  return [...subjects.values()].map(({ reservations, ...subject }) => {
    const blocks = blocksOf(day, reservations);
    return { ...subject, blocks, slots: subject.label ? slotsAround(blocks, day, subject.type) : [] };
  });
}

/** Where a timeline opens: today far enough back to show who is in now, and otherwise at the first reservation. */
export function openingMinute(tracks: Track[], now: number | undefined): number {
  const blocks = tracks.flatMap((track) => track.blocks);
  if (now === undefined) {
    const starts = blocks.map(({ from }) => from).filter((from) => from > 0);
    return starts.length > 0 ? Math.min(...starts) : noon;
  }
  const starts = blocks.filter(({ until }) => until > now).map(({ from }) => from);
  return Math.max(Math.min(now - lookBack.least, ...starts), now - lookBack.most, 0);
}
