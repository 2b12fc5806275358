import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../theme';
import { IconTile, type IconName } from './Icon';
import { Inline } from './Layout';
import { Panel } from './Panel';
import { Caption, Text } from './Text';

interface Props {
  label: string;
  value: string;
  icon: IconName;
  tone?: Tone;
  onPress?: () => void;
}

export function Figure({ label, value, icon, tone, onPress }: Props) {
  return (
    <Panel accessible aria-label={`${label}: ${value}`} onPress={onPress} style={styles.figure}>
      <Inline gap="tight">
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit fill>
          {value}
        </Text>
        <IconTile name={icon} tone={tone} size={34} />
      </Inline>
      <Caption>{label}</Caption>
    </Panel>
  );
}

/** Lays figures out two to a line. */
export function FigureGrid({ children }: { children: ReactNode }) {
  return (
    <Inline wrap style={styles.grid}>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  figure: { flexBasis: '40%', flexGrow: 1, gap: space.tight },
  grid: { alignItems: 'stretch' },
});
