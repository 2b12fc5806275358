import type { AnalyticsQuery } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchesReport } from '../../src/components/analytics/BranchesReport';
import { CustomersReport } from '../../src/components/analytics/CustomersReport';
import { BranchFilter, PeriodSwitch } from '../../src/components/analytics/Filters';
import { OverviewReport } from '../../src/components/analytics/OverviewReport';
import { SalesReport } from '../../src/components/analytics/SalesReport';
import { TeamReport } from '../../src/components/analytics/TeamReport';
import { withPermission } from '../../src/components/navigation/withPermission';
import { ChipTabs, Screen } from '../../src/components/ui';
import { useMembership } from '../../src/hooks/membership';

const reportNames = ['overview', 'branches', 'customers', 'sales', 'team'] as const;

function AnalyticsScreen() {
  const { t } = useTranslation();
  const { branches } = useMembership();
  const [report, setReport] = useState<(typeof reportNames)[number]>('overview');
  const [filters, setFilters] = useState<AnalyticsQuery>({ days: 30 });

  const hasSeveralBranches = branches.length > 1;
  const offeredReports = reportNames.filter((name) => hasSeveralBranches || name !== 'branches');
  const isComparing = report === 'branches';
  const branch = hasSeveralBranches ? branches.find(({ id }) => id === filters.branchId) : branches[0];

  return (
    <Screen
      title={t('analytics.title')}
      subtitle={branch && !isComparing ? branch.name : t('common.allMyBranches')}
      action={
        hasSeveralBranches &&
        !isComparing && (
          <BranchFilter
            value={filters.branchId}
            onChange={(branchId) => setFilters({ ...filters, branchId })}
          />
        )
      }
      toolbar={
        <ChipTabs
          choices={offeredReports.map((name) => ({ value: name, label: t(`analytics.reports.${name}`) }))}
          value={report}
          onChange={setReport}
        />
      }
      footer={<PeriodSwitch value={filters.days} onChange={(days) => setFilters({ ...filters, days })} />}
    >
      {report === 'overview' && <OverviewReport filters={filters} />}
      {report === 'branches' && <BranchesReport days={filters.days} />}
      {report === 'customers' && <CustomersReport filters={filters} />}
      {report === 'sales' && <SalesReport filters={filters} />}
      {report === 'team' && <TeamReport filters={filters} />}
    </Screen>
  );
}

export default withPermission('analytics.view', AnalyticsScreen);
