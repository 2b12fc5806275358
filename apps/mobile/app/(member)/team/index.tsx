import { staffStatuses, type StaffStatus } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { MemberRow } from '../../../src/components/team/MemberRow';
import { AddButton, ChipTabs, EmptyState, PagedList, Screen } from '../../../src/components/ui';
import { useTeam } from '../../../src/hooks/team';

function TeamScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<StaffStatus>();
  const team = useTeam(status);
  const filters = [
    { value: undefined, label: t('common.all') },
    ...staffStatuses.map((value) => ({ value, label: t(`team.statuses.${value}`) })),
  ];

  return (
    <Screen
      title={t('team.title')}
      toolbar={<ChipTabs choices={filters} value={status} onChange={setStatus} />}
      footer={<AddButton href="/team/invite" label={t('team.invite')} />}
    >
      <PagedList
        query={team}
        renderItem={(member) => <MemberRow member={member} />}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('team.emptyTitle')}
            message={t(status === 'revoked' ? 'team.noneRevoked' : 'team.noneInvited')}
          />
        }
      />
    </Screen>
  );
}

export default withPermission('team.manage', TeamScreen);
