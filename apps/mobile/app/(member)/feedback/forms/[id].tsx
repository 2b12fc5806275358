import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormBuilder } from '../../../../src/components/feedback/builder/FormBuilder';
import { withPermission } from '../../../../src/components/navigation/withPermission';
import { QueryScreen } from '../../../../src/components/ui';
import { useFeedbackForm } from '../../../../src/hooks/feedback';

function EditFormScreen() {
  const { t } = useTranslation();
  const query = useFeedbackForm(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryScreen title={t('feedbackForms.edit')} query={query}>
      {(form) => <FormBuilder saved={form} />}
    </QueryScreen>
  );
}

export default withPermission('forms.manage', EditFormScreen);
