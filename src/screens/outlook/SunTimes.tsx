import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout';
import type { SunEvents } from '@/domain/astronomy';
import { describeSunEvents } from '@/domain/sunText';
import { formatShortClockTime } from '@/domain/timeText';
import { SIZES, usePalette } from '@/theme';

function IconText({ icon: Icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={layout.tightRow}>
      <Icon size={SIZES.iconSmall} color={usePalette().secondaryText} />
      <AppText variant="detail" isSecondary>
        {text}
      </AppText>
    </View>
  );
}

interface SunTimesProps {
  sunEvents: SunEvents;
  timeZone: string;
}

export function SunTimes({ sunEvents, timeZone }: SunTimesProps): ReactElement {
  const { sunrise, sunset, daylight } = sunEvents;
  if (sunrise === null && sunset === null)
    return <IconText icon={daylight.length > 0 ? Sun : Moon} text={describeSunEvents(sunEvents, timeZone)} />;
  return (
    <View style={[layout.spreadRow, layout.shrink]}>
      <IconText
        icon={Sunrise}
        text={sunrise === null ? 'None' : formatShortClockTime(sunrise, timeZone, 'AM')}
      />
      <IconText
        icon={Sunset}
        text={sunset === null ? 'None' : formatShortClockTime(sunset, timeZone, 'PM')}
      />
    </View>
  );
}
