import { analyticsPeriods, type AnalyticsPeriod } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { Segments } from '../ui';

/** A number of days, or all time when there is none. */
export type Period = AnalyticsPeriod | undefined;

export const periodsAndAllTime: Period[] = [...analyticsPeriods, undefined];

interface Props<Days extends Period> {
  periods: readonly Days[];
  value: Days;
  onChange: (days: Days) => void;
}

export function PeriodSwitch<Days extends Period>({ periods, value, onChange }: Props<Days>) {
  const { t } = useTranslation();
  const labelOf = (days: Period) => (days ? t('common.dayCount', { count: days }) : t('common.allTime'));
  const choices = periods.map((days) => ({ value: days, label: labelOf(days) }));
  return <Segments label={t('common.period')} choices={choices} value={value} onChange={onChange} />;
}
