import type { Instant, OpeningPeriod, OrderingPause } from '@mohur/contract';
import { addTime, inZone, toInstant } from '../../support/time';

interface Schedule {
  timezone: string;
  hours: OpeningPeriod[];
}

/** Midnight, or closing time where the day's hours run past midnight. */
function endOfWorkingDay({ timezone, hours }: Schedule, now: Instant): Instant {
  const local = inZone(now, timezone);
  const lateCloseOn = (day: number) =>
    hours.find((period) => period.day === day && period.close <= period.open)?.close ?? '00:00';

  const endOfYesterday = toInstant(local.withPlainTime(lateCloseOn(local.subtract({ days: 1 }).dayOfWeek)));
  if (now < endOfYesterday) return endOfYesterday;
  return toInstant(local.add({ days: 1 }).withPlainTime(lateCloseOn(local.dayOfWeek)));
}

export function endOfPause(pause: OrderingPause, schedule: Schedule, now: Instant): Instant {
  if (pause === 'rest_of_day') return endOfWorkingDay(schedule, now);
  return addTime(now, { minutes: pause === '20_minutes' ? 20 : 60 });
}
