import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ForecastNotices } from '@/components/forecast/ForecastNotices';
import { IconButton } from '@/components/IconButton';
import { NO_FORECAST_TEXT } from '@/components/RatingPill';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { getLocalDate } from '@/domain/localTime';
import { HOUR_MS } from '@/domain/time';
import { formatTime, formatWeekday, formatZoneAbbreviation } from '@/domain/timeText';
import { useRatedForecast } from '@/hooks/useForecast';
import { useActiveLocation } from '@/hooks/useLocations';
import type { StackScreenProps } from '@/navigation/routes';

import { FactorList } from './FactorList';
import { HourReadings } from './HourReadings';
import { HourSummaryCard } from './HourSummaryCard';

export function HourDetailScreen({ navigation, route }: StackScreenProps<'HourDetail'>): ReactElement {
  const { time } = route.params;
  const location = useActiveLocation();
  const { slots, isStale, currentHourStart } = useRatedForecast(location);
  const { timeZone } = location;
  const hour = slots.find((slot) => slot.time === time)?.rated;

  const buildStepProps = (targetTime: number): { isDisabled: boolean; onPress: () => void } => ({
    isDisabled: !slots.some((slot) => slot.time === targetTime),
    onPress: () => navigation.setParams({ time: targetTime }),
  });

  const header = (
    <StackHeader
      title={`${formatTime(time, timeZone)}, ${formatWeekday(getLocalDate(time, timeZone))}`}
      subtitle={`${location.name} · ${formatZoneAbbreviation(time, timeZone)}`}
    >
      <IconButton label="Previous hour" icon={ChevronUp} {...buildStepProps(time - HOUR_MS)} />
      <IconButton label="Next hour" icon={ChevronDown} {...buildStepProps(time + HOUR_MS)} />
    </StackHeader>
  );

  return (
    <Screen header={header}>
      <ForecastNotices location={location} slots={slots.filter((slot) => slot.time === time)} />
      {hour ? (
        <>
          <HourSummaryCard hour={hour} isStale={isStale} />
          <FactorList hour={hour} timeZone={timeZone} isStale={isStale} />
          <HourReadings location={location} hour={hour.forecast} isCurrentHour={time === currentHourStart} />
        </>
      ) : (
        <EmptyState
          icon={CircleDashed}
          title={NO_FORECAST_TEXT}
          message={
            time < currentHourStart
              ? 'This hour has passed, and Skeg has no forecast saved for it.'
              : "Skeg has no forecast for this hour, so it isn't rated."
          }
        />
      )}
    </Screen>
  );
}
