import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { NotificationsDeniedNotice } from '@/components/NotificationsDeniedNotice';
import { describeRating, RATING_ICONS } from '@/components/RatingPill';
import type { SavedLocation } from '@/domain/location';
import { clamp } from '@/domain/numbers';
import { getSessionEnd, type PaddleSession } from '@/domain/paddleSession';
import { formatClockTime, formatDuration } from '@/domain/timeText';
import { useActions, useAppData } from '@/hooks/useAppStore';
import { useRatedForecast } from '@/hooks/useForecast';
import { useActiveLocation } from '@/hooks/useLocations';
import { useNow } from '@/hooks/useNow';
import { useActiveSession } from '@/hooks/useSession';
import { selectWatchedLocation } from '@/store/selectors/locations';
import { DENSE_SPACING, getTone, RADIUS, SPACING, usePalette } from '@/theme';

interface CountdownProps {
  session: PaddleSession;
  location: SavedLocation;
}

function Countdown({ session, location }: CountdownProps): ReactElement {
  const palette = usePalette();
  const now = useNow();
  const end = getSessionEnd(session);
  const elapsedFraction = clamp((now - session.startedAt) / (end.time - session.startedAt), 0, 1);
  const isAfterSunset = session.sunsetAt !== null && end.time > session.sunsetAt;
  const endText = `${end.reason === 'sunset' ? 'at sunset, ' : ''}${formatClockTime(end.time, location.timeZone)}${isAfterSunset ? ', after sunset' : ''}`;

  return (
    <>
      <View accessible style={layout.spreadRow}>
        <AppText variant="screenTitle">{formatDuration(end.time - now)} left</AppText>
        <AppText variant="detail" isSecondary>
          Ends {endText}
        </AppText>
      </View>
      <View style={[styles.track, { backgroundColor: palette.surfaceRaised }]}>
        <View
          style={[styles.track, { width: `${elapsedFraction * 100}%`, backgroundColor: palette.accent }]}
        />
      </View>
    </>
  );
}

/** Keeps the session's own rating in view while Now shows another launch. */
function WatchedLaunchLink({ location }: { location: SavedLocation }): ReactElement {
  const { activateLocation } = useActions();
  const { upcomingSlots, isStale } = useRatedForecast(location);
  const rating = upcomingSlots[0]?.rated?.rating ?? null;
  return (
    <Banner
      tone={getTone(rating, isStale)}
      icon={rating ? RATING_ICONS[rating] : CircleDashed}
      title={`Where you are paddling: ${describeRating(rating, isStale)}`}
      lines={[`Show ${location.name}`]}
      onPress={() => activateLocation(location.id)}
    />
  );
}

export function SessionBanner(): ReactElement | null {
  const { accent } = usePalette();
  const { extendSession, stopSession } = useActions();
  const session = useActiveSession();
  const location = useAppData(selectWatchedLocation);
  const activeLocation = useActiveLocation();
  if (!session || !location) return null;
  const checkText =
    session.lastCheckAt === null
      ? 'No check yet.'
      : `Last check ${formatClockTime(session.lastCheckAt, location.timeZone)}.`;

  return (
    <>
      <Card style={[styles.card, { borderColor: accent }]}>
        <AppText role="heading" variant="label" color={accent} style={styles.heading}>
          {location.id === activeLocation.id ? 'Paddling mode on' : `Paddling mode on at ${location.name}`}
        </AppText>
        <Countdown session={session} location={location} />
        <AppText variant="detail" isSecondary>
          {checkText} Keep Skeg open: your phone may skip checks in the background.
        </AppText>
        <View style={styles.buttons}>
          <Button
            label="Extend 1 h"
            variant="outline"
            icon={Plus}
            isSmall
            onPress={extendSession}
            style={styles.button}
          />
          <Button label="Stop" icon={Square} isSmall onPress={stopSession} style={styles.button} />
        </View>
      </Card>
      {location.id !== activeLocation.id && <WatchedLaunchLink location={location} />}
      <NotificationsDeniedNotice />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: DENSE_SPACING.lg, borderWidth: 2 },
  heading: { marginBottom: -SPACING.xs },
  track: { height: 6, borderRadius: RADIUS.full },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
