import { StyleSheet } from 'react-native';
import { haptics } from '../../lib/announcements';
import { colors, radius, sizes, space } from '../../theme';
import type { Choice } from './Chips';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Two to four short choices, all in view, that share one line. */
export function Segments<Value>({ label, choices, value, onChange }: Props<Value>) {
  function choose(choice: Choice<Value>) {
    haptics.tick();
    onChange(choice.value);
  }

  return (
    <Inline gap="none" role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => (
        <Touchable
          key={String(choice.value)}
          role="radio"
          aria-checked={choice.value === value}
          onPress={() => choose(choice)}
          style={[styles.segment, choice.value === value && styles.chosen]}
        >
          <Text
            variant="label"
            color={choice.value === value ? 'navy' : 'secondary'}
            maxFontSizeMultiplier={1.4}
            centered
          >
            {choice.label}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: 'stretch', borderRadius: radius.pill, backgroundColor: colors.recessed },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.target,
    paddingHorizontal: space.tight,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.navy, backgroundColor: colors.card },
});
