import type { LocalDate } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatShortWeekday } from '../../lib/format';
import { Caption, Column, Inline, Panel, Row, RowGroup, Tag, Text } from '../ui';
import { describeChange } from './change';
import { ChartReading } from './ChartReading';
import { DailyChart, type DayValue } from './DailyChart';
import { noValue, type FigureLook, type FigureName } from './figures';

interface Props {
  name: FigureName | 'returningCustomers';
  look: FigureLook;
  total: number | null;
  previous: number | null;
  days: DayValue[];
  /** Stands under the chart in place of its peak. */
  note?: string;
}

const dayName = (date: LocalDate) => `${formatShortWeekday(date)}, ${formatDate(date)}`;

const highestOf = (days: DayValue[]) =>
  days.filter((day) => day.value).sort((first, second) => (second.value ?? 0) - (first.value ?? 0))[0];

/** One figure with its change and its chart, which can also be read as a list of days. */
export function TrendPanel({ name, look, total, previous, days, note }: Props) {
  const { t } = useTranslation();
  const [touchedDate, setTouchedDate] = useState<LocalDate>();

  const label = t(`analytics.figures.${name}`);
  const worded = (value: number | null) => (value === null ? noValue : look.format(value));
  const reading = (day: DayValue) => `${dayName(day.date)}: ${worded(day.value)}`;
  const change = describeChange(total, previous, look);
  const touched = days.find((day) => day.date === touchedDate);
  const highest = highestOf(days);
  const peak = highest
    ? t('analytics.highest', { reading: reading(highest) })
    : t('analytics.nothingInPeriod');
  const summary = note ?? peak;

  return (
    <Panel>
      <Column gap="none">
        <Text variant="strong" role="heading">
          {label}
        </Text>
        <Inline gap="small" wrap>
          <Text variant="title">{worded(total)}</Text>
          {change && (
            <Column accessible aria-label={change.spoken}>
              <Tag label={change.label} tone={change.tone} icon={change.icon} />
            </Column>
          )}
        </Inline>
        <Caption>{t('analytics.periodBefore', { value: worded(previous) })}</Caption>
      </Column>
      <DailyChart days={days} look={look} description={`${label}. ${summary}`} onTouch={setTouchedDate} />
      <ChartReading
        title={label}
        touched={touched && reading(touched)}
        summary={summary}
        listLabel={t('analytics.dayByDay')}
      >
        <Text color="secondary">
          {t(`analytics.definitions.${name}`)} {t('analytics.partialDays')}
        </Text>
        <RowGroup>
          {[...days].reverse().map(({ date, value }) => (
            <Row key={date} label={dayName(date)} trailing={<Text>{worded(value)}</Text>} />
          ))}
        </RowGroup>
      </ChartReading>
    </Panel>
  );
}
