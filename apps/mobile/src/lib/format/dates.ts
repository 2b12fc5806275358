import type { Instant, LocalDate, WallTime } from '@mohur/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { az } from 'date-fns/locale/az';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';
import { i18n } from '../../i18n';

function inAppLanguage(date: Date, pattern: string) {
  if (i18n.language !== 'az') return format(date, pattern, { locale: enGB });
  // date-fns capitalises the month, which Azerbaijani doesn't after a day's number.
  return format(date, pattern, { locale: az }).replace(/\d \D/, (start) =>
    start.replace('İ', 'i').toLowerCase(),
  );
}

// Only the day is parsed: a branch's time of day may not exist in the phone's zone.
const dayOf = (value: LocalDate | WallTime) => parseISO(value.slice(0, 10));

/** What the phone's own clock read at that instant. */
export const onPhoneClock = (instant: Instant): WallTime => format(parseISO(instant), "yyyy-MM-dd'T'HH:mm");

export function formatDate(value: LocalDate | WallTime): string {
  const day = dayOf(value);
  return inAppLanguage(day, day.getFullYear() === new Date().getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

export const formatLongDate = (value: LocalDate | WallTime) => inAppLanguage(dayOf(value), 'EEEE, d MMMM');

/** `day` runs from 1, Monday, to 7. The short names are the catalogue's: those of date-fns are unusual in Azerbaijani. */
export function formatWeekday(day: number, width: 'short' | 'long' = 'long'): string {
  if (width === 'long') return inAppLanguage(setISODay(new Date(), day), 'EEEE');
  return i18n.t('common.shortWeekdays', { returnObjects: true })[day - 1] ?? '';
}

export const formatShortWeekday = (value: LocalDate | WallTime) =>
  formatWeekday(getISODay(dayOf(value)), 'short');

export const formatTime = (wallTime: WallTime) => wallTime.slice(11, 16);

export const formatDateTime = (wallTime: WallTime) => `${formatDate(wallTime)}, ${formatTime(wallTime)}`;

/** For the middle of a sentence. */
export function formatDaysAgo(instant: Instant): string {
  const days = differenceInCalendarDays(new Date(), parseISO(instant));
  if (days <= 0) return i18n.t('common.earlierToday');
  if (days === 1) return i18n.t('common.yesterday');
  return days < 30 ? i18n.t('common.daysAgo', { count: days }) : formatDate(onPhoneClock(instant));
}
