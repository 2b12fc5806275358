import { analyticsPeriods, analyticsQuery, type ExportKind, type ExportQuery } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/membership';
import { ChipTabs } from '../ui';

type Days = ExportQuery['days'];

interface BranchProps {
  branchId: string | undefined;
  onChange: (branchId: string | undefined) => void;
}

export function ExportBranchChips({ branchId, onChange }: BranchProps) {
  const { t } = useTranslation();
  const { branches } = useMembership();
  if (branches.length < 2) return null;

  const choices = [
    { value: undefined, label: t('common.allMyBranches') },
    ...branches.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <ChipTabs choices={choices} value={branchId} onChange={onChange} />;
}

interface PeriodProps {
  kind: ExportKind;
  days: Days;
  onChange: (days: Days) => void;
}

export function ExportPeriodChips({ kind, days, onChange }: PeriodProps) {
  const { t } = useTranslation();
  if (kind === 'customers' || kind === 'menu') return null;

  const periods = analyticsPeriods.map((count) => ({
    value: count,
    label: t('common.dayCount', { count }),
  }));
  if (kind === 'analytics')
    return <ChipTabs choices={periods} value={analyticsQuery.parse({ days }).days} onChange={onChange} />;

  const allTime = { value: undefined, label: t('exporting.allTime') };
  return <ChipTabs<Days> choices={[allTime, ...periods]} value={days} onChange={onChange} />;
}
