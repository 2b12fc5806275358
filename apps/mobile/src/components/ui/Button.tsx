import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const labelColors = { primary: 'onNavy', secondary: 'navy', danger: 'danger', quiet: 'navy' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelColors;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  compact?: boolean;
  /** Shares the width of a row. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  compact,
  fill,
}: ButtonProps) {
  const color = labelColors[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={label}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        fill && styles.fill,
        fill && icon && styles.snug,
        busy && styles.busy,
      ]}
    >
      {busy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={compact ? 'label' : 'strong'} color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    minHeight: sizes.control,
    paddingHorizontal: space.margin,
    paddingVertical: space.tight,
    borderRadius: radius.pill,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: 14 },
  fill: { flexGrow: 1, flexShrink: 1 },
  // The row gives it its margins, and a small phone needs the room for the label.
  snug: { paddingHorizontal: space.small },
  busy: { opacity: 0.8 },
  primary: { backgroundColor: colors.navy },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.hairline },
  danger: { backgroundColor: colors.dangerTint },
  quiet: {},
});
