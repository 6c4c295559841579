import { acceptInput, getInputError, type InputResult, normalizeTypedText, rejectInput } from './inputResult';
import type { LaunchSettings, SavedLocation, WaterTemperature } from './location';
import { formatQuantityInput, parseQuantityInput, type QuantityRange } from './quantityInput';
import type { Instant } from './time';
import type { UnitSystem } from './units';

const MAX_NAME_LENGTH = 60;

// Seawater freezes at 28 °F, and the warmest shallow bays reach 100 °F.
const WATER_RANGE: QuantityRange = { quantity: 'temperature', minimum: 28, maximum: 100 };

export interface LaunchDraft extends Omit<LaunchSettings, 'waterTemperature'> {
  /** In the user's units. `null` until the paddler types or confirms it, so that other edits leave its age alone. */
  waterText: string | null;
}

interface LaunchValidation {
  /** `null` while any field has an error. */
  settings: LaunchSettings | null;
  nameError: string | null;
  water: InputResult<WaterTemperature | null>;
  hasChanges: boolean;
}

/** Blank text gives `defaultName`, or an error when there is none. */
export function parseLaunchName(text: string, defaultName: string | null): InputResult<string> {
  if (normalizeTypedText(text) === '')
    return defaultName === null ? rejectInput('Enter a name for this launch.') : acceptInput(defaultName);
  const name = text.replace(/\s+/g, ' ').trim();
  return [...name].length > MAX_NAME_LENGTH
    ? rejectInput(`Use at most ${MAX_NAME_LENGTH} characters.`)
    : acceptInput(name);
}

export function createLaunchDraft(location: SavedLocation): LaunchDraft {
  const { name, source, waterType, isDressedForImmersion, facingDeg } = location;
  return { name, source, waterType, isDressedForImmersion, facingDeg, waterText: null };
}

export function formatWaterInput(water: WaterTemperature | null, units: UnitSystem): string {
  return water ? formatQuantityInput(water.tempF, WATER_RANGE.quantity, units) : '';
}

function parseWaterText(
  text: string | null,
  stored: WaterTemperature | null,
  units: UnitSystem,
  now: Instant,
): InputResult<WaterTemperature | null> {
  if (text === null) return acceptInput(stored);
  if (normalizeTypedText(text) === '') return acceptInput(null);
  const tempF = parseQuantityInput(text, WATER_RANGE, units, stored?.tempF ?? null);
  return tempF.isValid ? acceptInput({ tempF: tempF.value, enteredAt: now }) : tempF;
}

export function validateLaunchDraft(
  draft: LaunchDraft,
  location: SavedLocation,
  units: UnitSystem,
  now: Instant,
): LaunchValidation {
  // A location that follows the phone loses its name and direction when it moves, so it takes neither.
  const { name: nameText, facingDeg } = draft.source === 'gps' ? location : draft;
  const name = parseLaunchName(nameText, null);
  const water = parseWaterText(draft.waterText, location.waterTemperature, units, now);
  if (!name.isValid || !water.isValid)
    return { settings: null, nameError: getInputError(name), water, hasChanges: true };

  const { source, waterType, isDressedForImmersion } = draft;
  const settings = {
    name: name.value,
    source,
    waterType,
    isDressedForImmersion,
    facingDeg,
    waterTemperature: water.value,
  };
  const hasChanges = Object.entries(settings).some(
    ([key, value]) => value !== location[key as keyof LaunchSettings],
  );
  return { settings, nameError: null, water, hasChanges };
}
