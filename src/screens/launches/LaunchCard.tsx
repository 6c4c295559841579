import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/AppText';
import { FORECAST_STATUS_TITLES } from '@/components/forecast/forecastStatusText';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { WATER_TYPE_NAMES } from '@/components/locationText';
import { describeRating, RatingPill } from '@/components/RatingPill';
import { Touchable } from '@/components/Touchable';
import type { SavedLocation, WaterType } from '@/domain/location';
import { formatPreciseQuantity, type UnitSystem } from '@/domain/units';
import { useAppData } from '@/hooks/useAppStore';
import { useForecastStatus, useRatedForecast } from '@/hooks/useForecast';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useWaterType } from '@/hooks/useLocations';
import { useUnits } from '@/hooks/usePreferences';
import { RADIUS, SIZES, SPACING, usePalette } from '@/theme';

import { describeRatingChanges, LaunchHours } from './LaunchHours';
import { NOTICE_KINDS, selectLaunchNotices } from './launchNotices';
import { NoticeLine } from './NoticeLine';

/** "20833 · Sheltered · Water 58°F" */
function describeLaunch(location: SavedLocation, waterType: WaterType | null, units: UnitSystem): string {
  const water = location.waterTemperature;
  return [
    location.source === 'gps' ? 'Follows you' : location.zip,
    waterType && WATER_TYPE_NAMES[waterType],
    water && `Water\u00A0${formatPreciseQuantity(water.tempF, 'temperature', units)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface LaunchCardProps {
  location: SavedLocation;
  isActive: boolean;
  showsZone: boolean;
  onSelect: () => void;
  onOpenMenu: () => void;
}

export function LaunchCard({
  location,
  isActive,
  showsZone,
  onSelect,
  onOpenMenu,
}: LaunchCardProps): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompact();
  const { upcomingSlots, hasForecast, isStale } = useRatedForecast(location);
  const isLoading = useForecastStatus(location).isLoading;
  const noticeTexts = useAppData(useShallow((state) => selectLaunchNotices(state, location)));
  const notices = NOTICE_KINDS.flatMap((kind) =>
    noticeTexts[kind] ? [{ kind, text: noticeTexts[kind] }] : [],
  );
  const subtitle = describeLaunch(location, useWaterType(location), useUnits());
  const rating = upcomingSlots[0]?.rated?.rating ?? null;
  const summary = [
    `${location.name}: ${isLoading ? FORECAST_STATUS_TITLES.loading : describeRating(rating, isStale)}`,
    hasForecast && describeRatingChanges(upcomingSlots, location.timeZone),
    ...notices.map(({ text }) => text),
    subtitle,
  ];

  return (
    <View>
      <Touchable
        label={summary.filter(Boolean).join('. ')}
        aria-selected={isActive}
        aria-busy={isLoading}
        onPress={onSelect}
        style={[
          styles.card,
          { backgroundColor: palette.surface, borderColor: isActive ? palette.accent : palette.border },
          isActive && styles.activeCard,
        ]}
      >
        <View style={[styles.header, !isCompact && styles.wideHeader]}>
          <View style={!isCompact && layout.fill}>
            <AppText variant="heading">{location.name}</AppText>
            <AppText variant="detail" isSecondary>
              {subtitle}
            </AppText>
          </View>
          {!isLoading && (
            <View style={!isCompact && styles.wideRating}>
              <RatingPill rating={rating} isStale={isStale} />
            </View>
          )}
        </View>
        {isLoading && (
          <View style={[layout.row, styles.skeleton, { backgroundColor: palette.surfaceRaised }]}>
            <ActivityIndicator color={palette.accent} />
            <AppText variant="label" isSecondary style={layout.fill}>
              {FORECAST_STATUS_TITLES.loading}
            </AppText>
          </View>
        )}
        {hasForecast && (
          <LaunchHours
            slots={upcomingSlots}
            timeZone={location.timeZone}
            isStale={isStale}
            showsZone={showsZone}
          />
        )}
        {notices.length > 0 && (
          <View style={styles.notices}>
            {notices.map((notice) => (
              <NoticeLine key={notice.kind} {...notice} />
            ))}
          </View>
        )}
      </Touchable>
      {/* A sibling of the card, because a screen reader cannot reach a button inside another. */}
      <View style={styles.menuButton}>
        <IconButton
          label={`Edit or remove ${location.name}`}
          icon={EllipsisVertical}
          plainColor={palette.secondaryText}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  // The padding gives up what the thicker outline takes, so that the bars of all cards line up.
  activeCard: { borderWidth: 2, paddingHorizontal: SPACING.lg - 1, paddingVertical: SPACING.md - 1 },
  header: { alignItems: 'flex-start', gap: SPACING.sm, paddingRight: SIZES.touchTarget - SPACING.xl },
  wideHeader: { flexDirection: 'row' },
  // Level with the menu button, however many lines the name takes.
  wideRating: { minHeight: SIZES.touchTarget - SPACING.xs, justifyContent: 'center' },
  skeleton: { padding: SPACING.md, borderRadius: RADIUS.control },
  notices: { gap: SPACING.xs },
  menuButton: { position: 'absolute', top: SPACING.md - 1, right: 0 },
});
