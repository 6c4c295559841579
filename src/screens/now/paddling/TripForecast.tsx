import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Globe from 'lucide-react-native/icons/globe';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { ALERT_CHECK_TITLES } from '@/components/forecast/alertCheckText';
import { ForecastNotices } from '@/components/forecast/ForecastNotices';
import { RATING_ICONS } from '@/components/RatingPill';
import { describeAlertTiming } from '@/domain/alertText';
import type { SavedLocation } from '@/domain/location';
import { formatCount } from '@/domain/timeText';
import type { TripSummary } from '@/domain/tripSummary';
import { useAlertCheck, useAlerts } from '@/hooks/useAlerts';
import { useAppData } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { selectIsOutsideUs } from '@/store/selectors/alerts';
import { getTone } from '@/theme';

interface TripForecastProps {
  location: SavedLocation;
  trip: TripSummary;
  isStale: boolean;
}

/** Every active alert is listed, because Start records each as announced. */
export function TripForecast({ location, trip, isStale }: TripForecastProps): ReactElement {
  const now = useNow();
  const alerts = useAlerts(location);
  const isCheckingAlerts = useAlertCheck(location).status === 'checking';
  const isOutsideUs = useAppData((state) => selectIsOutsideUs(state, location));
  return (
    <>
      <Banner
        tone={getTone(trip.rating, isStale)}
        icon={trip.rating ? RATING_ICONS[trip.rating] : CircleDashed}
        title={trip.title}
        lines={isCheckingAlerts ? [trip.detail, `${ALERT_CHECK_TITLES.checking}…`] : [trip.detail]}
      />
      {isOutsideUs && <Banner tone="Caution" icon={Globe} title={ALERT_CHECK_TITLES.outsideUs} />}
      {alerts.length > 0 && (
        <Banner
          tone={alerts.some((alert) => alert.ratingEffect === 'Avoid') ? 'Avoid' : 'Caution'}
          icon={Siren}
          title={formatCount(alerts.length, 'active alert')}
          lines={alerts.map((alert) => describeAlertTiming(alert, location.timeZone, now))}
        />
      )}
      <ForecastNotices location={location} />
    </>
  );
}
