import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getKeyboardType } from '@/components/keyboardType';
import { layout } from '@/components/layout';
import { Stepper } from '@/components/Stepper';
import { PlainInput } from '@/components/TextField';
import {
  findSteppedLimit,
  getLimitText,
  LIMIT_RANGES,
  type LimitKind,
  type LimitLevel,
  type LimitsDraft,
} from '@/domain/limitsDraft';
import { getUnitSymbol } from '@/domain/units';
import { useUnits } from '@/hooks/usePreferences';
import { SIZES, SPACING, usePalette } from '@/theme';

import { LIMIT_TEXTS } from './limitText';

// The two buttons and the outline, and room for "-28.9" between them. With less, the pair stacks.
const BUTTONS_WIDTH = 2 * SIZES.touchTarget + 4;
const INPUT_WIDTH = 46;
const MAX_LARGE_TEXT_LENGTH = 4;

interface LimitFieldProps {
  draft: LimitsDraft;
  kind: LimitKind;
  level: LimitLevel;
  hasError: boolean;
  onChange: (draft: LimitsDraft) => void;
}

export function LimitField({ draft, kind, level, hasError, onChange }: LimitFieldProps): ReactElement {
  const palette = usePalette();
  const units = useUnits();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const { quantity } = LIMIT_RANGES[kind];
  const name = `${LIMIT_TEXTS[kind].name} ${level}`;
  const text = getLimitText(draft, kind, level, units);

  const setText = (newText: string): void =>
    onChange({ ...draft, texts: { ...draft.texts, [`${kind}${level}`]: newText } });
  const findStepped = (direction: -1 | 1): number | null =>
    findSteppedLimit(draft, kind, level, direction, units);

  return (
    <View style={[styles.field, { flexBasis: BUTTONS_WIDTH + INPUT_WIDTH * fontScale }]}>
      <AppText aria-hidden variant="label" color={palette.tones[level].text}>
        {level}
      </AppText>
      <Stepper
        name={name}
        canDecrease={findStepped(-1) !== null}
        canIncrease={findStepped(1) !== null}
        hasError={hasError}
        isFocused={isFocused}
        onStep={(direction) => setText(String(findStepped(direction) ?? text))}
      >
        <PlainInput
          label={`${name}, ${getUnitSymbol(quantity, units)}`}
          variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'bodyStrong' : 'heading'}
          value={text}
          onChangeText={setText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardType={getKeyboardType(quantity)}
          returnKeyType="done"
          autoCorrect={false}
          selectTextOnFocus
          style={layout.centerText}
        />
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});
