import Check from 'lucide-react-native/icons/check';
import Shirt from 'lucide-react-native/icons/shirt';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { getKeyboardType } from '@/components/keyboardType';
import { layout } from '@/components/layout';
import { SwitchRow } from '@/components/ListRow';
import { RatingPill } from '@/components/RatingPill';
import { TextField } from '@/components/TextField';
import { rateWaterTemperature, WATER_AVOID_F, WATER_CAUTION_F } from '@/domain/factors';
import { getInputError, type InputResult } from '@/domain/inputResult';
import { formatWaterInput, type LaunchDraft } from '@/domain/launchDraft';
import type { WaterTemperature } from '@/domain/location';
import { formatAge } from '@/domain/timeText';
import { formatPreciseQuantity, getUnitSymbol } from '@/domain/units';
import { useNow } from '@/hooks/useNow';
import { useUnits } from '@/hooks/usePreferences';
import { SPACING, usePalette } from '@/theme';

interface ReadingAgeProps {
  stored: WaterTemperature;
  onConfirm: () => void;
}

function ReadingAge({ stored, onConfirm }: ReadingAgeProps): ReactElement {
  const temperature = formatPreciseQuantity(stored.tempF, 'temperature', useUnits());
  return (
    <View style={[layout.spreadRow, styles.wrappingRow]}>
      <AppText variant="detailStrong">Entered {formatAge(useNow() - stored.enteredAt)} ago</AppText>
      <Button label={`Still ${temperature}`} icon={Check} variant="outline" isSmall onPress={onConfirm} />
    </View>
  );
}

interface WaterTemperatureCardProps {
  stored: WaterTemperature | null;
  draft: LaunchDraft;
  water: InputResult<WaterTemperature | null>;
  onEdit: (update: Partial<LaunchDraft>) => void;
}

export function WaterTemperatureCard({
  stored,
  draft,
  water,
  onEdit,
}: WaterTemperatureCardProps): ReactElement {
  const { secondaryText } = usePalette();
  const units = useUnits();
  const text = draft.waterText ?? formatWaterInput(stored, units);
  const tempF = water.isValid ? (water.value?.tempF ?? null) : null;
  const factor = rateWaterTemperature(tempF, draft.isDressedForImmersion);
  const formatLimit = (limitF: number): string => formatPreciseQuantity(limitF, 'temperature', units);

  return (
    <ListCard>
      <View style={styles.section}>
        <TextField
          label="Water temperature"
          variant="value"
          value={text}
          onChangeText={(waterText) => onEdit({ waterText })}
          placeholder="Not set"
          errorMessage={getInputError(water)}
          keyboardType={getKeyboardType('temperature')}
          returnKeyType="done"
          autoCorrect={false}
          selectTextOnFocus
          accessory={
            <View style={[layout.tightRow, text === '' && styles.unitAlone]}>
              <AppText variant="heading" isSecondary>
                {getUnitSymbol('temperature', units)}
              </AppText>
              {text !== '' && (
                <IconButton
                  label="Clear water temperature"
                  icon={X}
                  plainColor={secondaryText}
                  onPress={() => onEdit({ waterText: '' })}
                />
              )}
            </View>
          }
        />
        {stored && draft.waterText === null && (
          <ReadingAge stored={stored} onConfirm={() => onEdit({ waterText: text })} />
        )}
        {factor && (
          <View accessible aria-live="polite" style={[layout.spreadRow, styles.wrappingRow]}>
            <AppText variant="detailStrong">This water alone rates</AppText>
            <RatingPill rating={factor.rating} isStale={false} />
          </View>
        )}
        <AppText variant="detail" isSecondary>
          {factor ? '' : 'Take it from a thermometer or a nearby buoy. '}
          Below {formatLimit(WATER_CAUTION_F)} is Caution and below {formatLimit(WATER_AVOID_F)} is Avoid,
          unless you are dressed for immersion.
        </AppText>
      </View>
      <SwitchRow
        icon={Shirt}
        title="Dressed for immersion"
        detail="In a wetsuit or drysuit"
        isOn={draft.isDressedForImmersion}
        onChange={(isDressedForImmersion) => onEdit({ isDressedForImmersion })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingVertical: SPACING.md },
  wrappingRow: { rowGap: SPACING.sm },
  unitAlone: { paddingRight: SPACING.lg },
});
