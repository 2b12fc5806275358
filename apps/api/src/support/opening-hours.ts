import { isWithinPeriods, type Instant, type OpeningPeriod } from '@mohur/contract';
import { wallTimeAt } from './time';

/** Whether an instant falls in one of the periods, on that time zone's clock. */
export function isOpenAt(periods: OpeningPeriod[], instant: Instant, timezone: string): boolean {
  const [date = '', time = ''] = wallTimeAt(instant, timezone).split('T');
  const sunday = 7;
  return isWithinPeriods(periods, new Date(date).getUTCDay() || sunday, time);
}
