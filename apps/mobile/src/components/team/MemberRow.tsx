import type { TeamMember } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/membership';
import { Avatar, Caption, Column, Icon, Inline, Panel, Tag, Text } from '../ui';

const statusTones = { invited: 'strong', expired: 'danger', revoked: 'danger' } as const;

/** Someone who hasn't accepted their invitation has no name yet. */
export const nameOfMember = (member: TeamMember) => member.displayName || member.email;

export function MemberRow({ member }: { member: TeamMember }) {
  const { t } = useTranslation();
  const { staff: me, branches } = useMembership();
  const branchNames = branches.filter(({ id }) => member.branchIds.includes(id)).map(({ name }) => name);
  const status = member.invitationExpired ? 'expired' : member.status;

  return (
    <Panel onPress={() => router.push(`/team/${member.id}`)}>
      <Inline>
        <Avatar name={nameOfMember(member)} />
        <Column gap="tight" fill>
          <Text variant="strong">{nameOfMember(member)}</Text>
          <Caption numberOfLines={2}>
            {member.role === 'owner' ? t('common.allBranches') : branchNames.join(', ')}
          </Caption>
          <Inline gap="tight" wrap>
            <Tag label={t(`common.roles.${member.role}`)} />
            {member.id === me.id && <Tag label={t('team.you')} tone="success" />}
            {status !== 'active' && <Tag label={t(`team.statuses.${status}`)} tone={statusTones[status]} />}
          </Inline>
        </Column>
        <Icon name="chevron-forward" size={18} color="outline" />
      </Inline>
    </Panel>
  );
}
