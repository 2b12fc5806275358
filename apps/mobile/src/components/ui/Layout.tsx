import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, space } from '../../theme';
import { Text } from './Text';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  fill?: boolean;
}

const spacing = (gap: Props['gap'] = 'gap') => ({ gap: gap === 'none' ? 0 : space[gap] });

export function Column({ gap, fill, centered, style, ...props }: Props & { centered?: boolean }) {
  return <View style={[spacing(gap), fill && styles.fill, centered && styles.centered, style]} {...props} />;
}

export function Inline({ gap, fill, wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <View style={[styles.inline, spacing(gap), fill && styles.fill, wrap && styles.wrap, style]} {...props} />
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <Column>
      <Inline>
        <Text variant="section" role="heading" fill>
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Column>
  );
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  centered: { alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.hairline },
});
