import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AnalysisReport } from '../../../../../src/components/feedback/AnalysisReport';
import { withPermission } from '../../../../../src/components/navigation/withPermission';
import { QueryView, Screen, ScrollBody } from '../../../../../src/components/ui';
import { useAnalysis, useFormTitleById } from '../../../../../src/hooks/feedback';
import { dotted, formatDate, onPhoneClock } from '../../../../../src/lib/format';

function AnalysisScreen() {
  const { t } = useTranslation();
  const query = useAnalysis(useLocalSearchParams<{ id: string }>().id);
  const titleOf = useFormTitleById();
  const subtitle =
    query.data && dotted(formatDate(onPhoneClock(query.data.createdAt)), titleOf(query.data.formId));

  return (
    <Screen title={t('analyses.title')} subtitle={subtitle}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>{(analysis) => <AnalysisReport analysis={analysis} />}</QueryView>
      </ScrollBody>
    </Screen>
  );
}

export default withPermission('feedback.view', AnalysisScreen);
