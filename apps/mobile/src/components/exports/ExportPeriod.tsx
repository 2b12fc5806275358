import { analyticsPeriods, analyticsQuery, type ExportKind } from '@mohur/contract';
import { periodsAndAllTime, PeriodSwitch, type Period } from '../reports/PeriodSwitch';

interface Props {
  kind: ExportKind;
  days: Period;
  onChange: (days: Period) => void;
}

export function ExportPeriod({ kind, days, onChange }: Props) {
  if (kind === 'customers' || kind === 'menu') return null;
  if (kind === 'analytics') {
    return (
      <PeriodSwitch
        periods={analyticsPeriods}
        value={analyticsQuery.parse({ days }).days}
        onChange={onChange}
      />
    );
  }
  return <PeriodSwitch periods={periodsAndAllTime} value={days} onChange={onChange} />;
}
