import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { FORECAST_STATUS_TITLES } from '@/components/forecast/forecastStatusText';
import { IconButton } from '@/components/IconButton';
import type { SavedLocation } from '@/domain/location';
import { useActions } from '@/hooks/useAppStore';
import { useForecastStatus } from '@/hooks/useForecast';

const LINES = ["Bite times still work, but they aren't rated for paddling."];

/** A banner in place of the full-screen placeholder, because the sun and moon need no forecast. */
export function NoForecastNotice({ location }: { location: SavedLocation }): ReactElement {
  const { refreshActiveLocation } = useActions();
  const { failure, isLoading, isRefreshing } = useForecastStatus(location);
  if (isLoading)
    return <Banner tone="Stale" icon={CloudDownload} title={FORECAST_STATUS_TITLES.loading} lines={LINES} />;
  return (
    <Banner
      tone="Stale"
      icon={CloudOff}
      title={failure === 'offline' ? FORECAST_STATUS_TITLES.needsConnection : FORECAST_STATUS_TITLES.failed}
      lines={LINES}
      action={
        <IconButton
          label="Try again"
          icon={RefreshCw}
          isBusy={isRefreshing}
          onPress={refreshActiveLocation}
        />
      }
    />
  );
}
