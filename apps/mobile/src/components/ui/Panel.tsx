import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, space } from '../../theme';
import { Touchable } from './Touchable';

/** The white, round card. ("Card" is kept for loyalty cards.) */
export function Panel({ onPress, style, ...props }: ViewProps & { onPress?: () => void }) {
  if (onPress) return <Touchable onPress={() => onPress()} style={[styles.panel, style]} {...props} />;
  return <View style={[styles.panel, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: space.gap,
    padding: space.margin,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadows.card,
  },
});
