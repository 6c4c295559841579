import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { FormScreen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { findPresetName, LIMIT_PRESETS, PRESET_NAMES } from '@/domain/limitPresets';
import { areLimitsEqual, DEFAULT_LIMITS } from '@/domain/limits';
import {
  createLimitsDraft,
  LIMIT_KINDS,
  LIMIT_LEVELS,
  type LimitErrors,
  validateLimitsDraft,
} from '@/domain/limitsDraft';
import { joinPhrases } from '@/domain/text';
import { useActions } from '@/hooks/useAppStore';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useLimits, useUnits } from '@/hooks/usePreferences';

import { LimitCard } from './LimitCard';
import { LIMIT_TEXTS } from './limitText';

const PRESET_OPTIONS = PRESET_NAMES.map((name) => ({ value: name, label: name }));

/** Says why Save is disabled, since the card with the error may be scrolled out of view. */
function getSubtitle(errors: LimitErrors): string {
  const invalidNames = LIMIT_KINDS.filter((kind) =>
    LIMIT_LEVELS.some((level) => errors[`${kind}${level}`]),
  ).map((kind) => LIMIT_TEXTS[kind].name.toLowerCase());
  return invalidNames.length > 0
    ? `Fix ${joinPhrases(invalidNames)} to save`
    : 'Every hour is rated against these';
}

export function LimitsScreen(): ReactElement {
  const { setLimits } = useActions();
  const storedLimits = useLimits();
  const isCompact = useIsCompact();
  const [draft, setDraft] = useState(() => createLimitsDraft(storedLimits));
  const [isSaved, setIsSaved] = useState(false);
  const { limits, errors } = validateLimitsDraft(draft, useUnits());

  const handleSave = (): void => {
    if (!limits) return;
    void setLimits(limits);
    setIsSaved(true);
  };

  const resetButton = (
    <Button
      label="Reset to defaults"
      variant="outline"
      onPress={() => setDraft(createLimitsDraft(DEFAULT_LIMITS))}
    />
  );

  return (
    <FormScreen
      header={<StackHeader title="Your limits" subtitle={getSubtitle(errors)} />}
      footer={
        <View style={layout.row}>
          {/* Stacked here, two buttons and the keyboard would leave no room for the field. */}
          {!isCompact && resetButton}
          <Button label="Save" isDisabled={!limits} onPress={handleSave} style={layout.fill} />
        </View>
      }
    >
      <SegmentedControl
        label="Presets"
        options={PRESET_OPTIONS}
        selectedValue={limits && findPresetName(limits)}
        onSelect={(name) => setDraft(createLimitsDraft(LIMIT_PRESETS[name]))}
      />
      {LIMIT_KINDS.map((kind) => (
        <LimitCard key={kind} kind={kind} draft={draft} errors={errors} onChange={setDraft} />
      ))}
      <AppText variant="detail" isSecondary>
        The presets are Skeg&apos;s suggestions. Set limits for your own skill, boat and group.
      </AppText>
      {isCompact && resetButton}
      <UnsavedChangesGuard hasChanges={!limits || !areLimitsEqual(limits, storedLimits)} isSaved={isSaved} />
    </FormScreen>
  );
}
