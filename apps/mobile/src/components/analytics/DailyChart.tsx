import type { LocalDate } from '@mohur/contract';
import { LineChart } from 'react-native-chart-kit/v2';
import { formatDate } from '../../lib/format';
import { colors } from '../../theme';
import { ChartFrame, chartStyle } from './ChartFrame';
import type { FigureLook } from './figures';

export type DayValue = { date: LocalDate; value: number | null };

interface Props {
  days: DayValue[];
  look: FigureLook;
  description: string;
  onTouch: (date: LocalDate | undefined) => void;
}

const daysTouchedByAWeek = 8;

const withoutYear = (date: LocalDate) => formatDate(date).replace(/ \d{4}$/, '');

/** The first and last days are partial. Drawn solid, they would read as a slump. */
const withWholeDays = (days: DayValue[]) =>
  days.map((day, index) => ({
    ...day,
    wholeDayValue: index > 0 && index < days.length - 1 ? day.value : null,
  }));

export function DailyChart({ days, look, description, onTouch }: Props) {
  const values = days.map((day) => day.value);
  const isWeek = days.length <= daysTouchedByAWeek;
  const fill = colors[look.color];
  // A thin gold line would be too faint on white.
  const stroke = look.color === 'gold' ? colors.goldText : fill;

  return (
    <ChartFrame>
      {(size) => (
        <LineChart
          {...size}
          {...chartStyle(look, values)}
          data={withWholeDays(days)}
          xKey="date"
          series={[
            { yKey: 'value', color: stroke, strokeWidth: 1.5, strokeDasharray: [2, 4], area: true },
            { yKey: 'wholeDayValue', color: stroke, strokeWidth: 2 },
          ]}
          curve="linear"
          areaFill={{
            fromColor: fill,
            toColor: fill,
            fromOpacity: look.color === 'gold' ? 0.5 : 0.18,
            toOpacity: 0.02,
          }}
          // A day between two days without a value has no line, and needs its dot to be seen.
          dots={{ visible: isWeek || values.includes(null), radius: 2, fill: stroke }}
          crosshair={{ color: colors.outline }}
          labelStrategy="skip"
          labelMinGap={isWeek ? 6 : 16}
          formatXLabel={(date) => withoutYear(String(date))}
          interaction={{
            mode: 'tap',
            onSelect: ({ index }) => onTouch(days[index]?.date),
            onDeselect: () => onTouch(undefined),
          }}
          accessibilityLabel={description}
        />
      )}
    </ChartFrame>
  );
}
