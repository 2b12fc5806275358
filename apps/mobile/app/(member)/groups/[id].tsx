import { coversBranches } from '@mohur/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { GroupForm } from '../../../src/components/groups/GroupForm';
import { SharedGroup } from '../../../src/components/groups/SharedGroup';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { QueryScreen } from '../../../src/components/ui';
import { useGroup } from '../../../src/hooks/groups';
import { useMembership } from '../../../src/hooks/membership';

function GroupScreen() {
  const { t } = useTranslation();
  const { staff } = useMembership();
  const query = useGroup(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryScreen title={t('groups.edit')} query={query}>
      {(group) =>
        coversBranches(staff, group.branchIds) ? <GroupForm group={group} /> : <SharedGroup group={group} />
      }
    </QueryScreen>
  );
}

export default withPermission('groups.manage', GroupScreen);
