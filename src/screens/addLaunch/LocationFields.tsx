import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { layout } from '@/components/layout';
import { LocatingIndicator } from '@/components/LocatingIndicator';
import { PlacePreview } from '@/components/PlacePreview';
import { PositionFailureNotice } from '@/components/PositionFailureNotice';
import { TextField } from '@/components/TextField';
import { COORDINATES_EXAMPLE } from '@/domain/coordinates/anglePair';

import type { LocationInput, LocationMethod } from './useLocationInput';

const HINTS: Record<LocationMethod, string> = {
  zip: 'The forecast is for the middle of the ZIP. Coordinates can put it right at the ramp.',
  position: 'The launch stays at this spot when you leave.',
  coordinates: 'Drop a pin in your map app, then paste its coordinates or its link.',
};

function PositionStatus({ input }: { input: LocationInput }): ReactElement | null {
  if (typeof input.fix !== 'string') return null;
  if (input.fix === 'locating') return <LocatingIndicator />;
  return (
    <>
      <PositionFailureNotice failure={input.fix} />
      <Button
        label="Try again"
        icon={LocateFixed}
        variant="outline"
        isSmall
        onPress={() => input.changeMethod('position')}
      />
    </>
  );
}

interface LocationFieldsProps {
  input: LocationInput;
  errorMessage: string | null;
}

export function LocationFields({ input, errorMessage }: LocationFieldsProps): ReactElement {
  const fieldProps = {
    value: input.text,
    onChangeText: input.setText,
    errorMessage,
    returnKeyType: 'done',
  } as const;
  return (
    <View style={layout.stack}>
      {input.method === 'zip' && (
        <TextField {...fieldProps} label="ZIP code" inputMode="numeric" autoComplete="postal-code" />
      )}
      {input.method === 'coordinates' && (
        <TextField
          {...fieldProps}
          label="Latitude, longitude"
          placeholder={`Like ${COORDINATES_EXAMPLE}`}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {input.method === 'position' && <PositionStatus input={input} />}
      {input.previewText !== null && <PlacePreview text={input.previewText} />}
      {input.method === 'position' && errorMessage !== null && <FieldError message={errorMessage} />}
      <AppText variant="detail" isSecondary>
        {HINTS[input.method]}
      </AppText>
    </View>
  );
}
