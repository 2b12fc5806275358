import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BranchForm } from '../../../../src/components/branches/BranchForm';
import { withPermission } from '../../../../src/components/navigation/withPermission';
import { QueryScreen } from '../../../../src/components/ui';
import { useBranch } from '../../../../src/hooks/branches';

function BranchScreen() {
  const { t } = useTranslation();
  const query = useBranch(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryScreen title={t('branches.edit')} query={query}>
      {(branch) => <BranchForm branch={branch} />}
    </QueryScreen>
  );
}

export default withPermission('branches.manage', BranchScreen);
