import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { layout } from '@/components/layout';
import { LOCATION_LIMIT_MESSAGE } from '@/components/locationText';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { MAX_LOCATION_COUNT } from '@/domain/location';
import { MINUTE_MS } from '@/domain/time';
import { useActions, useAppData } from '@/hooks/useAppStore';
import { useActiveLocation, useSavedLocations } from '@/hooks/useLocations';
import type { StackScreenProps } from '@/navigation/routes';

import { LaunchCard } from './LaunchCard';
import { LaunchMenu } from './LaunchMenu';
import { UndoBar } from './UndoBar';

/** The app's timer refreshes only the active launch, so this screen keeps the others current while it shows. */
function useDueRefresh(): void {
  const { refreshAllLocations } = useActions();
  const isFocused = useIsFocused();
  const isForeground = useAppData((state) => state.isForeground);
  const minuteIndex = useAppData((state) => Math.floor(state.now / MINUTE_MS));

  useEffect(() => {
    if (isFocused && isForeground) void refreshAllLocations('due');
  }, [isFocused, isForeground, minuteIndex, refreshAllLocations]);
}

export function LaunchesScreen({ navigation }: StackScreenProps<'Launches'>): ReactElement {
  const { refreshAllLocations, activateLocation } = useActions();
  const locations = useSavedLocations();
  const activeId = useActiveLocation().id;
  const [menuLocationId, setMenuLocationId] = useState<string | null>(null);
  const [isAddRefused, setIsAddRefused] = useState(false);
  const menuLocation = locations.find(({ id }) => id === menuLocationId);
  const isFull = locations.length >= MAX_LOCATION_COUNT;
  const hasSeveralZones = new Set(locations.map(({ timeZone }) => timeZone)).size > 1;
  useDueRefresh();

  const handleSelect = (locationId: string): void => {
    void activateLocation(locationId);
    navigation.goBack();
  };

  return (
    <Screen
      header={<StackHeader title="Launches" subtitle="Next 12 hours at each" />}
      footer={
        <>
          <UndoBar />
          {isFull && isAddRefused && <FieldError message={LOCATION_LIMIT_MESSAGE} />}
          <Button
            label="Add a launch"
            icon={Plus}
            onPress={() => (isFull ? setIsAddRefused(true) : navigation.navigate('AddLaunch'))}
          />
        </>
      }
      onRefresh={() => refreshAllLocations('all')}
    >
      {locations.map((location) => (
        <LaunchCard
          key={location.id}
          location={location}
          isActive={location.id === activeId}
          showsZone={hasSeveralZones}
          onSelect={() => handleSelect(location.id)}
          onOpenMenu={() => setMenuLocationId(location.id)}
        />
      ))}
      {locations.length === 1 && (
        <AppText variant="detail" isSecondary style={layout.centerText}>
          Add more launches to compare them here.
        </AppText>
      )}
      {menuLocation && (
        <LaunchMenu
          location={menuLocation}
          onEdit={() => navigation.navigate('LaunchEditor', { locationId: menuLocation.id })}
          onClose={() => setMenuLocationId(null)}
        />
      )}
    </Screen>
  );
}
