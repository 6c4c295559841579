import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { layout } from '@/components/layout';
import { LOCATION_LIMIT_MESSAGE, POSITION_FAILURE_MESSAGES } from '@/components/locationText';
import { PlacePreview } from '@/components/PlacePreview';
import { TextField } from '@/components/TextField';
import { formatPlaceName } from '@/domain/location';
import { useActions, useServices } from '@/hooks/useAppStore';
import { useZipLookup } from '@/hooks/useZipLookup';
import type { PositionFailure } from '@/store/actions/positionActions';
import { SPACING } from '@/theme';

interface ZipFormProps {
  onDone: () => void;
}

export function ZipForm({ onDone }: ZipFormProps): ReactElement {
  const { activatePlace, activateCurrentPosition } = useActions();
  const { device } = useServices();
  const [text, setText] = useState('');
  const [submitError, setSubmitError] = useState<string | null>(null);
  const [positionOutcome, setPositionOutcome] = useState<PositionFailure | 'locating' | null>(null);
  const { result, isUnfinished } = useZipLookup(text);
  const typingError = result.isValid || isUnfinished ? null : result.message;

  const handleChange = (newText: string): void => {
    setText(newText);
    setSubmitError(null);
  };

  const handleSubmit = async (): Promise<void> => {
    if (!result.isValid) setSubmitError(result.message);
    else if (await activatePlace(result.value)) onDone();
    else setSubmitError(LOCATION_LIMIT_MESSAGE);
  };

  const handleLocate = async (): Promise<void> => {
    setPositionOutcome('locating');
    const failure = await activateCurrentPosition();
    setPositionOutcome(failure);
    if (failure === null) onDone();
  };

  return (
    <View style={layout.stack}>
      <TextField
        label="ZIP code"
        variant="screenTitle"
        value={text}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
        errorMessage={submitError ?? typingError}
        inputMode="numeric"
        autoComplete="postal-code"
        returnKeyType="done"
        style={styles.input}
      />
      {result.isValid && <PlacePreview text={formatPlaceName(result.value)} />}
      <Button label="See the forecast" onPress={handleSubmit} isDisabled={positionOutcome === 'locating'} />
      <Button
        label="Use my location"
        variant="outline"
        icon={LocateFixed}
        isBusy={positionOutcome === 'locating'}
        onPress={handleLocate}
      />
      {positionOutcome !== null && positionOutcome !== 'locating' && (
        <FieldError message={POSITION_FAILURE_MESSAGES[positionOutcome]} />
      )}
      {positionOutcome === 'denied' && (
        <Button label="Open phone settings" variant="outline" isSmall onPress={device.openSystemSettings} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { letterSpacing: SPACING.sm },
});
