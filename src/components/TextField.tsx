import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useFieldBorderColor } from '@/hooks/useFieldBorderColor';
import {
  MAX_FONT_SCALES,
  RADIUS,
  SIZES,
  SPACING,
  type TextVariant,
  TYPOGRAPHY,
  usePalette,
  withOpacity,
} from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { layout } from './layout';

interface PlainInputProps extends TextInputProps {
  /** What a screen reader says. */
  label: string;
  variant?: TextVariant;
}

/** Themed text entry with no frame. Its parent shows the focus. */
export function PlainInput({
  label,
  variant = 'bodyStrong',
  style,
  ...inputProps
}: PlainInputProps): ReactElement {
  const palette = usePalette();
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      placeholderTextColor={palette.secondaryText}
      // Android paints the selection in this color as given; iOS makes it translucent by itself.
      selectionColor={Platform.OS === 'android' ? withOpacity(palette.accent, 0.3) : palette.accent}
      cursorColor={palette.accent}
      selectionHandleColor={palette.accent}
      style={[styles.plainInput, { fontFamily, fontSize, color: palette.primaryText }, style]}
      {...inputProps}
    />
  );
}

interface TextFieldProps extends Omit<PlainInputProps, 'onFocus' | 'onBlur'> {
  errorMessage?: string | null;
  /** Inside the frame, after the text: a unit or a button. */
  accessory?: ReactNode;
}

export function TextField({ errorMessage, accessory, style, ...inputProps }: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = useFieldBorderColor(Boolean(errorMessage), isFocused, palette.border);
  return (
    <View style={layout.tightStack}>
      <AppText variant="label" isSecondary aria-hidden>
        {inputProps.label}
      </AppText>
      <View style={[styles.frame, { borderColor, backgroundColor: palette.surface }]}>
        <PlainInput
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.framedInput, style]}
          {...inputProps}
        />
        {accessory}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  plainInput: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.mainAction,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  framedInput: { alignSelf: 'stretch', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
