import type { LucideIcon } from 'lucide-react-native';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Eye from 'lucide-react-native/icons/eye';
import Navigation from 'lucide-react-native/icons/navigation';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Siren from 'lucide-react-native/icons/siren';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import WindArrowDown from 'lucide-react-native/icons/wind-arrow-down';

import type { FactorKind } from '@/domain/factors';

export const FACTOR_ICONS: Record<FactorKind, LucideIcon> = {
  wind: Wind,
  gust: WindArrowDown,
  storm: CloudLightning,
  feelsLike: Thermometer,
  visibility: Eye,
  alert: Siren,
  waves: Waves,
  waterTemperature: ThermometerSnowflake,
  offshoreWind: Navigation,
  measuredWind: RadioTower,
};
