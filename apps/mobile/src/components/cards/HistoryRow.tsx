import type { CardEvent } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocalize } from '../../hooks/wording';
import { dotted, formatDateTime, onPhoneClock } from '../../lib/format';
import { Caption, Column, IconTile, Inline, Tag, Text } from '../ui';
import { UndoButton } from './UndoButton';

const looks = {
  joined: { name: 'person-add-outline', tone: 'neutral' },
  opening: { name: 'cloud-upload-outline', tone: 'neutral' },
  stamp: { name: 'ribbon-outline', tone: 'neutral' },
  reward: { name: 'gift-outline', tone: 'gold' },
  redemption: { name: 'checkmark-done', tone: 'success' },
} as const;

export function HistoryRow({ event }: { event: CardEvent }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const when = formatDateTime(event.localAt ?? onPhoneClock(event.at));
  const where = event.atAnotherBranch ? t('cards.anotherBranch') : event.branchName;

  return (
    <Inline>
      <IconTile {...looks[event.kind]} />
      <Column gap="none" fill>
        <Text variant="label" style={event.undone && styles.undone}>
          {t(`cards.events.${event.kind}`, { count: event.count ?? 1, reward: event.rewardText })}
        </Text>
        {event.bonusCount ? (
          <Caption color="goldText">
            {dotted(
              t('cards.bonusStamps', { count: event.bonusCount }),
              event.campaignTitle && localize(event.campaignTitle),
            )}
          </Caption>
        ) : null}
        <Caption>{dotted(when, where)}</Caption>
        {event.staffName ? <Caption>{event.staffName}</Caption> : null}
      </Column>
      {event.undone && <Tag label={t('cards.undone')} />}
      {event.canUndo && <UndoButton key={event.id} kind={event.kind} subjectId={event.subjectId} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  undone: { textDecorationLine: 'line-through' },
});
