import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { colors, tones, type ColorName, type Tone } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  color = 'navy',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** Ends a row that leads somewhere. */
export const Chevron = () => <Icon name="chevron-forward" size={18} color="outline" />;

export function IconTile({
  name,
  tone = 'neutral',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const shape = { width: size, height: size, borderRadius: size / 3, backgroundColor: tones[tone].fill };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={name} size={size / 2} color={tone === 'neutral' ? 'navy' : tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
