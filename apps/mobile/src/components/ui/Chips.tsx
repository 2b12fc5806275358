import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { haptics } from '../../lib/announcements';
import { colors, radius, sizes, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  icon?: IconName;
  /** Shown beside the label, unless it is nought. */
  count?: number;
  selected?: boolean;
  disabled?: boolean;
  role?: 'radio' | 'checkbox' | 'tab' | 'button';
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  count,
  selected,
  disabled,
  role = 'radio',
  onPress,
  onLayout,
}: ChipProps) {
  const color = selected ? 'onNavy' : 'navy';
  const shownIcon = role === 'checkbox' && selected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-label={count ? `${label}, ${count}` : label}
      onLayout={onLayout}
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
      {count ? (
        <View style={styles.count}>
          <Text variant="label" centered>
            {count}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

interface ChoicesProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few choices, as chips that wrap. */
export function ChipGroup<Value>({ choices, value: chosen, onChange }: ChoicesProps<Value>) {
  return (
    <Inline gap="small" wrap role="radiogroup">
      {choices.map(({ value, ...chip }) => (
        <Chip key={String(value)} {...chip} selected={value === chosen} onPress={() => onChange(value)} />
      ))}
    </Inline>
  );
}

const previousChipPeek = 90;

/** One line of chips that scrolls from edge to edge of the page. Choosing one brings the next into view. */
export function ChipTabs<Value>({ choices, value, onChange }: ChoicesProps<Value>) {
  const strip = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());

  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, (offsets.current.get(value) ?? 0) - previousChipPeek) });
  }, [value]);

  return (
    <ScrollView
      ref={strip}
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
          count={choice.count}
          onPress={() => onChange(choice.value)}
          onLayout={({ nativeEvent }) => offsets.current.set(choice.value, nativeEvent.layout.x)}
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
  count: {
    minWidth: 24,
    marginRight: -6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.recessed,
  },
  strip: { flexGrow: 0, marginHorizontal: -space.margin },
  stripContent: { gap: space.small, paddingHorizontal: space.margin },
});
