import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DayPicker } from '@/components/DayPicker';
import { ForecastNotices } from '@/components/forecast/ForecastNotices';
import { Screen } from '@/components/Screen';
import { LaunchTabHeader } from '@/components/ScreenHeader';
import { getLocalDate, type LocalDate } from '@/domain/localTime';
import { formatRelativeDay } from '@/domain/timeText';
import { useActions } from '@/hooks/useAppStore';
import { useRatedForecast } from '@/hooks/useForecast';
import { useActiveLocation } from '@/hooks/useLocations';

import { LureList } from './LureList';
import { NoForecastNotice } from './NoForecastNotice';
import { ScoreCard } from './ScoreCard';
import { ScoreDots } from './ScoreDots';
import { SolunarWindows } from './SolunarWindows';
import { useBiteDays } from './useBiteDays';

export function BiteScreen(): ReactElement | null {
  const navigation = useNavigation();
  const { refreshActiveLocation } = useActions();
  const location = useActiveLocation();
  const forecast = useRatedForecast(location);
  const biteDays = useBiteDays(location);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  // Today, until another day is picked and again once that day has passed.
  const biteDay = biteDays.find((day) => day.forecast.date === selectedDate) ?? biteDays[0];
  if (!biteDay) return null;

  const { date } = biteDay.forecast;
  const dayName = formatRelativeDay(date, getLocalDate(forecast.currentHourStart, location.timeZone));

  return (
    <Screen
      isTab
      header={<LaunchTabHeader title="Bite" subtitle={location.name} />}
      onRefresh={refreshActiveLocation}
    >
      <DayPicker
        options={biteDays.map((day) => ({
          date: day.forecast.date,
          marker: <ScoreDots score={day.score} />,
          markerLabel: `${day.score} bite`,
        }))}
        selectedDate={date}
        onSelect={setSelectedDate}
      />
      {forecast.hasForecast ? (
        <ForecastNotices location={location} onOpenAlerts={() => navigation.navigate('Alerts')} />
      ) : (
        <NoForecastNotice location={location} />
      )}
      <ScoreCard biteDay={biteDay} dayName={dayName} lat={location.lat} />
      <SolunarWindows
        windows={biteDay.windows}
        date={date}
        forecast={forecast}
        timeZone={location.timeZone}
      />
      <LureList day={biteDay.forecast} />
    </Screen>
  );
}
