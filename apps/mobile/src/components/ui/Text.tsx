import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, typeScale, type ColorName } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  centered?: boolean;
  /** Takes the room that is left in a row, and wraps there. */
  fill?: boolean;
}

export function Text({ variant = 'body', color = 'navy', centered, fill, style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? 1.3 : 2}
      style={[
        typeScale[variant],
        { color: colors[color] },
        styles.text,
        centered && styles.centered,
        fill && styles.fill,
        props.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...props}
    />
  );
}

export const Caption = (props: Props) => <Text variant="caption" color="secondary" {...props} />;

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
  // A fixed line height doesn't shrink. If it is a hair too tall, iOS takes the letters down to 4 points.
  fitted: { lineHeight: undefined },
});
