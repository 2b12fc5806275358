import { useTranslation } from 'react-i18next';
import { BranchRow } from '../../../src/components/branches/BranchRow';
import { NoBranchState } from '../../../src/components/branches/NoBranch';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { AddButton, PagedList, Screen } from '../../../src/components/ui';
import { useBranches } from '../../../src/hooks/branches';

function BranchesScreen() {
  const { t } = useTranslation();
  const branches = useBranches();

  return (
    <Screen
      title={t('common.branches')}
      footer={branches.data?.length !== 0 && <AddButton href="/branches/new" label={t('branches.add')} />}
    >
      <PagedList
        query={branches}
        renderItem={(branch) => <BranchRow branch={branch} />}
        empty={<NoBranchState />}
      />
    </Screen>
  );
}

export default withPermission('branches.manage', BranchesScreen);
