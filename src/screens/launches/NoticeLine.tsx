import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FACTOR_ICONS } from '@/components/factorIcons';
import { layout } from '@/components/layout';
import { SIZES, type Tone, usePalette } from '@/theme';

import type { NoticeKind } from './launchNotices';

const NOTICE_STYLES: Record<NoticeKind, { icon: LucideIcon; tone: Tone }> = {
  avoidAlert: { icon: FACTOR_ICONS.alert, tone: 'Avoid' },
  cautionAlert: { icon: FACTOR_ICONS.alert, tone: 'Caution' },
  loadFailure: { icon: CloudAlert, tone: 'Stale' },
  stale: { icon: Clock, tone: 'Stale' },
  offline: { icon: WifiOff, tone: 'Stale' },
  limited: { icon: CloudAlert, tone: 'Caution' },
  alertsUnchecked: { icon: BellOff, tone: 'Caution' },
  alertsPending: { icon: Bell, tone: 'Stale' },
  alertsIncomplete: { icon: BellOff, tone: 'Caution' },
  waterUnchecked: { icon: FACTOR_ICONS.waves, tone: 'Caution' },
  waterPending: { icon: FACTOR_ICONS.waves, tone: 'Stale' },
  coldWater: { icon: FACTOR_ICONS.waterTemperature, tone: 'Stale' },
};

export function NoticeLine({ kind, text }: { kind: NoticeKind; text: string }): ReactElement {
  const { icon: Icon, tone } = NOTICE_STYLES[kind];
  const color = usePalette().tones[tone].text;
  return (
    <View style={layout.row}>
      <Icon size={SIZES.iconSmall} color={color} />
      <AppText variant="detailStrong" color={color} style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}
