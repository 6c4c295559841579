import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFieldBorderColor } from '@/hooks/useFieldBorderColor';
import { RADIUS, SIZES, usePalette } from '@/theme';

import { Touchable } from './Touchable';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 110;

interface StepButtonProps {
  label: string;
  icon: LucideIcon;
  isDisabled: boolean;
  onStep: () => void;
}

function StepButton({ label, icon: Icon, isDisabled, onStep }: StepButtonProps): ReactElement {
  const palette = usePalette();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(() => (isDisabled ? setIsHeld(false) : onStep()));

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon size={SIZES.icon} color={palette.accent} />
    </Touchable>
  );
}

interface StepperProps {
  /** Completes "Decrease …" and "Increase …". */
  name: string;
  canDecrease: boolean;
  canIncrease: boolean;
  hasError?: boolean;
  /** The input inside has the focus. */
  isFocused?: boolean;
  onStep: (direction: -1 | 1) => void;
  /** The value: text or an input. */
  children: ReactNode;
}

/** Its buttons repeat while held. */
export function Stepper({
  name,
  canDecrease,
  canIncrease,
  hasError = false,
  isFocused = false,
  onStep,
  children,
}: StepperProps): ReactElement {
  const palette = usePalette();
  const borderColor = useFieldBorderColor(hasError, isFocused, palette.surfaceRaised);
  return (
    <View style={[styles.stepper, { backgroundColor: palette.surfaceRaised, borderColor }]}>
      <StepButton
        label={`Decrease ${name}`}
        icon={Minus}
        isDisabled={!canDecrease}
        onStep={() => onStep(-1)}
      />
      {children}
      <StepButton label={`Increase ${name}`} icon={Plus} isDisabled={!canIncrease} onStep={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  button: { width: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
