import type { StampResult } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { BounceIn } from 'react-native-reanimated';
import { useCard } from '../../hooks/cards';
import { useAndroidBack } from '../../hooks/navigation';
import { colors, radius, space } from '../../theme';
import { Button, Icon, Inline, Screen, ScrollBody, Text } from '../ui';
import { CardAtCounter } from './CardAtCounter';

export function Celebration({ result, onDone }: { result: StampResult; onDone: () => void }) {
  const { t } = useTranslation();
  const card = useCard(result.card.id).data ?? result.card;
  useAndroidBack(onDone);

  return (
    <Screen isTab title={t('scan.completed')} footer={<Button label={t('scan.next')} onPress={onDone} />}>
      <ScrollBody>
        <Inline role="alert" style={styles.banner}>
          <Animated.View entering={BounceIn} style={styles.medal}>
            <Icon name="sparkles" size={26} />
          </Animated.View>
          <Text variant="strong" fill>
            {t('scan.earned', { name: card.customer.displayName, count: result.issuedRewards.length })}
          </Text>
        </Inline>
        <CardAtCounter card={card} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.gap, borderRadius: radius.card, backgroundColor: colors.goldTint },
  medal: { padding: space.gap, borderRadius: radius.pill, backgroundColor: colors.gold },
});
