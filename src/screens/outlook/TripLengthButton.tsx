import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { TripHoursCard } from '@/components/TripHoursCard';
import { MAX_TRIP_HOURS, MIN_TRIP_HOURS } from '@/domain/preferences';
import { formatCount } from '@/domain/text';
import { useActions } from '@/hooks/useAppStore';
import { useIsCompact } from '@/hooks/useIsCompact';
import { usePreferences } from '@/hooks/usePreferences';
import { RADIUS, SIZES, SPACING } from '@/theme';

interface TripLengthButtonProps {
  color: string;
}

/** Shows the trip length, and opens the sheet that changes it. */
export function TripLengthButton({ color }: TripLengthButtonProps): ReactElement {
  const { updatePreferences } = useActions();
  const { tripHours } = usePreferences();
  const isCompact = useIsCompact();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Touchable
        label={`Trip length: ${formatCount(tripHours, 'hour')}`}
        onPress={() => setIsSheetOpen(true)}
        style={[layout.tightRow, styles.button, { borderColor: color }]}
      >
        <AppText variant="bodyStrong" color={color}>
          {isCompact ? `${tripHours}-hour trip` : `${tripHours} h`}
        </AppText>
        <ChevronDown size={SIZES.iconSmall} color={color} />
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title="Trip length"
          subtitle="The best window is in daylight, with no Avoid and the fewest Caution hours."
          onClose={closeSheet}
        >
          <TripHoursCard
            detail={`${MIN_TRIP_HOURS} to ${MAX_TRIP_HOURS} hours`}
            hours={tripHours}
            onChange={(hours) => updatePreferences({ tripHours: hours })}
          />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: 1,
  },
});
