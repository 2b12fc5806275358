import { useTranslation } from 'react-i18next';
import { ReportBranchPicker } from '../../../src/components/branches/BranchPicker';
import { AnalyseControls } from '../../../src/components/feedback/AnalyseControls';
import { InboxFilterChips } from '../../../src/components/feedback/InboxFilterChips';
import { InboxSummary } from '../../../src/components/feedback/InboxSummary';
import { NoForms } from '../../../src/components/feedback/NoForms';
import { NoResponses } from '../../../src/components/feedback/NoResponses';
import { ResponseRow } from '../../../src/components/feedback/ResponseRow';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { periodsAndAllTime, PeriodSwitch } from '../../../src/components/reports/PeriodSwitch';
import { PagedList, Screen, ScrollBody } from '../../../src/components/ui';
import { useFeedbackForms, useResponses, useResponseSummary } from '../../../src/hooks/feedback';
import { useInboxFilters } from '../../../src/hooks/inbox-filters';

function InboxScreen() {
  const { t } = useTranslation();
  const { filters, choices, isNarrowed, change, clear } = useInboxFilters();
  const forms = useFeedbackForms();
  const responses = useResponses(filters);
  const summary = useResponseSummary(filters);
  const refetch = () => Promise.all([forms.refetch(), responses.refetch(), summary.refetch()]);

  if (forms.data?.length === 0) {
    return (
      <Screen title={t('feedback.title')}>
        <ScrollBody onRefresh={refetch}>
          <NoForms />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('feedback.title')}
      action={<ReportBranchPicker />}
      footer={
        <>
          <PeriodSwitch
            periods={periodsAndAllTime}
            value={choices.days}
            onChange={(days) => change({ days })}
          />
          {forms.data && <AnalyseControls forms={forms.data} filters={filters} summary={summary.data} />}
        </>
      }
    >
      <PagedList
        query={{ ...responses, refetch }}
        header={
          <>
            <InboxFilterChips forms={forms.data ?? []} choices={choices} onChange={change} />
            {summary.data && <InboxSummary summary={summary.data} />}
          </>
        }
        renderItem={(response) => <ResponseRow response={response} />}
        empty={<NoResponses isNarrowed={isNarrowed} onShowAll={clear} />}
      />
    </Screen>
  );
}

export default withPermission('feedback.view', InboxScreen);
