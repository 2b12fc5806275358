import type { TeamMember } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useResendInvitation, useRevokeMember } from '../../hooks/team';
import { announceSuccess } from '../../lib/announcements';
import { nameOfMember } from '../../lib/format';
import { Button, ConfirmButton, Notice } from '../ui';

export function PendingInvitation({ member }: { member: TeamMember }) {
  const { t } = useTranslation();
  const resend = useResendInvitation(member.id);
  const onSuccess = () => announceSuccess(t('team.sent', { email: member.email }));

  return (
    <Notice
      icon="mail-outline"
      tone={member.invitationExpired ? 'danger' : 'neutral'}
      message={t(member.invitationExpired ? 'team.expiredNotice' : 'team.pendingNotice')}
    >
      <Button
        compact
        variant="secondary"
        label={t('team.resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate(undefined, { onSuccess })}
      />
    </Notice>
  );
}

export function RevokeButton({ member }: { member: TeamMember }) {
  const { t } = useTranslation();
  const revoke = useRevokeMember(member.id);

  return (
    <ConfirmButton
      variant="danger"
      label={t('team.revoke')}
      busy={revoke.isPending}
      question={{
        title: t('team.revokeTitle', { name: nameOfMember(member) }),
        message: t(member.status === 'invited' ? 'team.revokeInvitedMessage' : 'team.revokeMessage'),
        action: t('team.revokeAction'),
        destructive: true,
      }}
      onAgreed={() => revoke.mutate(undefined, { onSuccess: () => announceSuccess(t('team.revoked')) })}
    />
  );
}
