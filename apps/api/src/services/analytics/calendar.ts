import type { Instant, LocalDate } from '@mohur/contract';
import { memoize } from 'es-toolkit';
import { Temporal } from 'temporal-polyfill';
import { inZone, toInstant, type Span } from '../../support/time';

/** A period and the one before it, as one time zone's clocks mark them out. */
export interface Calendar {
  current: Span;
  previous: Span;
  /** The current period cut at each local midnight. */
  days: (Span & { date: LocalDate })[];
}

// Every report asks for the same recent days again, and Temporal's polyfill is slow to place them.
const dayEndsIn = memoize((timezone: string) =>
  memoize((date: LocalDate) => {
    const nextDay = Temporal.PlainDate.from(date).add({ days: 1 });
    return { nextDate: nextDay.toString(), midnight: toInstant(nextDay.toZonedDateTime(timezone)) };
  }),
);

export function calendarOf(now: Instant, dayCount: number, timezone: string): Calendar {
  const end = inZone(now, timezone);
  const start = end.subtract({ days: dayCount });
  // A span leaves out its end, and what happened this very millisecond belongs in the period.
  const current = { from: toInstant(start), until: toInstant(end.add({ milliseconds: 1 })) };
  const previous = { from: toInstant(end.subtract({ days: 2 * dayCount })), until: current.from };

  const days: Calendar['days'] = [];
  let date = start.toPlainDate().toString();
  let from = current.from;
  while (from < current.until) {
    const { nextDate, midnight } = dayEndsIn(timezone)(date);
    days.push({ date, from, until: midnight < current.until ? midnight : current.until });
    date = nextDate;
    from = midnight;
  }
  return { current, previous, days };
}

/** Cuts a span wherever the clocks change. */
export function splitByOffset(span: Span, timezone: string): (Span & { offsetSeconds: number })[] {
  const start = inZone(span.from, timezone);
  const offsetSeconds = start.offsetNanoseconds / 1e9;
  const change = start.getTimeZoneTransition('next');
  const changeAt = change ? toInstant(change) : span.until;
  if (changeAt >= span.until) return [{ ...span, offsetSeconds }];
  return [
    { from: span.from, until: changeAt, offsetSeconds },
    ...splitByOffset({ from: changeAt, until: span.until }, timezone),
  ];
}
