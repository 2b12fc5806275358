import type { WallTime } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDevice } from '../../lib/device';
import { formatDate, formatTime } from '../../lib/format';
import { colors, radius, sizes, space } from '../../theme';
import { Icon } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Part {
  label: string;
  mode: 'date' | 'time';
  value: WallTime;
  onPick: (value: WallTime) => void;
}

/** A line of buttons, each of which opens the phone's picker. */
function PickerButtons({ parts }: { parts: Part[] }) {
  const { WallClockPicker } = useDevice();
  const [openLabel, setOpenLabel] = useState<string>();
  const openPart = parts.find((part) => part.label === openLabel);

  function toggle(part: Part) {
    Keyboard.dismiss();
    setOpenLabel(part === openPart ? undefined : part.label);
  }

  return (
    <Column gap="small">
      <Inline gap="small">
        {parts.map((part) => {
          const text = part.mode === 'date' ? formatDate(part.value) : formatTime(part.value);
          return (
            <Touchable
              key={part.label}
              aria-label={part.label}
              aria-valuetext={text}
              onPress={() => toggle(part)}
              style={[styles.button, part === openPart && styles.open]}
            >
              <Icon
                name={part.mode === 'date' ? 'calendar-outline' : 'time-outline'}
                size={18}
                color="secondary"
              />
              <Text variant="strong">{text}</Text>
            </Touchable>
          );
        })}
      </Inline>
      {openPart && (
        <WallClockPicker key={openPart.label} {...openPart} onClose={() => setOpenLabel(undefined)} />
      )}
    </Column>
  );
}

interface InputProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function DateTimeInput({ label, value, onChange }: InputProps<WallTime>) {
  const { t } = useTranslation();
  return (
    <PickerButtons
      parts={[
        { label: t('common.dateOf', { label }), mode: 'date', value, onPick: onChange },
        { label: t('common.timeOf', { label }), mode: 'time', value, onPick: onChange },
      ]}
    />
  );
}

/** Two times of day, such as `18:00` and `02:00`. */
export function TimeRangeInput({ label, value, onChange }: InputProps<{ open: string; close: string }>) {
  const { t } = useTranslation();
  const partFor = (end: 'open' | 'close', partLabel: string): Part => ({
    label: partLabel,
    mode: 'time',
    value: `2000-01-01T${value[end]}`,
    onPick: (picked) => onChange({ ...value, [end]: formatTime(picked) }),
  });
  return (
    <PickerButtons
      parts={[
        partFor('open', t('common.startOf', { label })),
        partFor('close', t('common.endOf', { label })),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: sizes.control,
    paddingHorizontal: space.gap,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  open: { borderColor: colors.navy },
});
