import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AnalysisRow } from '../../../../src/components/feedback/AnalysisRow';
import { withPermission } from '../../../../src/components/navigation/withPermission';
import { EmptyState, PagedList, Screen } from '../../../../src/components/ui';
import { useAnalyses, useFormTitleById } from '../../../../src/hooks/feedback';

function PastAnalysesScreen() {
  const { t } = useTranslation();
  const analyses = useAnalyses();
  const titleOf = useFormTitleById();

  return (
    <Screen title={t('analyses.past')}>
      <PagedList
        query={analyses}
        renderItem={(analysis) => <AnalysisRow analysis={analysis} formTitle={titleOf(analysis.formId)} />}
        empty={
          <EmptyState
            icon="sparkles-outline"
            title={t('analyses.emptyTitle')}
            message={t('analyses.emptyMessage')}
            action={{ label: t('analyses.openInbox'), onPress: () => router.dismissTo('/feedback') }}
          />
        }
      />
    </Screen>
  );
}

export default withPermission('feedback.view', PastAnalysesScreen);
