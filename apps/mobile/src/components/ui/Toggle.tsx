import { StyleSheet, View } from 'react-native';
import { haptics } from '../../lib/announcements';
import { colors, radius, sizes, space } from '../../theme';
import { Column } from './Layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target, not only the switch. */
export function Toggle({ label, hint, value, disabled, onChange }: Props) {
  function flip() {
    haptics.tick();
    onChange(!value);
  }
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={flip}
      style={styles.row}
    >
      <Column gap="none" fill>
        <Text variant="strong">{label}</Text>
        {hint ? <Caption>{hint}</Caption> : null}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: sizes.control,
    paddingVertical: space.small,
  },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.navy },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.card },
});
