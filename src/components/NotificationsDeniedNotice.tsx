import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { useAppData, useServices } from '@/hooks/useAppStore';

import { Banner } from './Banner';

export function NotificationsDeniedNotice(): ReactElement | null {
  const { device } = useServices();
  const isDenied = useAppData((state) => state.hasNotificationPermission === false);
  if (!isDenied) return null;
  return (
    <Banner
      tone="Caution"
      icon={BellOff}
      title="No notifications will be sent"
      lines={['Warnings show only while Skeg is open. Tap to allow them in settings.']}
      onPress={device.openSystemSettings}
    />
  );
}
