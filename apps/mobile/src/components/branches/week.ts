import { everyWeekday, type OpeningPeriod } from '@mohur/contract';

export type TimeRange = Omit<OpeningPeriod, 'day'>;

export const workingDay: TimeRange = { open: '09:00', close: '18:00' };
export const evening: TimeRange = { open: '19:00', close: '23:00' };

export const periodsOn = (day: number, hours: OpeningPeriod[]) =>
  hours.filter((period) => period.day === day);

const onDay = (day: number, ranges: TimeRange[]) => ranges.map(({ open, close }) => ({ day, open, close }));

export const onEveryDay = (ranges: TimeRange[]) => everyWeekday.flatMap((day) => onDay(day, ranges));

export const withDayReplaced = (hours: OpeningPeriod[], replaced: number, ranges: TimeRange[]) =>
  everyWeekday.flatMap((day) => (day === replaced ? onDay(day, ranges) : periodsOn(day, hours)));
