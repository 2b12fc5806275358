import { everyWeekday } from '@mohur/contract';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { haptics } from '../../lib/announcements';
import { formatWeekday } from '../../lib/format';
import { Field, useField, type FieldProps } from '../forms';
import { Button, Caption, Column, Row, RowGroup, Sheet } from '../ui';
import { DayPeriods } from './DayPeriods';
import { onEveryDay, periodsOn, withDayReplaced, type TimeRange } from './week';

function DaySummary({ ranges }: { ranges: TimeRange[] }) {
  const { t } = useTranslation();
  if (ranges.length === 0) return <Caption>{t('branches.closed')}</Caption>;
  return (
    <Column gap="none">
      {ranges.map(({ open, close }, position) => (
        <Caption key={position} color="navy">{`${open}–${close}`}</Caption>
      ))}
    </Column>
  );
}

/** The week at a glance. A day is edited in a sheet. */
export function HoursField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { value: hours, onChange, frame } = useField(props);
  const [sheet, setSheet] = useState({ day: 1, isOpen: false });
  const edited = periodsOn(sheet.day, hours);
  const close = () => setSheet({ ...sheet, isOpen: false });

  function copyToEveryDay() {
    onChange(onEveryDay(edited));
    haptics.tick();
    close();
  }

  return (
    <Field {...frame}>
      <RowGroup>
        {everyWeekday.map((day) => (
          <Row
            key={day}
            label={formatWeekday(day)}
            trailing={<DaySummary ranges={periodsOn(day, hours)} />}
            onPress={() => setSheet({ day, isOpen: true })}
          />
        ))}
      </RowGroup>
      <Sheet
        title={formatWeekday(sheet.day)}
        isOpen={sheet.isOpen}
        onClose={close}
        footer={
          <>
            <Button
              variant="secondary"
              icon="copy-outline"
              label={t('branches.copyToAll')}
              onPress={copyToEveryDay}
            />
            <Button label={t('common.done')} onPress={close} />
          </>
        }
      >
        <DayPeriods
          ranges={edited}
          onChange={(ranges) => onChange(withDayReplaced(hours, sheet.day, ranges))}
        />
      </Sheet>
    </Field>
  );
}
