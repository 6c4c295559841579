import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/domain/localTime';
import { formatLongDate, formatShortWeekday } from '@/domain/timeText';
import { RADIUS, SIZES, SPACING, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

// The space between two days is inside their targets, so that seven targets fit most phones.
const DAY_INSET = 2.5;

interface DayOption {
  date: LocalDate;
  /** Drawn under the date. */
  marker: ReactNode;
  /** What a screen reader says for `marker`. */
  markerLabel: string;
}

interface DayPickerProps {
  options: readonly DayOption[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** Scrolls sideways when the screen is narrow or the text is large. */
export function DayPicker({ options, selectedDate, onSelect }: DayPickerProps): ReactElement {
  const palette = usePalette();
  const scrollRef = useRef<ScrollView>(null);

  const revealSelectedDay = (): void => {
    const selectedIndex = options.findIndex(({ date }) => date === selectedDate);
    if (selectedIndex > options.length / 2) scrollRef.current?.scrollToEnd({ animated: false });
  };

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Day"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelectedDay}
      style={styles.scroll}
      contentContainerStyle={styles.days}
    >
      {options.map(({ date, marker, markerLabel }) => {
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="radio"
            label={`${formatLongDate(date)}: ${markerLabel}`}
            aria-checked={isSelected}
            onPress={() => onSelect(date)}
            style={styles.target}
          >
            <View
              style={[
                styles.day,
                isSelected && styles.selectedDay,
                {
                  backgroundColor: palette.surface,
                  borderColor: isSelected ? palette.accent : palette.border,
                },
              ]}
            >
              <AppText variant="caption" color={isSelected ? palette.accent : palette.secondaryText}>
                {formatShortWeekday(date)}
              </AppText>
              <AppText variant="heading">{new Date(date).getUTCDate()}</AppText>
              <View style={styles.marker}>{marker}</View>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  days: { flexGrow: 1, paddingHorizontal: SPACING.lg - DAY_INSET },
  target: { flexGrow: 1, minWidth: SIZES.touchTarget, paddingHorizontal: DAY_INSET },
  day: {
    alignItems: 'center',
    paddingHorizontal: 3,
    paddingVertical: 7,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  selectedDay: { paddingHorizontal: 2, paddingVertical: 6, borderWidth: 2 },
  marker: { minHeight: SIZES.iconSmall, justifyContent: 'center' },
});
