import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';

import { SIZES, usePalette } from '@/theme';

// The first match wins.
const CONDITION_ICONS: { pattern: RegExp; day: LucideIcon; night?: LucideIcon }[] = [
  { pattern: /thunder|t-storm|spout/i, day: CloudLightning },
  { pattern: /snow|sleet|flurr|blizzard|hail|ice/i, day: CloudSnow },
  { pattern: /rain|shower|drizzle/i, day: CloudRain },
  { pattern: /fog|haze|smoke|dust|mist/i, day: CloudFog },
  { pattern: /partly/i, day: CloudSun, night: CloudMoon },
  { pattern: /cloud|overcast/i, day: Cloud },
  { pattern: /sunny|clear|fair/i, day: Sun, night: Moon },
  { pattern: /wind|breez|storm|hurricane/i, day: Wind },
];

interface WeatherIconProps {
  conditions: string | null;
  isNight: boolean;
}

export function WeatherIcon({ conditions, isNight }: WeatherIconProps): ReactElement {
  const icons = CONDITION_ICONS.find(({ pattern }) => pattern.test(conditions ?? ''));
  const Icon = (isNight ? icons?.night : undefined) ?? icons?.day ?? Minus;
  return <Icon size={SIZES.icon} color={usePalette().secondaryText} />;
}
