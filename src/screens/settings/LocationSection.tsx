import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { type ReactElement, useState } from 'react';

import { ListCard, SectionCaption } from '@/components/Card';
import { LinkRow } from '@/components/ListRow';
import { LOCATING_TEXT } from '@/components/locationText';
import { PositionFailureNotice } from '@/components/PositionFailureNotice';
import { useActions } from '@/hooks/useAppStore';
import { useActiveLocation, useSavedLocations } from '@/hooks/useLocations';
import type { PositionFailure } from '@/store/actions/positionActions';

export function LocationSection(): ReactElement {
  const navigation = useNavigation();
  const { activateCurrentPosition } = useActions();
  const location = useActiveLocation();
  const launchCount = useSavedLocations().length;
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<PositionFailure | null>(null);
  const isFollowing = location.source === 'gps';
  const positionDetail = isFollowing ? `In use: ${location.name}` : undefined;

  const handleLocate = async (): Promise<void> => {
    setFailure(null);
    setIsLocating(true);
    const outcome = await activateCurrentPosition();
    setIsLocating(false);
    setFailure(outcome);
    // A fix can take seconds, in which the paddler may have gone to another screen.
    if (outcome === null && navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Now' });
  };

  return (
    <>
      <SectionCaption>Location</SectionCaption>
      <ListCard>
        <LinkRow
          icon={LocateFixed}
          title="Use current location"
          detail={isLocating ? LOCATING_TEXT : positionDetail}
          isBusy={isLocating}
          onPress={handleLocate}
        />
        <LinkRow
          icon={MapPin}
          title="Enter a ZIP"
          value={isFollowing ? undefined : (location.zip ?? undefined)}
          onPress={() => navigation.navigate('ZipEntry')}
        />
        <LinkRow
          icon={MapPinned}
          title="Launches"
          value={`${launchCount} saved`}
          onPress={() => navigation.navigate('Launches')}
        />
      </ListCard>
      {failure && <PositionFailureNotice failure={failure} />}
    </>
  );
}
