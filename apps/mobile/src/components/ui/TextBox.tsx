import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radius, sizes, space } from '../../theme';

export interface TextBoxProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  isPill?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  isInvalid,
  isPill,
  leading,
  trailing,
  style,
  onBlur,
  ...props
}: TextBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[styles.box, isPill && styles.pill, isFocused && styles.focused, isInvalid && styles.invalid]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: sizes.control,
    paddingLeft: 14,
    paddingRight: space.tight,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  pill: {
    minHeight: sizes.target,
    borderRadius: radius.pill,
    borderColor: colors.recessed,
    backgroundColor: colors.recessed,
  },
  focused: { borderColor: colors.navy },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: space.gap,
    paddingLeft: 0,
    paddingRight: 10,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.navy,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
