import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ForecastNotices } from '@/components/forecast/ForecastNotices';
import { ForecastPlaceholder } from '@/components/forecast/ForecastPlaceholder';
import { Screen } from '@/components/Screen';
import { LaunchTabHeader } from '@/components/ScreenHeader';
import { OUTLOOK_DAY_COUNT } from '@/domain/forecast';
import type { LocalDate } from '@/domain/localTime';
import { useActions } from '@/hooks/useAppStore';
import { useRatedForecast } from '@/hooks/useForecast';
import { useActiveLocation } from '@/hooks/useLocations';

import { BestWindowCard } from './BestWindowCard';
import { DayRow } from './DayRow';

const SKELETON_HEIGHTS = [104, 100, 100, 100, 100];

export function OutlookScreen(): ReactElement {
  const navigation = useNavigation();
  const { refreshActiveLocation } = useActions();
  const location = useActiveLocation();
  const forecast = useRatedForecast(location);
  const openDay = (date: LocalDate): void => navigation.navigate('Day', { date });

  return (
    <Screen
      isTab
      header={
        <LaunchTabHeader title="Outlook" subtitle={`${location.name} · ${OUTLOOK_DAY_COUNT}\u00A0days`} />
      }
      onRefresh={refreshActiveLocation}
    >
      {forecast.hasForecast ? (
        <>
          <ForecastNotices location={location} onOpenAlerts={() => navigation.navigate('Alerts')} />
          <BestWindowCard forecast={forecast} timeZone={location.timeZone} onOpenDay={openDay} />
          {forecast.days.map((day) => (
            <DayRow
              key={day.forecast.date}
              day={day}
              timeZone={location.timeZone}
              currentHourStart={forecast.currentHourStart}
              isStale={forecast.isStale}
              onPress={() => openDay(day.forecast.date)}
            />
          ))}
        </>
      ) : (
        <ForecastPlaceholder location={location} skeletonHeights={SKELETON_HEIGHTS} />
      )}
    </Screen>
  );
}
