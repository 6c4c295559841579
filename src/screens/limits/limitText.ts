import type { LucideIcon } from 'lucide-react-native';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';

import { FACTOR_ICONS } from '@/components/factorIcons';
import type { LimitKind } from '@/domain/limitsDraft';

interface LimitText {
  name: string;
  icon: LucideIcon;
  /** Comes between the name and the unit in the card's title. */
  qualifier?: string;
  note?: string;
}

export const LIMIT_TEXTS: Record<LimitKind, LimitText> = {
  wind: { name: 'Wind', icon: FACTOR_ICONS.wind },
  gust: { name: 'Gusts', icon: FACTOR_ICONS.gust },
  storm: { name: 'Storm chance', icon: FACTOR_ICONS.storm },
  cold: { name: 'Cold', icon: ThermometerSnowflake, qualifier: 'feels below' },
  heat: { name: 'Heat', icon: ThermometerSun, qualifier: 'feels at or above' },
  wave: { name: 'Waves', icon: FACTOR_ICONS.waves, note: 'Rated only at open-water launches.' },
};
