import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AlertsPreferenceRow } from '@/components/AlertsPreferenceRow';
import { ListCard, SectionCaption } from '@/components/Card';
import { LinkRow } from '@/components/ListRow';
import { NotificationsDeniedNotice } from '@/components/NotificationsDeniedNotice';
import type { Limits } from '@/domain/limits';
import { appendUnit, getPreciseValue, type UnitSystem } from '@/domain/units';
import { useServices } from '@/hooks/useAppStore';
import { useLimits, usePreferences } from '@/hooks/usePreferences';

/** "Wind 10/15, gusts 15/22 mph" */
function summarizeLimits(limits: Limits, units: UnitSystem): string {
  const formatPair = (...speedsMph: number[]): string =>
    speedsMph.map((speedMph) => getPreciseValue(speedMph, 'speed', units)).join('/');
  const gusts = appendUnit(formatPair(limits.gustCaution, limits.gustAvoid), 'speed', units);
  return `Wind ${formatPair(limits.windCaution, limits.windAvoid)}, gusts ${gusts}`;
}

export function SafetySection(): ReactElement {
  const navigation = useNavigation();
  const { device } = useServices();
  const { units, alertsOnlyWhilePaddling } = usePreferences();
  const limits = useLimits();
  return (
    <>
      <SectionCaption>Safety</SectionCaption>
      <ListCard>
        <LinkRow
          icon={SlidersHorizontal}
          title="Your limits"
          detail={summarizeLimits(limits, units)}
          onPress={() => navigation.navigate('Limits')}
        />
        <AlertsPreferenceRow />
        {Platform.OS === 'android' && (
          <LinkRow
            icon={AlarmClock}
            title="On-time warnings"
            detail="Android can deliver warnings late unless you allow “Alarms & reminders” for Skeg."
            onPress={device.openExactAlarmSettings}
          />
        )}
      </ListCard>
      {!alertsOnlyWhilePaddling && <NotificationsDeniedNotice />}
    </>
  );
}
