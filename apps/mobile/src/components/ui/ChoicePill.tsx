import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../theme';
import type { Choice } from './Chips';
import { Icon } from './Icon';
import { OptionRow, RowGroup } from './Rows';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** What is being chosen. It heads the sheet, and screen readers say it before the choice. */
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the present choice, and opens a sheet of them all. */
export function ChoicePill<Value>({ label, choices, value, onChange }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value) ?? choices[0];

  function choose(choice: Choice<Value>) {
    onChange(choice.value);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${chosen?.label}`}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      >
        <Text variant="label" numberOfLines={1}>
          {chosen?.label}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {choices.map((choice) => (
            <OptionRow
              key={String(choice.value)}
              icon={choice.icon}
              label={choice.label}
              selected={choice === chosen}
              onPress={() => choose(choice)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    // Beside a title, it is the pill's label that gives way.
    flexShrink: 10_000,
    minWidth: 96,
    minHeight: sizes.target,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.recessed,
  },
});
