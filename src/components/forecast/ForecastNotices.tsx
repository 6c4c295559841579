import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { SavedLocation } from '@/domain/location';
import type { HourSlot } from '@/domain/rateForecast';
import { type Instant, isOlderThan, MINUTE_MS } from '@/domain/time';
import { useAlertCheck } from '@/hooks/useAlerts';
import { useForecastStatus, useRatedForecast } from '@/hooks/useForecast';
import { useNow } from '@/hooks/useNow';

import { PositionNotice } from './PositionNotice';
import { Banner } from '../Banner';
import {
  ALERT_CHECK_TITLES,
  describeLastAlertCheck,
  INCOMPLETE_ALERTS_MESSAGE,
  INCOMPLETE_ALERTS_TITLE,
} from './alertCheckText';
import {
  describeOfflineData,
  describeStaleAge,
  FORECAST_STATUS_TITLES,
  STALE_ADVICE,
} from './forecastStatusText';

// A routine recheck of alerts shows no banner, which would move the screen every few minutes.
const ROUTINE_CHECK_MAX_AGE_MS = 10 * MINUTE_MS;

interface ForecastNoticesProps {
  location: SavedLocation;
  /** The hours on screen, when they can be later than the next twelve. */
  slots?: readonly HourSlot[];
  /** Now's rating card says by itself what is stale or still loading. */
  hasRatingCard?: boolean;
  onOpenAlerts?: () => void;
}

function ConnectionNotices({ location, onOpenAlerts }: ForecastNoticesProps): ReactElement {
  const now = useNow();
  const { failure, fetchedAt, isOffline } = useForecastStatus(location);
  const alertCheck = useAlertCheck(location);
  const hasAlertFailure = alertCheck.status === 'failed';
  const lastCheckText = describeLastAlertCheck(alertCheck, location.timeZone, now);

  return (
    <>
      {isOffline && fetchedAt !== null && (
        <Banner
          tone="Stale"
          icon={WifiOff}
          title={describeOfflineData(fetchedAt, location.timeZone, now)}
          lines={[
            ...(failure === 'offline' ? [] : ['The weather service is not answering.']),
            ...(hasAlertFailure ? [`${ALERT_CHECK_TITLES.failed}. ${lastCheckText}`] : []),
          ]}
          onPress={hasAlertFailure ? onOpenAlerts : undefined}
        />
      )}
      {hasAlertFailure && !isOffline && (
        <Banner
          tone="Caution"
          icon={BellOff}
          title={ALERT_CHECK_TITLES.failed}
          lines={[lastCheckText]}
          onPress={onOpenAlerts}
        />
      )}
      {alertCheck.isIncomplete && (
        <Banner
          tone="Caution"
          icon={BellOff}
          title={INCOMPLETE_ALERTS_TITLE}
          lines={[INCOMPLETE_ALERTS_MESSAGE]}
          onPress={onOpenAlerts}
        />
      )}
    </>
  );
}

function StaleNotice({ staleSince }: { staleSince: Instant }): ReactElement {
  return (
    <Banner tone="Stale" icon={Clock} title={describeStaleAge(staleSince, useNow())} lines={[STALE_ADVICE]} />
  );
}

function PendingNotice({ location }: { location: SavedLocation }): ReactElement | null {
  const now = useNow();
  const { status, checkedAt } = useAlertCheck(location);
  const { isWaterPending } = useForecastStatus(location);
  const areAlertsUnknown =
    status === 'checking' && (checkedAt === null || isOlderThan(checkedAt, ROUTINE_CHECK_MAX_AGE_MS, now));
  if (!areAlertsUnknown && !isWaterPending) return null;
  const title = areAlertsUnknown ? ALERT_CHECK_TITLES.checking : FORECAST_STATUS_TITLES.waterPending;
  return <Banner tone="Stale" icon={CloudDownload} title={title} lines={['Ratings may get worse.']} />;
}

/** Everything that the ratings on a screen do not know. Every screen with ratings shows it. */
export function ForecastNotices(props: ForecastNoticesProps): ReactElement {
  const { staleSince, currentHourStart } = useRatedForecast(props.location);
  const { isLimited, isWaterUnchecked } = useForecastStatus(props.location);
  const hasLandOnlyHour = props.slots?.some(
    ({ time, rated }) => time >= currentHourStart && rated?.lacksWaterForecast,
  );
  return (
    <>
      <PositionNotice location={props.location} />
      <ConnectionNotices {...props} />
      {!props.hasRatingCard && <PendingNotice location={props.location} />}
      {staleSince !== null && !props.hasRatingCard && <StaleNotice staleSince={staleSince} />}
      {isLimited && (
        <Banner
          tone="Caution"
          icon={CloudAlert}
          title={FORECAST_STATUS_TITLES.limited}
          lines={["Gusts and storm chance didn't load from the weather service."]}
        />
      )}
      {(isWaterUnchecked || hasLandOnlyHour) && (
        <Banner
          tone="Caution"
          icon={Waves}
          title={FORECAST_STATUS_TITLES.waterUnchecked}
          lines={['Wind and waves on open water may be worse than this rating.']}
        />
      )}
    </>
  );
}
