import { resourceTypes } from '@mohur/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { ResourceForm } from '../../../src/components/resources/ResourceForm';
import { useCurrentBranch } from '../../../src/hooks/membership';

function NewResourceScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const branch = useCurrentBranch();
  if (!branch) return <NoBranch title={t('resources.add')} />;

  const type = resourceTypes.find((each) => each === params.type) ?? 'table';
  return <ResourceForm values={{ branchId: branch.id, type, label: '', capacity: 2 }} />;
}

export default withPermission('resources.manage', NewResourceScreen);
