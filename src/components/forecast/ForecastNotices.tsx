import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { SavedLocation } from '@/domain/location';
import type { Instant } from '@/domain/time';
import { formatAge, formatDayAndTime } from '@/domain/timeText';
import { useAlertCheck } from '@/hooks/useAlerts';
import { useForecastStatus, useRatedForecast } from '@/hooks/useForecast';
import { useNow } from '@/hooks/useNow';

import { Banner } from '../Banner';
import {
  ALERT_CHECK_TITLES,
  describeLastAlertCheck,
  INCOMPLETE_ALERTS_MESSAGE,
  INCOMPLETE_ALERTS_TITLE,
} from './alertCheckText';

export const STALE_ADVICE = 'Conditions may have changed. Reconnect before you launch.';

export function describeStaleAge(staleSince: Instant, now: Instant): string {
  return staleSince > now ? 'Stale · age unknown' : `Stale · ${formatAge(now - staleSince)} old`;
}

interface ForecastNoticesProps {
  location: SavedLocation;
  /** The screen marks stale ratings in its own way. */
  hidesStaleNotice?: boolean;
  onOpenAlerts?: () => void;
}

function ConnectionNotices({ location, onOpenAlerts }: ForecastNoticesProps): ReactElement {
  const now = useNow();
  const { failure, fetchedAt, isLimited } = useForecastStatus(location);
  const alertCheck = useAlertCheck(location);
  const hasAlertFailure = alertCheck.status === 'failed';
  const lastCheckText = describeLastAlertCheck(alertCheck, location.timeZone, now);
  // A limited forecast has its own notice that the weather service failed.
  const isOffline = fetchedAt !== null && (failure === 'offline' || (failure !== null && !isLimited));

  return (
    <>
      {isOffline && (
        <Banner
          tone="Stale"
          icon={WifiOff}
          title={`Offline – data from ${formatDayAndTime(fetchedAt, location.timeZone, now)}`}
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

/** Everything that the ratings on a screen do not know. Every screen with ratings shows it. */
export function ForecastNotices(props: ForecastNoticesProps): ReactElement {
  const { staleSince } = useRatedForecast(props.location);
  const { isLimited, isWaterUnchecked } = useForecastStatus(props.location);
  return (
    <>
      <ConnectionNotices {...props} />
      {staleSince !== null && !props.hidesStaleNotice && <StaleNotice staleSince={staleSince} />}
      {isLimited && (
        <Banner
          tone="Caution"
          icon={CloudAlert}
          title="Limited forecast"
          lines={["Gusts and storm chance didn't load from the weather service."]}
        />
      )}
      {isWaterUnchecked && (
        <Banner
          tone="Caution"
          icon={Waves}
          title="The water was not checked"
          lines={['Wind and waves on open water may be worse than this rating.']}
        />
      )}
    </>
  );
}
