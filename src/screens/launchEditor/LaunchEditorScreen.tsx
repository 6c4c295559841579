import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Card, ListCard, SectionCaption } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SwitchRow } from '@/components/ListRow';
import { FormScreen, Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { createLaunchDraft, type LaunchDraft, validateLaunchDraft } from '@/domain/launchDraft';
import type { SavedLocation } from '@/domain/location';
import { useActions, useAppData } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { useUnits } from '@/hooks/usePreferences';
import type { StackScreenProps } from '@/navigation/routes';
import { selectGpsLocation, selectLocationById } from '@/store/selectors/locations';

import { FacingCard } from './FacingCard';
import { WaterTemperatureCard } from './WaterTemperatureCard';
import { WaterTypeSection } from './WaterTypeSection';

const TITLE = 'Edit launch';

function LaunchForm({ location }: { location: SavedLocation }): ReactElement {
  const { updateLaunch } = useActions();
  // Only the edits are state, so that the other fields keep up with a location that moves.
  const [edits, setEdits] = useState<Partial<LaunchDraft>>({});
  const [isSaved, setIsSaved] = useState(false);
  const draft = { ...createLaunchDraft(location), ...edits };
  const { settings, nameError, water, hasChanges } = validateLaunchDraft(
    draft,
    location,
    useUnits(),
    useNow(),
  );
  const isFollowing = draft.source === 'gps';

  const editDraft = (update: Partial<LaunchDraft>): void => setEdits({ ...edits, ...update });

  const handleSave = (): void => {
    if (!settings) return;
    void updateLaunch(location.id, settings);
    setIsSaved(true);
  };

  return (
    <FormScreen
      header={<StackHeader title={TITLE} subtitle={location.name} />}
      footer={<Button label="Save" isDisabled={!settings || !hasChanges} onPress={handleSave} />}
    >
      <WaterTemperatureCard
        stored={location.waterTemperature}
        draft={draft}
        water={water}
        onEdit={editDraft}
      />
      <WaterTypeSection
        location={location}
        waterType={draft.waterType}
        onSelect={(waterType) => editDraft({ waterType })}
      />

      <SectionCaption>This launch</SectionCaption>
      {location.source === 'gps' && (
        <ListCard>
          <SwitchRow
            icon={LocateFixed}
            title="Follow my position"
            detail={
              isFollowing
                ? 'Turn off to keep this spot, name it and set its direction.'
                : 'This launch will stay where it is now.'
            }
            isOn={isFollowing}
            onChange={(isOn) => editDraft({ source: isOn ? 'gps' : 'manual' })}
          />
        </ListCard>
      )}
      {!isFollowing && (
        <>
          <Card>
            <TextField
              label="Name"
              value={draft.name}
              onChangeText={(name) => editDraft({ name })}
              errorMessage={nameError}
              autoCapitalize="words"
              returnKeyType="done"
            />
          </Card>
          <FacingCard facingDeg={draft.facingDeg} onSelect={(facingDeg) => editDraft({ facingDeg })} />
        </>
      )}
      <UnsavedChangesGuard hasChanges={hasChanges} isSaved={isSaved} />
    </FormScreen>
  );
}

export function LaunchEditorScreen({ route }: StackScreenProps<'LaunchEditor'>): ReactElement {
  // Only the location that follows the phone can disappear while this is open: a move gives it a new id.
  const location = useAppData(
    (state) => selectLocationById(state, route.params.locationId) ?? selectGpsLocation(state),
  );
  if (location) return <LaunchForm location={location} />;
  return (
    <Screen header={<StackHeader title={TITLE} />}>
      <EmptyState
        icon={MapPinOff}
        title="This launch is no longer saved"
        message="Go back and choose another."
      />
    </Screen>
  );
}
