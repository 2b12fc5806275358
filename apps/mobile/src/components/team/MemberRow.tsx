import type { TeamMember } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/membership';
import { nameOfMember } from '../../lib/format';
import { Avatar, Caption, Chevron, Column, Inline, Panel, Tag, Text } from '../ui';

const statusTones = { invited: 'strong', expired: 'danger', revoked: 'danger' } as const;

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
        <Chevron />
      </Inline>
    </Panel>
  );
}
