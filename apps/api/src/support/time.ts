import type { Instant, LocalDate, WallTime } from '@mohur/contract';
import { memoize } from 'es-toolkit';
import { Temporal } from 'temporal-polyfill';
import { fieldRefusal } from './refusal';

export const systemClock = (): Instant => new Date().toISOString();

/** Moves an instant by elapsed time, where a day is always 24 hours. */
export function addTime(instant: Instant, { days = 0, hours = 0, minutes = 0, seconds = 0 }): Instant {
  const totalSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
  return new Date(Date.parse(instant) + totalSeconds * 1000).toISOString();
}

export const inZone = (instant: Instant, timezone: string) =>
  Temporal.Instant.fromEpochMilliseconds(Date.parse(instant)).toZonedDateTimeISO(timezone);

export const toInstant = (moment: Temporal.ZonedDateTime): Instant =>
  new Date(moment.epochMilliseconds).toISOString();

/** Swedish writes a time as ISO does: 2027-03-10 19:00. */
const clockOf = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
);

/** Runs for every row of a list or an export, for which Temporal's polyfill is too slow. */
export const wallTimeAt = (instant: Instant, timezone: string): WallTime =>
  clockOf(timezone).format(Date.parse(instant)).replace(' ', 'T');

export const localDateAt = (instant: Instant, timezone: string): LocalDate =>
  wallTimeAt(instant, timezone).slice(0, 'YYYY-MM-DD'.length);

/** A time that the clocks repeat is its first occurrence, and one that they skip moves forward with them. */
export const instantAt = (wallTime: WallTime, timezone: string): Instant =>
  toInstant(Temporal.PlainDateTime.from(wallTime).toZonedDateTime(timezone));

/** Refuses, at `field`, a time that the clocks skip. */
export function requireInstantAt(wallTime: WallTime, timezone: string, field: string): Instant {
  const instant = instantAt(wallTime, timezone);
  if (wallTimeAt(instant, timezone) !== wallTime) throw fieldRefusal(field, 'time_skipped');
  return instant;
}

/** `from` is inside the span and `until` is not. */
export interface Span {
  from: Instant;
  until: Instant;
}

export function localDaySpan(date: LocalDate, timezone: string): Span {
  const day = Temporal.PlainDate.from(date);
  return {
    from: toInstant(day.toZonedDateTime(timezone)),
    until: toInstant(day.add({ days: 1 }).toZonedDateTime(timezone)),
  };
}
