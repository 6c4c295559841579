import DatabaseZap from 'lucide-react-native/icons/database-zap';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useActions, useAppData } from '@/hooks/useAppStore';
import type { UserRecordName } from '@/store/state';
import { usePalette } from '@/theme';

import { Banner } from './Banner';
import { IconButton } from './IconButton';

const UNREADABLE_RECORD_MESSAGES: Record<UserRecordName, string> = {
  limits: 'Hours are rated with the default limits until you save yours again.',
  locations: 'Your launches need to be added again.',
  preferences: 'Your settings are back to their defaults.',
  session: 'Paddling mode is off.',
  notifiedEvents: 'An alert may notify you a second time.',
};

export function UnreadableRecordsNotice(): ReactElement | null {
  const { dismissUnreadableRecords } = useActions();
  const unreadableRecords = useAppData((state) => state.unreadableRecords);
  const color = usePalette().tones.Caution.text;
  if (unreadableRecords.length === 0) return null;
  return (
    <Banner
      tone="Caution"
      icon={DatabaseZap}
      title="Some saved data couldn't be read"
      lines={unreadableRecords.map((name) => UNREADABLE_RECORD_MESSAGES[name])}
      action={<IconButton label="Dismiss" icon={X} plainColor={color} onPress={dismissUnreadableRecords} />}
    />
  );
}

export function WriteFailureNotice(): ReactElement | null {
  const { saveChanges } = useActions();
  const hasWriteFailure = useAppData((state) => state.hasWriteFailure);
  if (!hasWriteFailure) return null;
  return (
    <Banner
      tone="Caution"
      icon={DatabaseZap}
      title="Couldn't save to this phone"
      lines={['Changes last until Skeg closes. Free up some space, then tap to try again.']}
      onPress={saveChanges}
    />
  );
}
