import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useAppStore';
import type { PositionFailure } from '@/store/actions/positionActions';

import { Banner } from './Banner';
import { POSITION_FAILURE_MESSAGES } from './locationText';

/** When permission was denied, it opens the phone's settings. */
export function PositionFailureNotice({ failure }: { failure: PositionFailure }): ReactElement {
  const { device } = useServices();
  const isDenied = failure === 'denied';
  useAnnouncement(POSITION_FAILURE_MESSAGES[failure]);
  return (
    <View role="alert">
      <Banner
        tone="info"
        icon={LocateOff}
        title="Couldn't use your location"
        lines={[
          POSITION_FAILURE_MESSAGES[failure],
          ...(isDenied ? ['Tap to allow it in phone settings.'] : []),
        ]}
        onPress={isDenied ? device.openSystemSettings : undefined}
      />
    </View>
  );
}
