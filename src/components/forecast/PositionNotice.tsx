import Globe from 'lucide-react-native/icons/globe';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { type Coordinates, getDistanceMi } from '@/domain/geo';
import type { SavedLocation } from '@/domain/location';
import { formatQuantity } from '@/domain/units';
import { useAppData } from '@/hooks/useAppStore';
import { useForecastStatus } from '@/hooks/useForecast';
import { useUnits } from '@/hooks/usePreferences';
import { selectIsOutsideUs } from '@/store/selectors/alerts';

import { POSITION_FAILURE_MESSAGES } from '../locationText';
import { ALERT_CHECK_TITLES } from './alertCheckText';
import { Banner } from '../Banner';

/** Says so whenever the forecast on screen may not be for where the phone is. */
export function PositionNotice({ location }: { location: SavedLocation }): ReactElement | null {
  const units = useUnits();
  const position = useAppData((state) => state.position);
  const isOutsideUs = useAppData((state) => selectIsOutsideUs(state, location));
  const hasForecast = useForecastStatus(location).fetchedAt !== null;
  const describeDistance = (fix: Coordinates): string =>
    `This forecast is for ${location.name}, ${formatQuantity(getDistanceMi(fix, location), 'distance', units)} from you.`;

  if (isOutsideUs) {
    const fix = 'fix' in position ? position.fix : location.outsideUsFix;
    return (
      <Banner
        tone="Caution"
        icon={Globe}
        title={ALERT_CHECK_TITLES.outsideUs}
        lines={fix ? [describeDistance(fix)] : []}
      />
    );
  }
  if (location.source !== 'gps' || !hasForecast) return null;
  if (position.status === 'moved')
    return (
      <Banner tone="Stale" icon={Navigation} title="You've moved" lines={[describeDistance(position.fix)]} />
    );
  if (position.status !== 'denied' && position.status !== 'unavailable') return null;
  return (
    <Banner
      tone="Stale"
      icon={LocateOff}
      title="Showing your last location"
      lines={[POSITION_FAILURE_MESSAGES[position.status]]}
    />
  );
}
