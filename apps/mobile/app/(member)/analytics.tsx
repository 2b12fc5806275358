import { analyticsPeriods, type AnalyticsPeriod } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchesReport } from '../../src/components/analytics/BranchesReport';
import { CustomersReport } from '../../src/components/analytics/CustomersReport';
import { OverviewReport } from '../../src/components/analytics/OverviewReport';
import { SalesReport } from '../../src/components/analytics/SalesReport';
import { TeamReport } from '../../src/components/analytics/TeamReport';
import { ReportBranchPicker } from '../../src/components/branches/BranchPicker';
import { withPermission } from '../../src/components/navigation/withPermission';
import { PeriodSwitch } from '../../src/components/reports/PeriodSwitch';
import { ChipTabs, Screen } from '../../src/components/ui';
import { useReportBranch } from '../../src/hooks/branch-choice';
import { useMembership } from '../../src/hooks/membership';

const reportNames = ['overview', 'branches', 'customers', 'sales', 'team'] as const;

function AnalyticsScreen() {
  const { t } = useTranslation();
  const { branches } = useMembership();
  const [report, setReport] = useState<(typeof reportNames)[number]>('overview');
  const [days, setDays] = useState<AnalyticsPeriod>(30);
  const filters = { days, branchId: useReportBranch()?.id };
  const offeredReports = reportNames.filter((name) => branches.length > 1 || name !== 'branches');

  return (
    <Screen
      title={t('analytics.title')}
      action={report !== 'branches' && <ReportBranchPicker />}
      toolbar={
        <ChipTabs
          choices={offeredReports.map((name) => ({ value: name, label: t(`analytics.reports.${name}`) }))}
          value={report}
          onChange={setReport}
        />
      }
      footer={<PeriodSwitch periods={analyticsPeriods} value={days} onChange={setDays} />}
    >
      {report === 'overview' && <OverviewReport filters={filters} />}
      {report === 'branches' && <BranchesReport days={days} />}
      {report === 'customers' && <CustomersReport filters={filters} />}
      {report === 'sales' && <SalesReport filters={filters} />}
      {report === 'team' && <TeamReport filters={filters} />}
    </Screen>
  );
}

export default withPermission('analytics.view', AnalyticsScreen);
