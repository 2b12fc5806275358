import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'secondary' | 'quiet';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'secondary', disabled }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  quiet: {},
});
