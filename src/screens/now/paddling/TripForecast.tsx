import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { ForecastNotices } from '@/components/forecast/ForecastNotices';
import { RATING_ICONS } from '@/components/RatingPill';
import { getAlertTone } from '@/domain/alerts';
import { describeAlertTiming } from '@/domain/alertText';
import type { SavedLocation } from '@/domain/location';
import { formatCount } from '@/domain/text';
import type { TripSummary } from '@/domain/tripSummary';
import { useAlerts } from '@/hooks/useAlerts';
import { useNow } from '@/hooks/useNow';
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
  return (
    <>
      <Banner
        tone={getTone(trip.rating, isStale)}
        icon={trip.rating ? RATING_ICONS[trip.rating] : CircleDashed}
        title={trip.title}
        lines={[trip.detail]}
      />
      {alerts.length > 0 && (
        <Banner
          tone={getAlertTone(alerts)}
          icon={Siren}
          title={formatCount(alerts.length, 'active alert')}
          lines={alerts.map((alert) => describeAlertTiming(alert, location.timeZone, now))}
        />
      )}
      <ForecastNotices location={location} />
    </>
  );
}
