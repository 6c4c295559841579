import { useNavigation } from '@react-navigation/native';
import Fish from 'lucide-react-native/icons/fish';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard, SectionCaption } from '@/components/Card';
import {
  describeIntervalRating,
  IntervalRatingPill,
  isPartlyForecast,
  PARTLY_FORECAST_TEXT,
} from '@/components/IntervalRatingPill';
import { layout } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import type { MoonEventKind } from '@/domain/astronomy';
import type { SolunarWindow } from '@/domain/bite';
import { getLocalDate, type LocalDate } from '@/domain/localTime';
import { type HourSlot, listSlotsWithin, rateInterval } from '@/domain/rateForecast';
import { capitalize } from '@/domain/text';
import { containsInstant, floorToHour, type Instant } from '@/domain/time';
import { formatClockInterval, formatShortWeekday } from '@/domain/timeText';
import { useAppData } from '@/hooks/useAppStore';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { RatedForecast } from '@/store/selectors/forecast';
import { SIZES, SPACING, usePalette } from '@/theme';

const EVENT_NAMES: Record<MoonEventKind, string> = {
  rise: 'Moonrise',
  set: 'Moonset',
  transit: 'Moon overhead',
  lowerTransit: 'Moon underfoot',
};

function describeTiming(window: SolunarWindow, slots: readonly HourSlot[], now: Instant): string | null {
  if (window.end <= now) return 'Passed';
  if (containsInstant(window, now)) return 'Now';
  if (!slots.some((slot) => slot.isNight)) return null;
  return slots.every((slot) => slot.isNight) ? 'Dark' : 'Partly dark';
}

/** Names the day of a window that starts before `date`: "Thu 11:24 PM – 1:24 AM". */
function formatWindow(window: SolunarWindow, date: LocalDate, timeZone: string): string {
  const startDate = getLocalDate(window.start, timeZone);
  const timeText = formatClockInterval(window, timeZone);
  return startDate === date ? timeText : `${formatShortWeekday(startDate)} ${timeText}`;
}

interface WindowRowProps {
  window: SolunarWindow;
  /** The day that the window belongs to. */
  date: LocalDate;
  forecast: RatedForecast;
  timeZone: string;
}

/** Opens the hour that sets the window's rating. */
function WindowRow({ window, date, forecast, timeZone }: WindowRowProps): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const isCompact = useIsCompact();
  const slots = listSlotsWithin(forecast.slots, window);
  const timing = useAppData((state) => describeTiming(window, slots, state.now));
  const intervalRating = rateInterval(slots, window);
  const worstSlot = slots.find((slot) => slot.rated?.rating === intervalRating.worstRating);
  const { isStale } = forecast;
  const isMajor = window.kind === 'major';
  const timeText = formatWindow(window, date, timeZone);
  const eventText = `${capitalize(window.kind)} · ${EVENT_NAMES[window.event]}`;
  const sentences = [
    eventText,
    timeText,
    timing,
    `Paddling: ${describeIntervalRating(intervalRating, isStale)}`,
  ];

  return (
    <Touchable
      label={sentences.filter(Boolean).join('. ')}
      onPress={() =>
        navigation.navigate('HourDetail', { time: worstSlot?.time ?? floorToHour(window.start) })
      }
      style={styles.row}
    >
      <View style={[styles.iconTile, { backgroundColor: isMajor ? palette.accent : palette.surfaceRaised }]}>
        <Fish size={SIZES.icon} color={isMajor ? palette.onAccent : palette.accent} />
      </View>
      <View style={[layout.fill, !isCompact && layout.row]}>
        <View style={!isCompact && layout.fill}>
          <AppText variant="bodyStrong">{timeText}</AppText>
          <AppText variant="detail" isSecondary>
            {eventText}
          </AppText>
          {isPartlyForecast(intervalRating) && <AppText variant="caption">{PARTLY_FORECAST_TEXT}</AppText>}
        </View>
        <View style={isCompact ? styles.ratingRow : styles.ratingColumn}>
          <IntervalRatingPill intervalRating={intervalRating} isStale={isStale} />
          {timing !== null && (
            <AppText variant="caption" isSecondary={timing !== 'Now'}>
              {timing}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

interface SolunarWindowsProps extends Omit<WindowRowProps, 'window'> {
  windows: readonly SolunarWindow[];
}

export function SolunarWindows({ windows, ...rowProps }: SolunarWindowsProps): ReactElement {
  return (
    <>
      <SectionCaption>Bite times · paddling rating</SectionCaption>
      <ListCard>
        {windows.map((window) => (
          <WindowRow key={`${window.event} ${window.start}`} window={window} {...rowProps} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  iconTile: { padding: 7, borderRadius: 10 },
  ratingColumn: { alignItems: 'center' },
  ratingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
  },
});
