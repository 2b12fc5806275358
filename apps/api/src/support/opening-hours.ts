import { isWithinPeriods, type Instant, type OpeningPeriod } from '@mohur/contract';
import { inZone } from './time';

/** Whether an instant falls in one of the periods, on that time zone's clock. */
export function isOpenAt(periods: OpeningPeriod[], instant: Instant, timezone: string): boolean {
  const local = inZone(instant, timezone);
  return isWithinPeriods(periods, local.dayOfWeek, local.toPlainTime().toString({ smallestUnit: 'minute' }));
}
