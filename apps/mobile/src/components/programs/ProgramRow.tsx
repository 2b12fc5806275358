import type { Program } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Caption, Chevron, Column, IconTile, Inline, Panel, Tag, Text } from '../ui';

const statusTones = { draft: 'neutral', active: 'success', archived: 'neutral' } as const;

export function ProgramRow({ program }: { program: Program }) {
  const { t } = useTranslation();
  return (
    <Panel onPress={() => router.push(`/programs/${program.id}`)}>
      <Inline>
        <IconTile name="ribbon-outline" tone={program.status === 'active' ? 'gold' : 'neutral'} size={44} />
        <Column gap="none" fill>
          <Text variant="strong">{program.name}</Text>
          <Caption>{program.rewardText}</Caption>
        </Column>
        <Chevron />
      </Inline>
      <Inline gap="small" wrap>
        <Tag label={t(`programs.statuses.${program.status}`)} tone={statusTones[program.status]} />
        <Tag label={t('programs.stampCount', { count: program.stampsRequired })} />
        <Tag label={t('common.branchCount', { count: program.branchIds.length })} />
      </Inline>
    </Panel>
  );
}
