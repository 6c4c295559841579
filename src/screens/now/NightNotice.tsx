import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { isDaylight } from '@/domain/forecast';
import { hasSunsetPassed } from '@/domain/paddleSession';
import { useAppData } from '@/hooks/useAppStore';
import type { RatedForecast } from '@/store/selectors/forecast';

export function NightNotice({ forecast }: { forecast: RatedForecast }): ReactElement | null {
  const days = forecast.days.map((day) => day.forecast);
  const title = useAppData((state) => {
    if (isDaylight(days, state.now)) return null;
    return hasSunsetPassed(days, state.now) ? "It's after sunset" : "The sun isn't up";
  });
  if (title === null) return null;
  return (
    <Banner
      tone="Stale"
      icon={Flashlight}
      title={title}
      lines={['Carry a white light so boats can see you.']}
    />
  );
}
