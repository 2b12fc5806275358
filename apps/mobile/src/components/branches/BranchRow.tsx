import type { Branch } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Caption, Chevron, Column, IconTile, Inline, Panel, Tag, Text } from '../ui';

const stateTones = { open: 'success', closed: 'neutral', noHours: 'neutral', deactivated: 'danger' } as const;

function stateOf(branch: Branch): keyof typeof stateTones {
  if (!branch.active) return 'deactivated';
  if (branch.hours.length === 0) return 'noHours';
  return branch.openNow ? 'open' : 'closed';
}

export function BranchRow({ branch }: { branch: Branch }) {
  const { t } = useTranslation();
  const state = stateOf(branch);
  return (
    <Panel onPress={() => router.push(`/branches/${branch.id}`)}>
      <Inline>
        <IconTile name="location-outline" size={44} />
        <Column gap="tight" fill>
          <Text variant="strong">{branch.name}</Text>
          <Caption>{branch.address}</Caption>
          <Inline>
            <Tag label={t(`branches.states.${state}`)} tone={stateTones[state]} />
          </Inline>
        </Column>
        <Chevron />
      </Inline>
    </Panel>
  );
}
