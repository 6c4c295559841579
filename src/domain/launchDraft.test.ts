import { PLACES } from '@test/fakes/FakeZipResolver';

import { createLaunchDraft, type LaunchDraft, parseLaunchName, validateLaunchDraft } from './launchDraft';
import { createSavedLocation, type SavedLocation } from './location';
import type { UnitSystem } from './units';

const NOW = 5000;
const WATER = { tempF: 66, enteredAt: 1000 };
const LAUNCH: SavedLocation = {
  ...createSavedLocation(PLACES.annapolis, 'manual', 0),
  waterTemperature: WATER,
};

function validateEdits(edits: Partial<LaunchDraft>, units: UnitSystem = 'us', location = LAUNCH) {
  return validateLaunchDraft({ ...createLaunchDraft(location), ...edits }, location, units, NOW);
}

it('reports no changes for an untouched draft', () => {
  expect(validateEdits({}).hasChanges).toBe(false);
});

it('leaves the age of the water temperature alone when another field changes', () => {
  expect(validateEdits({ name: 'Spa Creek' }).settings?.waterTemperature).toEqual(WATER);
});

it('dates a confirmed water temperature now, and keeps its value through other units', () => {
  expect(validateEdits({ waterText: '18.9' }, 'metric').settings?.waterTemperature).toEqual({
    tempF: 66,
    enteredAt: NOW,
  });
});

it('clears the water temperature when its text is blank', () => {
  expect(validateEdits({ waterText: ' ' }).settings?.waterTemperature).toBeNull();
});

it.each(['15', '450', 'cold'])('gives no settings for the water temperature %j', (waterText) => {
  expect(validateEdits({ waterText }).settings).toBeNull();
});

it('ignores the name and direction of a location that follows the phone', () => {
  const { settings } = validateEdits({ name: '', facingDeg: 90 }, 'us', { ...LAUNCH, source: 'gps' });

  expect(settings).toMatchObject({ name: 'Annapolis, MD', facingDeg: null });
});

it('collapses the whitespace in a name', () => {
  expect(parseLaunchName('  Jug \n Bay ', null)).toEqual({ isValid: true, value: 'Jug Bay' });
});

it.each([
  [' \u200B ', 'Enter a name for this launch.'],
  ['x'.repeat(61), 'Use at most 60 characters.'],
])('rejects the name %j', (name, expected) => {
  expect(validateEdits({ name }).nameError).toBe(expected);
});
