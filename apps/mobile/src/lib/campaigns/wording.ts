import { everyWeekday, type Campaign } from '@mohur/contract';
import { i18n } from '../../i18n';
import { dotted, formatDate, formatWeekday, onPhoneClock } from '../format';

export type Effect = Pick<Campaign, 'type' | 'multiplier' | 'percentOff'>;

export function describeEffect({ type, multiplier, percentOff }: Effect): string {
  if (type === 'bonus' && multiplier) return i18n.t('campaigns.timesStamps', { multiplier });
  if (type === 'discount' && percentOff) return i18n.t('campaigns.percentOff', { percentOff });
  return i18n.t(`campaigns.types.${type}`);
}

export function describeDates({ startAt, endAt, endedAt }: Campaign): string {
  const dates = [startAt, endedAt && endedAt > startAt ? endedAt : endAt];
  return [...new Set(dates.map((instant) => formatDate(onPhoneClock(instant))))].join(' – ');
}

function describeWeekdays(weekdays: number[]) {
  if (weekdays.length === everyWeekday.length) return i18n.t('campaigns.everyDay');
  const names = weekdays.map((day) => formatWeekday(day, weekdays.length === 1 ? 'long' : 'short'));
  const isUnbroken = Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  return isUnbroken && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export const describeHours = ({ weekdays, hours }: Pick<Campaign, 'weekdays' | 'hours'>) =>
  dotted(describeWeekdays(weekdays), hours && `${hours.open}–${hours.close}`);
