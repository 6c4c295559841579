import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import type { SavedLocation } from '@/domain/location';
import { useActions } from '@/hooks/useAppStore';
import { useForecastStatus } from '@/hooks/useForecast';
import type { FailureKind } from '@/store/state';

import { EmptyState } from '../EmptyState';
import { Skeleton } from '../Skeleton';
import { FORECAST_STATUS_TITLES } from './forecastStatusText';

const SERVICE_FAILURE = {
  icon: CloudAlert,
  title: FORECAST_STATUS_TITLES.failed,
  message: 'The weather service is not answering. Try again in a minute.',
};

const FAILURE_STATES: Record<FailureKind, { icon: LucideIcon; title: string; message: string }> = {
  offline: {
    icon: CloudOff,
    title: FORECAST_STATUS_TITLES.needsConnection,
    message: 'Once it loads, Skeg keeps it on your phone for when you have no signal.',
  },
  unavailable: SERVICE_FAILURE,
  unreadable: SERVICE_FAILURE,
  outsideCoverage: {
    icon: MapPinOff,
    title: 'No forecast for this spot',
    message:
      'The US National Weather Service covers the US and its near-shore waters. Choose another launch.',
  },
};

interface ForecastPlaceholderProps {
  /** The active location. */
  location: SavedLocation;
  skeletonHeights: readonly number[];
}

/** Stands in for a screen's content while `hasForecast` is false. */
export function ForecastPlaceholder({ location, skeletonHeights }: ForecastPlaceholderProps): ReactElement {
  const { refreshActiveLocation } = useActions();
  const { failure, isLoading, isRefreshing } = useForecastStatus(location);
  if (isLoading) return <Skeleton label={FORECAST_STATUS_TITLES.loading} blockHeights={skeletonHeights} />;
  // With no failure, NWS answered with hours that have all passed.
  return (
    <EmptyState
      {...FAILURE_STATES[failure ?? 'unavailable']}
      action={{ label: 'Try again', onPress: refreshActiveLocation, isBusy: isRefreshing }}
    />
  );
}
