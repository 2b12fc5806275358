import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'quiet';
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
      <Icon name={icon} size={22} color={variant === 'primary' ? 'onNavy' : 'navy'} />
    </Touchable>
  );
}

export function AddButton({ href, label }: { href: Href; label: string }) {
  return <IconButton icon="add" variant="primary" label={label} onPress={() => router.push(href)} />;
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colors.navy },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  quiet: {},
});
