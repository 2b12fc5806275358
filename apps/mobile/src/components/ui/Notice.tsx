import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({ message, tone = 'neutral', icon = 'information-circle-outline', children }: Props) {
  const color = tone === 'neutral' ? 'navy' : tones[tone].text;
  return (
    <Column style={[styles.notice, { backgroundColor: tones[tone].fill }]} aria-live="polite">
      <Inline>
        <Icon name={icon} color={color} />
        <Text variant="caption" color={color} fill>
          {message}
        </Text>
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.gap, borderRadius: radius.field },
});
