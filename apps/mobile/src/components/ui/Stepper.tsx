import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { haptics } from '../../lib/announcements';
import { colors, radius, space } from '../../theme';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Text } from './Text';

interface Props {
  /** What is being counted, for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  disabled?: boolean;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, disabled, onChange }: Props) {
  const { t } = useTranslation();

  function stepBy(step: number) {
    haptics.tick();
    onChange(value + step);
  }

  return (
    <Inline gap="none" style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={disabled || value <= min}
        onPress={() => stepBy(-1)}
      />
      <Text variant="strong" centered aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        disabled={disabled || value >= max}
        onPress={() => stepBy(1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: space.tight, borderRadius: radius.pill, backgroundColor: colors.recessed },
  value: { minWidth: 28 },
});
