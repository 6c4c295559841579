import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { FACTOR_ICONS } from '@/components/factorIcons';
import { isColdWaterLikely, isWaterTemperatureOutdated } from '@/domain/coldWater';
import type { SavedLocation } from '@/domain/location';
import { formatAge } from '@/domain/timeText';
import { formatPreciseQuantity } from '@/domain/units';
import { useAppData } from '@/hooks/useAppStore';
import { useUnits } from '@/hooks/usePreferences';
import type { RatedForecast } from '@/store/selectors/forecast';

interface ColdWaterPromptProps {
  location: SavedLocation;
  forecast: RatedForecast;
}

export function ColdWaterPrompt({ location, forecast }: ColdWaterPromptProps): ReactElement | null {
  const navigation = useNavigation();
  const units = useUnits();
  const water = location.waterTemperature;
  const outdatedAge = useAppData((state) =>
    water && isWaterTemperatureOutdated(water, state.now) ? formatAge(state.now - water.enteredAt) : null,
  );
  const bannerProps = {
    tone: 'info',
    icon: FACTOR_ICONS.waterTemperature,
    onPress: () => navigation.navigate('LaunchEditor', { locationId: location.id }),
  } as const;

  if (water && outdatedAge) {
    const line = `You entered ${formatPreciseQuantity(water.tempF, 'temperature', units)} ${outdatedAge} ago. It still counts.`;
    return <Banner {...bannerProps} title="Update the water temperature" lines={[line]} />;
  }
  if (water || !isColdWaterLikely(forecast.days.map((day) => day.forecast))) return null;
  return (
    <Banner
      {...bannerProps}
      title="The water may be cold"
      lines={["This rating doesn't include it. Add the water temperature."]}
    />
  );
}
