import type { ListedGroup } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/membership';
import { describeRule } from '../../lib/groups/wording';
import { Caption, Chevron, Column, IconTile, Inline, Panel, Text } from '../ui';

export function GroupRow({ group, onPress }: { group: ListedGroup; onPress?: () => void }) {
  const { t } = useTranslation();
  const { branches } = useMembership();
  return (
    <Panel onPress={onPress}>
      <Inline>
        <IconTile name={group.rule ? 'funnel-outline' : 'people-outline'} size={44} />
        <Column gap="none" fill>
          <Text variant="strong">{group.name}</Text>
          {group.rule && <Caption>{describeRule(group.rule, branches)}</Caption>}
          {group.customerIds && (
            <Caption>{t('groups.pickedCount', { count: group.customerIds.length })}</Caption>
          )}
          {group.campaignCount > 0 && <Caption>{t('groups.usedBy', { count: group.campaignCount })}</Caption>}
        </Column>
        {onPress && <Chevron />}
      </Inline>
    </Panel>
  );
}
