import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALES, type TextVariant, TYPOGRAPHY, usePalette } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Overrides `isSecondary`. */
  color?: string;
  isSecondary?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isSecondary = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const defaultColor = isSecondary ? palette.secondaryText : palette.primaryText;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TYPOGRAPHY[variant], { color: color ?? defaultColor }, style]}
      {...textProps}
    />
  );
}
