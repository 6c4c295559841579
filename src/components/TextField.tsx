import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SIZES, SPACING, type TextVariant, TYPOGRAPHY, usePalette } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';

export function FieldError({ message }: { message: string }): ReactElement {
  const color = usePalette().tones.Avoid.text;
  return (
    <View accessible role="alert" aria-live="polite" style={layout.row}>
      <CircleAlert size={SIZES.iconSmall + 1} color={color} />
      <AppText variant="detailStrong" color={color} style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  variant?: TextVariant;
  errorMessage?: string | null;
}

export function TextField({
  label,
  variant = 'bodyStrong',
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  const restingBorderColor = isFocused ? palette.accent : palette.border;
  const borderColor = errorMessage ? palette.tones.Avoid.fill : restingBorderColor;
  return (
    <View style={layout.tightStack}>
      <AppText variant="label" isSecondary aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.secondaryText}
        selectionColor={palette.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontFamily, fontSize, borderColor, color: palette.primaryText, backgroundColor: palette.surface },
          style,
        ]}
        {...inputProps}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZES.mainAction,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
