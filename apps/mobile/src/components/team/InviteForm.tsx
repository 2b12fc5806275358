import { inviteMemberInput, type TeamMember } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/forms';
import { useCurrentBranch } from '../../hooks/membership';
import { useInviteMember } from '../../hooks/team';
import { announceSuccess } from '../../lib/announcements';
import { nameOfMember } from '../../lib/format';
import { goBack } from '../../lib/navigation';
import { FormScreen, TextField } from '../forms';
import { Notice } from '../ui';
import { AccessFields } from './AccessFields';

/** Invites someone new, or `revoked` again. */
export function InviteForm({ revoked }: { revoked?: TeamMember }) {
  const { t } = useTranslation();
  const branch = useCurrentBranch();
  const form = useSchemaForm(
    inviteMemberInput,
    revoked ?? { email: '', role: 'staff', branchIds: branch ? [branch.id] : [] },
  );
  const invite = useInviteMember();

  function finish({ email }: TeamMember) {
    announceSuccess(t('team.sent', { email }));
    goBack();
  }

  return (
    <FormScreen
      title={revoked ? nameOfMember(revoked) : t('team.invite')}
      subtitle={revoked?.displayName && revoked.email}
      form={form}
      save={invite}
      submitLabel={t(revoked ? 'team.inviteAgain' : 'team.send')}
      onSaved={finish}
    >
      {revoked ? (
        <Notice icon="lock-closed-outline" message={t('team.revokedNotice')} />
      ) : (
        <TextField
          form={form}
          name="email"
          label={t('auth.email')}
          hint={t('team.emailHint')}
          keyboard="email"
          autoComplete="off"
        />
      )}
      <AccessFields form={form} />
    </FormScreen>
  );
}
