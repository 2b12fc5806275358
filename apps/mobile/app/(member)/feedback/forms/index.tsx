import { useTranslation } from 'react-i18next';
import { FormRow } from '../../../../src/components/feedback/FormRow';
import { NoForms } from '../../../../src/components/feedback/NoForms';
import { withPermission } from '../../../../src/components/navigation/withPermission';
import { AddButton, PagedList, Screen } from '../../../../src/components/ui';
import { useFeedbackForms } from '../../../../src/hooks/feedback';

function FormsScreen() {
  const { t } = useTranslation();
  const forms = useFeedbackForms();

  return (
    <Screen
      title={t('feedbackForms.title')}
      footer={
        forms.data?.length !== 0 && <AddButton href="/feedback/forms/new" label={t('feedbackForms.add')} />
      }
    >
      <PagedList query={forms} renderItem={(form) => <FormRow form={form} />} empty={<NoForms />} />
    </Screen>
  );
}

export default withPermission('forms.manage', FormsScreen);
