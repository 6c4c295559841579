import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SIZES, SPACING, usePalette } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'outline';
  icon?: LucideIcon;
  /** 48 pt high instead of 56, for a button inside a card. */
  isSmall?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isSmall,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { accent, onAccent, surfaceRaised, secondaryText } = usePalette();
  const { color, ...containerColors } = {
    primary: { backgroundColor: accent, borderColor: accent, color: onAccent },
    outline: { backgroundColor: 'transparent', borderColor: accent, color: accent },
    disabled: { backgroundColor: surfaceRaised, borderColor: surfaceRaised, color: secondaryText },
  }[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, !isSmall && styles.mainAction, containerColors, style]}
    >
      {isBusy ? <ActivityIndicator color={color} /> : Icon && <Icon size={SIZES.icon} color={color} />}
      <AppText variant="bodyStrong" color={color} style={[layout.shrink, layout.centerText]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    borderWidth: 1,
  },
  mainAction: { minHeight: SIZES.mainAction },
});
