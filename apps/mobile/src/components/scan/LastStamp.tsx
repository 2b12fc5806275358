import type { StampResult } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocalize } from '../../hooks/wording';
import { dotted } from '../../lib/format';
import { colors, radius, space } from '../../theme';
import { UndoButton } from '../cards/UndoButton';
import { Caption, Column, Icon, Inline, Text } from '../ui';

export function LastStamp({
  result: { card, stamp, campaign, issuedRewards },
  onUndone,
}: {
  result: StampResult;
  onUndone: () => void;
}) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const outcome =
    issuedRewards.length > 0 ? t('scan.cardFilled') : `${card.stamps}/${card.program.stampsRequired}`;

  return (
    <Inline gap="small" role="alert" style={styles.receipt}>
      <Icon name="checkmark-circle" size={30} color="success" />
      <Column gap="none" fill>
        <Text variant="strong" numberOfLines={1}>
          {card.customer.displayName}
        </Text>
        <Caption color="success">{dotted(t('stamps.added', { count: stamp.count }), outcome)}</Caption>
        {campaign && (
          <Caption color="success" numberOfLines={1}>
            {localize(campaign.title)}
          </Caption>
        )}
      </Column>
      <UndoButton kind="stamp" subjectId={stamp.id} onUndone={onUndone} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  receipt: { padding: space.gap, borderRadius: radius.card, backgroundColor: colors.successTint },
});
