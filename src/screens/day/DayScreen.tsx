import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';

import { DayPicker } from '@/components/DayPicker';
import { EmptyState } from '@/components/EmptyState';
import { ForecastNotices } from '@/components/forecast/ForecastNotices';
import { ForecastPlaceholder } from '@/components/forecast/ForecastPlaceholder';
import { describeIntervalRating } from '@/components/IntervalRatingPill';
import { NO_FORECAST_TEXT, RatingIcon } from '@/components/RatingPill';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { getOverallRating, type RatedDay } from '@/domain/rateForecast';
import { describeSunEvents } from '@/domain/sunText';
import { formatLongDate } from '@/domain/timeText';
import { useActions } from '@/hooks/useAppStore';
import { useRatedForecast } from '@/hooks/useForecast';
import { useActiveLocation } from '@/hooks/useLocations';
import type { StackScreenProps } from '@/navigation/routes';
import { getTone, usePalette } from '@/theme';

import { DayBestWindow } from './DayBestWindow';
import { DayCharts } from './DayCharts';
import { HourRows } from './HourRows';

const SKELETON_HEIGHTS = [70, 120, 200, 200];

function DayRatingIcon({ day, isStale }: { day: RatedDay; isStale: boolean }): ReactElement {
  const rating = getOverallRating(day.summary);
  return <RatingIcon rating={rating} color={usePalette().tones[getTone(rating, isStale)].text} />;
}

export function DayScreen({ navigation, route }: StackScreenProps<'Day'>): ReactElement | null {
  const { refreshActiveLocation } = useActions();
  const location = useActiveLocation();
  const { days, hasForecast, isStale, currentHourStart } = useRatedForecast(location);
  // At midnight the day on screen leaves the outlook, and today takes its place.
  const day = days.find(({ forecast }) => forecast.date === route.params.date) ?? days[0];
  if (!day) return null;

  const { date } = day.forecast;
  const { timeZone } = location;
  const dayProps = { day, timeZone, currentHourStart, isStale };
  const header = (
    <StackHeader title={formatLongDate(date)} subtitle={describeSunEvents(day.forecast, timeZone)} />
  );

  if (!hasForecast) {
    return (
      <Screen header={header} onRefresh={refreshActiveLocation}>
        <ForecastPlaceholder location={location} skeletonHeights={SKELETON_HEIGHTS} />
      </Screen>
    );
  }

  return (
    <Screen header={header} onRefresh={refreshActiveLocation}>
      <DayPicker
        options={days.map((option) => ({
          date: option.forecast.date,
          marker: <DayRatingIcon day={option} isStale={isStale} />,
          markerLabel: describeIntervalRating(option.summary, isStale),
        }))}
        selectedDate={date}
        onSelect={(selectedDate) => navigation.setParams({ date: selectedDate })}
      />
      <ForecastNotices
        location={location}
        slots={day.slots}
        onOpenAlerts={() => navigation.navigate('Alerts')}
      />
      {day.forecast.hours.length > 0 ? (
        <>
          <DayBestWindow {...dayProps} />
          {/* The key resets the cursor for each day. */}
          <DayCharts key={day.forecast.interval.start} {...dayProps} />
          <HourRows {...dayProps} />
        </>
      ) : (
        <EmptyState
          icon={CircleDashed}
          title={NO_FORECAST_TEXT}
          message="Skeg has no forecast for this day yet, so it isn't rated. Check again closer to the day."
        />
      )}
    </Screen>
  );
}
