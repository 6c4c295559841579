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

import type { LaunchSpot, SpotMethod } from './useLaunchSpot';

const HINTS: Record<SpotMethod, string> = {
  zip: 'The forecast is for the middle of the ZIP. Coordinates can put it right at the ramp.',
  position: 'The launch stays at this spot when you leave.',
  coordinates: 'Drop a pin in your map app, then paste its coordinates or its link.',
};

function PositionStatus({ spot }: { spot: LaunchSpot }): ReactElement | null {
  if (typeof spot.fix !== 'string') return null;
  if (spot.fix === 'locating') return <LocatingIndicator />;
  return (
    <>
      <PositionFailureNotice failure={spot.fix} />
      <Button
        label="Try again"
        icon={LocateFixed}
        variant="outline"
        isSmall
        onPress={() => spot.selectMethod('position')}
      />
    </>
  );
}

interface SpotFieldsProps {
  spot: LaunchSpot;
  errorMessage: string | null;
}

export function SpotFields({ spot, errorMessage }: SpotFieldsProps): ReactElement {
  const fieldProps = {
    value: spot.text,
    onChangeText: spot.setText,
    errorMessage,
    returnKeyType: 'done',
  } as const;
  return (
    <View style={layout.stack}>
      {spot.method === 'zip' && (
        <TextField {...fieldProps} label="ZIP code" inputMode="numeric" autoComplete="postal-code" />
      )}
      {spot.method === 'coordinates' && (
        <TextField
          {...fieldProps}
          label="Latitude, longitude"
          placeholder={`Like ${COORDINATES_EXAMPLE}`}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {spot.method === 'position' && <PositionStatus spot={spot} />}
      {spot.previewText !== null && <PlacePreview text={spot.previewText} />}
      {spot.method === 'position' && errorMessage !== null && <FieldError message={errorMessage} />}
      <AppText variant="detail" isSecondary>
        {HINTS[spot.method]}
      </AppText>
    </View>
  );
}
