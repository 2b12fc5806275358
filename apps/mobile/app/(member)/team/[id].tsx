import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { InviteForm } from '../../../src/components/team/InviteForm';
import { MemberForm } from '../../../src/components/team/MemberForm';
import { QueryScreen } from '../../../src/components/ui';
import { useTeamMember } from '../../../src/hooks/team';

function MemberScreen() {
  const { t } = useTranslation();
  const query = useTeamMember(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryScreen title={t('team.title')} query={query}>
      {(member) =>
        member.status === 'revoked' ? <InviteForm revoked={member} /> : <MemberForm member={member} />
      }
    </QueryScreen>
  );
}

export default withPermission('team.manage', MemberScreen);
