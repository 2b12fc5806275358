import type { SalesAnalytics } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from 'react-native-chart-kit/v2';
import { formatNumber } from '../../lib/format';
import { ChipGroup, Panel, Row, RowGroup, Section, Text } from '../ui';
import { ChartFrame, chartStyle } from './ChartFrame';
import { ChartReading } from './ChartReading';
import { countLook, loyaltyLook } from './figures';

type Hours = SalesAnalytics['hours'];
type Counted = 'stamps' | 'orders';

const countables: Counted[] = ['orders', 'stamps'];
const usualDay = { firstHour: 9, lastHour: 18 };

const clockHour = (hour: number) => String(hour).padStart(2, '0');
const hourName = (hour: number) => `${clockHour(hour)}:00–${clockHour((hour + 1) % 24)}:00`;

/** Leaves out the early and late hours in which nothing happened. */
function workingHours(hours: Hours) {
  const busy = hours.filter(({ stamps, orders }) => stamps + orders > 0).map(({ hour }) => hour);
  return hours.slice(Math.min(usualDay.firstHour, ...busy), Math.max(usualDay.lastHour, ...busy) + 1);
}

function HourlyChart({ hours, counted }: { hours: Hours; counted: Counted }) {
  const { t } = useTranslation();
  const [touchedIndex, setTouchedIndex] = useState<number>();

  const values = hours.map((hour) => hour[counted]);
  const reading = (hour: Hours[number]) => `${hourName(hour.hour)}: ${formatNumber(hour[counted])}`;
  const touched = touchedIndex === undefined ? undefined : hours[touchedIndex];
  const busiest = hours.find((hour) => hour[counted] === Math.max(1, ...values));
  const summary = busiest
    ? t('analytics.highest', { reading: reading(busiest) })
    : t('analytics.nothingInPeriod');
  const label = t(`analytics.figures.${counted}`);

  return (
    <>
      <ChartFrame>
        {(size) => (
          <BarChart
            {...size}
            {...chartStyle(counted === 'stamps' ? loyaltyLook : countLook, values)}
            data={hours}
            xKey="hour"
            yKey={counted}
            barRadius={3}
            barWidthRatio={0.9}
            formatXLabel={(hour) => clockHour(Number(hour))}
            interaction={{
              onSelect: ({ dataIndex }) => setTouchedIndex(dataIndex),
              onDeselect: () => setTouchedIndex(undefined),
            }}
            accessibilityLabel={`${label}. ${summary}`}
          />
        )}
      </ChartFrame>
      <ChartReading
        title={label}
        touched={touched && reading(touched)}
        summary={summary}
        listLabel={t('analytics.hourByHour')}
      >
        <RowGroup>
          {hours.map((hour) => (
            <Row
              key={hour.hour}
              label={hourName(hour.hour)}
              trailing={<Text>{formatNumber(hour[counted])}</Text>}
            />
          ))}
        </RowGroup>
      </ChartReading>
    </>
  );
}

export function BusiestHours({ hours }: { hours: Hours }) {
  const { t } = useTranslation();
  const [counted, setCounted] = useState<Counted>(
    hours.some(({ orders }) => orders > 0) ? 'orders' : 'stamps',
  );
  return (
    <Section title={t('analytics.busiestHours')}>
      <Panel>
        <ChipGroup
          choices={countables.map((value) => ({ value, label: t(`analytics.figures.${value}`) }))}
          value={counted}
          onChange={setCounted}
        />
        <HourlyChart key={counted} hours={workingHours(hours)} counted={counted} />
      </Panel>
    </Section>
  );
}
