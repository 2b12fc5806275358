import { mostPeriodsADay } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Column, IconButton, Inline, Text, TimeRangeInput, Toggle } from '../ui';
import { evening, workingDay, type TimeRange } from './week';

interface Props {
  ranges: TimeRange[];
  onChange: (ranges: TimeRange[]) => void;
}

export function DayPeriods({ ranges, onChange }: Props) {
  const { t } = useTranslation();
  const isOpen = ranges.length > 0;
  const replace = (old: TimeRange, next: TimeRange) =>
    onChange(ranges.map((range) => (range === old ? next : range)));
  const remove = (old: TimeRange) => onChange(ranges.filter((range) => range !== old));

  return (
    <Column gap="small">
      <Toggle
        label={t('branches.openThisDay')}
        value={isOpen}
        onChange={(opens) => onChange(opens ? [workingDay] : [])}
      />
      {ranges.map((range, position) => {
        const label = t('branches.period', { number: position + 1 });
        return (
          <Column key={position} gap="tight">
            <Inline>
              <Column gap="none" fill>
                <Text variant="label">{label}</Text>
                {range.close <= range.open && <Caption>{t('branches.closesNextDay')}</Caption>}
              </Column>
              {ranges.length > 1 && (
                <IconButton
                  icon="trash-outline"
                  variant="quiet"
                  label={t('branches.removePeriod', { label })}
                  onPress={() => remove(range)}
                />
              )}
            </Inline>
            <TimeRangeInput label={label} value={range} onChange={(next) => replace(range, next)} />
          </Column>
        );
      })}
      {isOpen && ranges.length < mostPeriodsADay && (
        <Button
          compact
          variant="quiet"
          icon="add"
          label={t('branches.addPeriod')}
          onPress={() => onChange([...ranges, evening])}
        />
      )}
    </Column>
  );
}
