import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { ResourceList } from '../../../src/components/resources/ResourceList';
import { useCurrentBranch } from '../../../src/hooks/membership';

function ResourcesScreen() {
  const { t } = useTranslation();
  const branch = useCurrentBranch();
  return branch ? <ResourceList branch={branch} /> : <NoBranch title={t('resources.title')} />;
}

export default withPermission('resources.manage', ResourcesScreen);
