import Flashlight from 'lucide-react-native/icons/flashlight';
import Play from 'lucide-react-native/icons/play';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import { type ReactElement, useState } from 'react';

import { AlertsPreferenceRow } from '@/components/AlertsPreferenceRow';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { SwitchRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { TripHoursCard } from '@/components/TripHoursCard';
import type { SavedLocation } from '@/domain/location';
import {
  DEFAULT_TIMEOUT_HOURS,
  getSessionEnd,
  getSessionTiming,
  hasSunsetPassed,
} from '@/domain/paddleSession';
import { listSlotsWithin } from '@/domain/rateForecast';
import { formatClockTime, formatDayAndTime } from '@/domain/timeText';
import { summarizeTrip, type TripSummary } from '@/domain/tripSummary';
import { useActions, useAppData } from '@/hooks/useAppStore';
import { useRatedForecast } from '@/hooks/useForecast';
import { useNow } from '@/hooks/useNow';
import { usePreferences } from '@/hooks/usePreferences';

import { TripForecast } from './TripForecast';

interface StartWarning {
  title: string;
  message: string;
}

function buildMovedWarning({ name }: SavedLocation): StartWarning {
  return {
    title: "You've moved",
    message: `The forecast for where you are now hasn't loaded, so Skeg would watch ${name}.`,
  };
}

/** Why Start needs a second confirmation; `null` when it does not. */
function getStartWarning(trip: TripSummary, isStale: boolean): StartWarning | null {
  const staleText = 'The forecast is stale, so conditions may have changed.';
  if (trip.rating === 'Avoid')
    return {
      title: trip.title,
      message: `${trip.detail} ${isStale ? staleText : 'This paddle goes beyond your limits.'}`,
    };
  return isStale ? { title: 'Start on old data?', message: staleText } : null;
}

interface PaddlingSheetProps {
  location: SavedLocation;
  onClose: () => void;
}

export function PaddlingSheet({ location, onClose }: PaddlingSheetProps): ReactElement {
  const { startSession, updatePreferences } = useActions();
  const { keepScreenOn } = usePreferences();
  const forecast = useRatedForecast(location);
  const now = useNow();
  const followsPhone = location.source === 'gps';
  // A session keeps its location, so it waits for the fix that may move it.
  const isAwaitingFix = useAppData((state) => followsPhone && state.isAwaitingFix);
  const hasMoved = useAppData((state) => followsPhone && state.position.status === 'moved');
  const [options, setOptions] = useState({ timeoutHours: DEFAULT_TIMEOUT_HOURS, autoOffSunset: true });
  const [isConfirming, setIsConfirming] = useState(false);

  const { timeZone } = location;
  const days = forecast.days.map((day) => day.forecast);
  const timing = getSessionTiming(options, days, now);
  const end = getSessionEnd(timing);
  const isAfterSunset = hasSunsetPassed(days, now);
  const { isStale } = forecast;
  const trip = summarizeTrip(listSlotsWithin(forecast.slots, { start: now, end: end.time }), timeZone);
  const startWarning = getStartWarning(trip, isStale) ?? (hasMoved ? buildMovedWarning(location) : null);
  const noSunsetText = isAfterSunset ? 'Off for this paddle' : 'No sunset this week';

  const handleStart = (): void => {
    void startSession(options);
    onClose();
  };

  return (
    <>
      <Sheet
        title="Paddling mode"
        subtitle={`Skeg checks ${location.name} every 10 minutes while it is open.`}
        onClose={onClose}
      >
        <TripHoursCard
          detail={`Ends ${end.reason === 'sunset' ? 'at sunset' : formatClockTime(end.time, timeZone)}`}
          hours={options.timeoutHours}
          onChange={(timeoutHours) => setOptions({ ...options, timeoutHours })}
        />
        <TripForecast location={location} trip={trip} isStale={isStale} />
        {isAfterSunset && (
          <Banner
            tone="Caution"
            icon={Flashlight}
            title="Sunset has already passed"
            lines={['Only the timer will end this paddle. Carry a white light.']}
          />
        )}
        <ListCard>
          <SwitchRow
            icon={Sunset}
            title="Switch off at sunset"
            detail={
              timing.sunsetAt === null ? noSunsetText : formatDayAndTime(timing.sunsetAt, timeZone, now)
            }
            isOn={timing.autoOffSunset}
            isDisabled={timing.sunsetAt === null}
            onChange={(autoOffSunset) => setOptions({ ...options, autoOffSunset })}
          />
          <AlertsPreferenceRow />
          <SwitchRow
            icon={Sun}
            title="Keep the screen on"
            isOn={keepScreenOn}
            onChange={(isOn) => updatePreferences({ keepScreenOn: isOn })}
          />
        </ListCard>
        <Button
          label={isAwaitingFix ? 'Confirming your position' : 'Start'}
          isBusy={isAwaitingFix}
          icon={Play}
          onPress={startWarning ? () => setIsConfirming(true) : handleStart}
        />
      </Sheet>
      {isConfirming && startWarning && (
        <ConfirmDialog
          {...startWarning}
          confirmLabel="Start anyway"
          cancelLabel="Not now"
          onConfirm={handleStart}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
