import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ForecastNotices } from '@/components/forecast/ForecastNotices';
import { ForecastPlaceholder } from '@/components/forecast/ForecastPlaceholder';
import { PositionNotice } from '@/components/forecast/PositionNotice';
import { Screen } from '@/components/Screen';
import { UnreadableRecordsNotice } from '@/components/StorageNotices';
import { useActions } from '@/hooks/useAppStore';
import { useRatedForecast } from '@/hooks/useForecast';
import { useActiveLocation } from '@/hooks/useLocations';
import { useSessionLocationId } from '@/hooks/useSession';

import { AlertBanner } from './AlertBanner';
import { AlertStatusLine } from './AlertStatusLine';
import { ColdWaterPrompt } from './ColdWaterPrompt';
import { ExtraFactors } from './ExtraFactors';
import { FactorTiles } from './FactorTiles';
import { HourStrip } from './HourStrip';
import { InfoRow } from './InfoRow';
import { NextIdealWindow } from './NextIdealWindow';
import { NightNotice } from './NightNotice';
import { NowHeader } from './NowHeader';
import { PaddlingSheet } from './paddling/PaddlingSheet';
import { SessionBanner } from './paddling/SessionBanner';
import { RatingCard } from './RatingCard';

const SKELETON_HEIGHTS = [204, 88, 150, 62];

export function NowScreen(): ReactElement {
  const navigation = useNavigation();
  const { refreshActiveLocation } = useActions();
  const location = useActiveLocation();
  const forecast = useRatedForecast(location);
  const isPaddling = useSessionLocationId() !== null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { isStale } = forecast;
  const currentHour = forecast.upcomingSlots[0]?.rated ?? null;
  const openAlerts = (): void => navigation.navigate('Alerts');
  const openCurrentHour = (): void => navigation.navigate('HourDetail', { time: forecast.currentHourStart });
  const canStart = forecast.hasForecast && !isPaddling;

  return (
    <Screen
      isTab
      header={<NowHeader location={location} />}
      footer={canStart && <Button label="Start paddling" icon={Play} onPress={() => setIsSheetOpen(true)} />}
      onRefresh={refreshActiveLocation}
    >
      <SessionBanner />
      <UnreadableRecordsNotice />
      {!forecast.hasForecast && <PositionNotice location={location} />}
      <AlertBanner location={location} onPress={openAlerts} />
      {forecast.hasForecast ? (
        <>
          <ForecastNotices location={location} hasRatingCard onOpenAlerts={openAlerts} />
          <RatingCard location={location} forecast={forecast} onPress={openCurrentHour} />
          {currentHour && <FactorTiles hour={currentHour} isStale={isStale} />}
          {currentHour && <ExtraFactors hour={currentHour} isStale={isStale} onPress={openCurrentHour} />}
          <NightNotice forecast={forecast} />
          <ColdWaterPrompt location={location} forecast={forecast} />
          <HourStrip slots={forecast.upcomingSlots} timeZone={location.timeZone} isStale={isStale} />
          {currentHour?.rating !== 'Ideal' && (
            <NextIdealWindow forecast={forecast} timeZone={location.timeZone} />
          )}
          <InfoRow location={location} forecast={forecast} />
        </>
      ) : (
        <ForecastPlaceholder location={location} skeletonHeights={SKELETON_HEIGHTS} />
      )}
      <AlertStatusLine location={location} isFailureShownAbove={forecast.hasForecast} onPress={openAlerts} />
      {isSheetOpen && <PaddlingSheet location={location} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
