import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { ResourceForm } from '../../../src/components/resources/ResourceForm';
import { QueryScreen } from '../../../src/components/ui';
import { useResource } from '../../../src/hooks/resources';

function ResourceScreen() {
  const { t } = useTranslation();
  const query = useResource(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryScreen title={t('resources.title')} query={query}>
      {({ id, ...values }) => <ResourceForm id={id} values={values} />}
    </QueryScreen>
  );
}

export default withPermission('resources.manage', ResourceScreen);
