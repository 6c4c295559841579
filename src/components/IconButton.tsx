import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SIZES, usePalette } from '@/theme';

import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  /** Draws the icon alone in this color, without the round outline. */
  plainColor?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  plainColor,
  isDisabled = false,
  isBusy = false,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const color = plainColor ?? palette.primaryText;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        !plainColor && { backgroundColor: palette.surface, borderColor: palette.border, borderWidth: 1 },
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? <ActivityIndicator color={color} /> : <Icon size={SIZES.icon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  disabled: { opacity: 0.4 },
});
