import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AnalyseControls } from '../../../src/components/feedback/AnalyseControls';
import { InboxFilterChips } from '../../../src/components/feedback/InboxFilterChips';
import { InboxSummary } from '../../../src/components/feedback/InboxSummary';
import { NoForms } from '../../../src/components/feedback/NoForms';
import { NoResponses } from '../../../src/components/feedback/NoResponses';
import { ResponseRow } from '../../../src/components/feedback/ResponseRow';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { Button, PagedList, Screen, ScrollBody } from '../../../src/components/ui';
import {
  useFeedbackForms,
  useResponses,
  useResponseSummary,
  type InboxFilters,
} from '../../../src/hooks/feedback';
import { useCan } from '../../../src/hooks/membership';

function InboxScreen() {
  const { t } = useTranslation();
  const canManageForms = useCan('forms.manage');
  const [filters, setFilters] = useState<InboxFilters>({ days: 30 });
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
      action={
        canManageForms && (
          <Button
            compact
            variant="secondary"
            label={t('feedbackForms.title')}
            onPress={() => router.push('/feedback/forms')}
          />
        )
      }
      footer={forms.data && <AnalyseControls forms={forms.data} filters={filters} />}
    >
      <PagedList
        query={{ ...responses, refetch }}
        header={
          <>
            <InboxFilterChips forms={forms.data ?? []} filters={filters} onChange={setFilters} />
            {summary.data && <InboxSummary summary={summary.data} />}
          </>
        }
        renderItem={(response) => <ResponseRow response={response} />}
        empty={<NoResponses filters={filters} onChange={setFilters} />}
      />
    </Screen>
  );
}

export default withPermission('feedback.view', InboxScreen);
