import { inviteMemberInput, type MemberAccess, type TeamMember } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/forms';
import { refreshMembership, useMembership } from '../../hooks/membership';
import { useChangeMember } from '../../hooks/team';
import { announceSuccess } from '../../lib/announcements';
import { nameOfMember } from '../../lib/format';
import { goBack, openTab } from '../../lib/navigation';
import { confirm } from '../../stores/confirmation';
import { FormScreen } from '../forms';
import { AccessFields } from './AccessFields';
import { PendingInvitation, RevokeButton } from './MemberActions';

export function MemberForm({ member }: { member: TeamMember }) {
  const { t } = useTranslation();
  const isMe = useMembership().staff.id === member.id;
  const form = useSchemaForm(inviteMemberInput, member);
  const save = useChangeMember(member.id);
  const isSteppingDown = ({ role }: MemberAccess) => isMe && role !== 'owner';

  async function confirmSteppingDown(access: MemberAccess) {
    if (!isSteppingDown(access)) return true;
    return confirm({
      title: t('team.stepDownTitle'),
      message: t('team.stepDownMessage'),
      action: t('team.stepDown'),
      destructive: true,
    });
  }

  function finish(saved: TeamMember) {
    announceSuccess(t('common.saved'));
    if (!isSteppingDown(saved)) return goBack();
    openTab('/more');
    void refreshMembership();
  }

  return (
    <FormScreen
      title={nameOfMember(member)}
      subtitle={member.displayName && member.email}
      form={form}
      save={save}
      shouldSave={confirmSteppingDown}
      onSaved={finish}
    >
      {member.status === 'invited' && <PendingInvitation member={member} />}
      <AccessFields form={form} />
      {!isMe && <RevokeButton member={member} />}
    </FormScreen>
  );
}
