import { ScrollView, StyleSheet } from 'react-native';
import { haptics } from '../../lib/announcements';
import { colors, radius, sizes, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
  disabled?: boolean;
  role?: 'radio' | 'checkbox' | 'tab' | 'button';
  onPress: () => void;
}

export function Chip({ label, icon, selected, disabled, role = 'radio', onPress }: ChipProps) {
  const color = selected ? 'onNavy' : 'navy';
  const shownIcon = role === 'checkbox' && selected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
      disabled={disabled}
      onPress={() => {
        haptics.tick();
        onPress();
      }}
      style={[styles.chip, selected && styles.selected]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipTabsProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One line of chips that scrolls from edge to edge of the page. */
export function ChipTabs<Value>({ choices, value, onChange }: ChipTabsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="tab"
          label={choice.label}
          icon={choice.icon}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: 280,
    paddingHorizontal: 16,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
  strip: { flexGrow: 0, marginHorizontal: -space.margin },
  stripContent: { gap: space.small, paddingHorizontal: space.margin },
});
