import { analyticsPeriods, type AnalyticsPeriod } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/membership';
import { Chip, Column, IconButton, Inline, OptionRow, RowGroup, Sheet } from '../ui';

interface Props<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function PeriodSwitch({ value, onChange }: Props<AnalyticsPeriod>) {
  const { t } = useTranslation();
  return (
    <Inline gap="small" role="radiogroup" aria-label={t('analytics.period')}>
      {analyticsPeriods.map((days) => (
        <Column key={days} fill>
          <Chip
            label={t('common.dayCount', { count: days })}
            selected={days === value}
            onPress={() => onChange(days)}
          />
        </Column>
      ))}
    </Inline>
  );
}

export function BranchFilter({ value, onChange }: Props<string | undefined>) {
  const { t } = useTranslation();
  const { branches } = useMembership();
  const [isOpen, setIsOpen] = useState(false);
  const choices = [{ id: undefined, name: t('common.allMyBranches') }, ...branches];

  function choose(branchId: string | undefined) {
    onChange(branchId);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon="funnel-outline"
        label={t('analytics.filterByBranch')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('analytics.filterByBranch')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {choices.map(({ id, name }) => (
            <OptionRow key={id ?? 'all'} label={name} selected={id === value} onPress={() => choose(id)} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
