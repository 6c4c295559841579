import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, usePalette } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly SegmentOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  // Segments are equal while their labels fit, and wrap onto another line when they do not.
  // Yoga takes the percentage of the group's parent, so it leaves room for the group's padding.
  const minWidth = `${96 / options.length}%` as const;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: palette.surfaceRaised }]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, { minWidth }, isSelected && { backgroundColor: palette.accent }]}
          >
            <AppText
              variant="detailStrong"
              color={isSelected ? palette.onAccent : palette.primaryText}
              style={layout.centerText}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: RADIUS.control + 2 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
