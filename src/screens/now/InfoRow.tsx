import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import type { SavedLocation } from '@/domain/location';
import { getPressureTrend, type PressureTrend } from '@/domain/observations';
import { capitalize } from '@/domain/text';
import { DAY_MS, type Instant } from '@/domain/time';
import { formatClockTime } from '@/domain/timeText';
import { formatPreciseQuantity } from '@/domain/units';
import { useAppData } from '@/hooks/useAppStore';
import { useCurrentPressure } from '@/hooks/useForecast';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useUnits } from '@/hooks/usePreferences';
import type { RatedForecast } from '@/store/selectors/forecast';
import { DENSE_SPACING, SIZES, SPACING, usePalette } from '@/theme';

const TREND_ICONS: Record<PressureTrend, LucideIcon> = {
  rising: ArrowUpRight,
  steady: ArrowRight,
  falling: ArrowDownRight,
};

interface Reading {
  title: string;
  value: string;
  icon?: LucideIcon;
}

function getPressureReading(changeMb: number | null): Reading {
  if (changeMb === null) return { title: 'Pressure', value: 'Not available' };
  const trend = getPressureTrend(changeMb);
  return { title: 'Pressure', value: capitalize(trend), icon: TREND_ICONS[trend] };
}

/** Whichever of sunrise and sunset comes next. */
function getSunReading({ days, upcomingSlots }: RatedForecast, timeZone: string, now: Instant): Reading {
  const [next] = days
    .flatMap(({ forecast }) => [
      { title: 'Sunrise', icon: Sunrise, time: forecast.sunrise ?? -Infinity },
      { title: 'Sunset', icon: Sunset, time: forecast.sunset ?? -Infinity },
    ])
    .filter(({ time }) => time > now && time < now + DAY_MS)
    .sort((first, second) => first.time - second.time);
  if (!next) return { title: upcomingSlots[0]?.isNight ? 'Sunrise' : 'Sunset', value: 'None today' };
  return { title: next.title, icon: next.icon, value: formatClockTime(next.time, timeZone) };
}

function ReadingText({
  title,
  value,
  icon: Icon,
  isLink = false,
}: Reading & { isLink?: boolean }): ReactElement {
  const { accent } = usePalette();
  return (
    <>
      <AppText variant="label" isSecondary>
        {title}
      </AppText>
      <View style={layout.tightRow}>
        {Icon && <Icon size={SIZES.iconDense} color={accent} />}
        <AppText variant="detailStrong" color={isLink ? accent : undefined} style={layout.shrink}>
          {value}
        </AppText>
      </View>
    </>
  );
}

interface InfoRowProps {
  location: SavedLocation;
  forecast: RatedForecast;
}

export function InfoRow({ location, forecast }: InfoRowProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const isCompact = useIsCompact();
  const pressure = getPressureReading(useCurrentPressure(location).changeMb);
  const sun = useAppData(useShallow((state) => getSunReading(forecast, location.timeZone, state.now)));
  const water = location.waterTemperature
    ? formatPreciseQuantity(location.waterTemperature.tempF, 'temperature', units)
    : 'Not set';
  const cellStyle = isCompact ? styles.stackedCell : styles.cell;
  const dividerStyle = [
    isCompact ? styles.rowDivider : styles.columnDivider,
    { backgroundColor: usePalette().border },
  ];

  return (
    <Card style={[styles.card, !isCompact && styles.columns]}>
      <View accessible aria-label={`Pressure: ${pressure.value}`} style={cellStyle}>
        <ReadingText {...pressure} />
      </View>
      <View style={dividerStyle} />
      <View accessible aria-label={`${sun.title}: ${sun.value}`} style={cellStyle}>
        <ReadingText {...sun} />
      </View>
      <View style={dividerStyle} />
      <Touchable
        label={`Water temperature: ${water}`}
        onPress={() => navigation.navigate('LaunchEditor', { locationId: location.id })}
        style={cellStyle}
      >
        <ReadingText title="Water" value={water} icon={Thermometer} isLink />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: DENSE_SPACING.lg, paddingVertical: DENSE_SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1, justifyContent: 'center', gap: 2 },
  stackedCell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: SIZES.touchTarget,
  },
  columnDivider: { width: 1, marginVertical: SPACING.xs },
  rowDivider: { height: 1 },
});
