import { StyleSheet } from 'react-native';
import { radius, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

export function Tag({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { text, fill } = tones[tone];
  return (
    <Inline gap="tight" style={[styles.tag, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="caption" color={text}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.pill },
});
