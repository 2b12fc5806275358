import type { LocalDate, ReservationDay } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../lib/device';
import { dotted, formatLongDate } from '../../lib/format';
import { dateOf, totalsOf } from '../../lib/reservations/schedule';
import { Button, Caption, Column, IconButton, Inline, Text } from '../ui';
import { DateStrip } from './DateStrip';

function Totals({ day }: { day: ReservationDay }) {
  const { t } = useTranslation();
  const { count, guests, phases } = totalsOf(day);
  return (
    <Caption>
      {dotted(
        t('reservations.total', { count }),
        t('reservations.guests', { count: guests }),
        ...phases.map(({ phase, total }) => t(`reservations.phaseTotals.${phase}`, { total })),
      )}
    </Caption>
  );
}

interface Props {
  date: LocalDate;
  today: LocalDate;
  day: ReservationDay | undefined;
  onChange: (date: LocalDate) => void;
}

export function DayHeading({ date, today, day, onChange }: Props) {
  const { t } = useTranslation();
  const { WallClockPicker } = useDevice();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Column gap="small">
      <DateStrip date={date} today={today} onChange={onChange} />
      {isPicking && (
        <WallClockPicker
          mode="date"
          value={`${date}T12:00`}
          onPick={(picked) => onChange(dateOf(picked))}
          onClose={() => setIsPicking(false)}
        />
      )}
      <Inline gap="small">
        <Column gap="none" fill>
          <Text variant="strong" role="heading">
            {formatLongDate(date)}
          </Text>
          {day && <Totals day={day} />}
        </Column>
        {date !== today && (
          <Button compact variant="secondary" label={t('common.today')} onPress={() => onChange(today)} />
        )}
        <IconButton
          icon={isPicking ? 'checkmark' : 'calendar-outline'}
          label={t(isPicking ? 'common.done' : 'reservations.chooseDate')}
          onPress={() => setIsPicking(!isPicking)}
        />
      </Inline>
    </Column>
  );
}
