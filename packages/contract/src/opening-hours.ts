import type { OpeningPeriod } from './branches';

/**
 * Whether a weekday (1 to 7) and a time such as `01:30` fall in one of the periods. A period that
 * closes at or before its opening time runs into the next day.
 */
export function isWithinPeriods(periods: OpeningPeriod[], day: number, time: string): boolean {
  return periods.some((period) => {
    const hasOpenedToday = period.day === day && time >= period.open;
    if (period.close > period.open) return hasOpenedToday && time < period.close;
    const isNextDay = (period.day % 7) + 1 === day;
    return hasOpenedToday || (isNextDay && time < period.close);
  });
}
