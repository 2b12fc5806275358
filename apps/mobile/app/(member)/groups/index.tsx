import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { GroupRow } from '../../../src/components/groups/GroupRow';
import { NoGroups } from '../../../src/components/groups/NoGroups';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { AddButton, PagedList, Screen } from '../../../src/components/ui';
import { useGroups } from '../../../src/hooks/groups';

function GroupsScreen() {
  const { t } = useTranslation();
  const groups = useGroups();

  return (
    <Screen
      title={t('groups.title')}
      footer={groups.data?.length !== 0 && <AddButton href="/groups/new" label={t('groups.add')} />}
    >
      <PagedList
        query={groups}
        renderItem={(group) => <GroupRow group={group} onPress={() => router.push(`/groups/${group.id}`)} />}
        empty={<NoGroups onAdd={() => router.push('/groups/new')} />}
      />
    </Screen>
  );
}

export default withPermission('groups.manage', GroupsScreen);
