import type { Program } from '@mohur/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Caption, Column, Inline, Text } from '../ui';
import { StampSlots } from './StampSlots';

interface Props {
  program: Pick<Program, 'name' | 'rewardText' | 'stampsRequired'>;
  stamps: number;
}

export function StampCard({ program: { name, rewardText, stampsRequired }, stamps }: Props) {
  const { t } = useTranslation();
  return (
    <LinearGradient colors={[colors.navyLifted, colors.navy]} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <Inline>
        <Column gap="none" fill>
          <Text variant="strong" color="onNavy">
            {name}
          </Text>
          <Caption color="secondaryOnNavy">{rewardText}</Caption>
        </Column>
        <Text variant="title" color="gold" aria-label={t('cards.progress', { stamps, stampsRequired })}>
          {stamps}/{stampsRequired}
        </Text>
      </Inline>
      <StampSlots stamps={stamps} stampsRequired={stampsRequired} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.margin, padding: space.margin, borderRadius: radius.card },
});
