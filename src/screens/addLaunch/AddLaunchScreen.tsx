import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LOCATION_LIMIT_MESSAGE } from '@/components/locationText';
import { FormScreen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { getInputError } from '@/domain/inputResult';
import { parseLaunchName } from '@/domain/launchDraft';
import { useActions } from '@/hooks/useAppStore';
import type { StackScreenProps } from '@/navigation/routes';
import type { LaunchRefusal } from '@/store/actions/submitLaunch';

import { LocationFields } from './LocationFields';
import { type LocationInput, type LocationMethod, useLocationInput } from './useLocationInput';

const METHOD_OPTIONS: SegmentOption<LocationMethod>[] = [
  { value: 'zip', label: 'ZIP' },
  { value: 'position', label: 'My position' },
  { value: 'coordinates', label: 'Coordinates' },
];

const REFUSAL_MESSAGES: Record<LaunchRefusal, string> = {
  outsideUs: 'The weather service has no forecast for this spot. It covers the US and its near-shore waters.',
  offline: 'This spot is far from any ZIP code, so Skeg needs a connection to find its time zone.',
  duplicate: 'You already saved this launch. To save it twice, give it another name.',
  limitReached: LOCATION_LIMIT_MESSAGE,
};

interface Refusal {
  message: string;
  /** The message is shown only while the input has this result. */
  result: LocationInput['result'];
}

export function AddLaunchScreen({ navigation }: StackScreenProps<'AddLaunch'>): ReactElement {
  const { submitLaunch } = useActions();
  const input = useLocationInput();
  const [nameText, setNameText] = useState('');
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [isChecking, setIsChecking] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const { result } = input;
  const name = parseLaunchName(nameText, '');

  const handleSubmit = async (): Promise<void> => {
    if (!result.isValid) return setRefusal({ message: result.message, result });
    if (!name.isValid) return;
    setIsChecking(true);
    const outcome = await submitLaunch(result.value, name.value, () => !navigation.isFocused());
    const isRefused = outcome !== 'added' && outcome !== 'canceled';
    setRefusal(isRefused ? { message: REFUSAL_MESSAGES[outcome], result } : null);
    if (outcome === 'added') setIsSaved(true);
    setIsChecking(false);
  };

  const isAwaitingFix = input.method === 'position' && !result.isValid;
  return (
    <FormScreen
      header={<StackHeader title="Add a launch" subtitle="Where do you put in?" />}
      footer={
        <Button
          label="Save launch"
          isBusy={isChecking || isSaved}
          isDisabled={isAwaitingFix || !name.isValid}
          onPress={handleSubmit}
        />
      }
    >
      <SegmentedControl
        label="Find it by"
        options={METHOD_OPTIONS}
        selectedValue={input.method}
        onSelect={input.changeMethod}
      />
      <Card>
        <LocationFields
          input={input}
          errorMessage={refusal?.result === result ? refusal.message : input.typingError}
        />
      </Card>
      <Card>
        <TextField
          label="Name (optional)"
          value={nameText}
          onChangeText={setNameText}
          placeholder={input.placeName ?? undefined}
          errorMessage={getInputError(name)}
          autoCapitalize="words"
          returnKeyType="done"
        />
      </Card>
      <UnsavedChangesGuard hasChanges={input.hasText || nameText.trim() !== ''} isSaved={isSaved} />
    </FormScreen>
  );
}
