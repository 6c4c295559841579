import { screen } from '@testing-library/react-native';

import { PLACES } from '@test/fakes/FakeZipResolver';
import { pressControl, renderApp, setAppStatus, typeText } from '@test/support/renderApp';
import { getButton, getLaunchCard, openLaunchEditor, openLaunches } from '@test/support/settingsSteps';
import { type EnvironmentOptions, getActiveLocation } from '@test/support/testEnvironment';

const WATER_FIELD = 'Water temperature';
const UPDATE_PROMPT = 'Update the water temperature';
const OLD_WATER = { scenario: 'old-water-temperature' };
const FOLLOWING = { scenario: 'following' };

async function renderEditor(options?: EnvironmentOptions) {
  const app = await renderApp(options);
  await openLaunchEditor();
  return app;
}

describe('water temperature', () => {
  it('is entered in the units of the user, and reads back as entered', async () => {
    const { store } = await renderEditor({ scenario: 'metric-long-name' });

    await typeText(WATER_FIELD, '12,5');
    await pressControl('Save');
    await openLaunchEditor();

    expect(getActiveLocation(store).waterTemperature?.tempF).toBeCloseTo(54.5);
    expect(screen.getByLabelText(WATER_FIELD)).toHaveDisplayValue('12.5');
  });

  it('cannot be saved when it is implausible', async () => {
    await renderEditor();

    await typeText(WATER_FIELD, '15');

    expect(screen.getByText('Too low. Enter a number from 28 to 100°F.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('can be cleared', async () => {
    await renderEditor(OLD_WATER);

    await pressControl('Clear water temperature');
    await pressControl('Save');

    expect(getButton('Water temperature: Not set')).toBeOnTheScreen();
  });

  it('is no longer outdated once it is confirmed', async () => {
    await renderEditor(OLD_WATER);

    await pressControl('Still 66°F');
    await pressControl('Save');

    expect(getButton('Water temperature: 66°F')).toBeOnTheScreen();
    expect(screen.queryByText(UPDATE_PROMPT)).toBeNull();
  });

  it('stays outdated when only the name changes', async () => {
    await renderEditor(OLD_WATER);

    await typeText('Name', 'Spa Creek');
    await pressControl('Save');

    expect(screen.getByText(UPDATE_PROMPT)).toBeOnTheScreen();
  });
});

describe('water type', () => {
  it('starts on what was detected', async () => {
    await renderEditor({ scenario: 'open-water' });

    expect(screen.getByRole('radio', { name: 'Open water' })).toBeChecked();
    expect(screen.getByText(/^Skeg found open water nearby/)).toBeOnTheScreen();
  });

  it('says that waves are not rated on open water with no marine forecast', async () => {
    await renderEditor();

    await pressControl('Open water', 'radio');

    expect(screen.getByText(/waves are not rated/)).toBeOnTheScreen();
  });
});

describe('direction', () => {
  it('says which wind is offshore', async () => {
    await renderEditor();

    await pressControl('South', 'radio');

    expect(
      screen.getByText('Wind from the NW, N or NE is offshore here: Caution from 7 mph, Avoid from 10 mph.'),
    ).toBeOnTheScreen();
  });

  it('can be cleared', async () => {
    const { store } = await renderEditor({ scenario: 'offshore-wind' });

    await pressControl('Clear direction');
    await pressControl('Save');

    expect(getActiveLocation(store).facingDeg).toBeNull();
  });
});

describe('the location that follows the phone', () => {
  it('has no name or direction to set', async () => {
    await renderEditor(FOLLOWING);

    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(screen.queryByRole('radio', { name: 'North' })).toBeNull();
  });

  it('becomes a named, fixed launch when following is turned off', async () => {
    const { store } = await renderEditor(FOLLOWING);

    await pressControl(/^Follow my position/, 'switch');
    await typeText('Name', 'Spa Creek');
    await pressControl('Save');

    expect(getActiveLocation(store)).toMatchObject({ source: 'manual', name: 'Spa Creek' });
  });

  it('keeps the edits when a move replaces it', async () => {
    const { store, services } = await renderEditor(FOLLOWING);
    await typeText(WATER_FIELD, '55');

    await setAppStatus('background');
    services.location.position = PLACES.lothian;
    await setAppStatus('active');
    await pressControl('Save');

    expect(getActiveLocation(store)).toMatchObject({ name: 'Lothian, MD', waterTemperature: { tempF: 55 } });
  });
});

it('renames a launch from the list without selecting it', async () => {
  await renderApp({ scenario: 'launches' });
  await openLaunches();
  await pressControl('Edit or remove Jug Bay');
  await pressControl('Edit launch');

  await typeText('Name', 'Selby Landing');
  await pressControl('Save');

  expect(getLaunchCard('Selby Landing')).not.toBeSelected();
});

it('asks before edits are lost', async () => {
  await renderEditor();
  await typeText(WATER_FIELD, '55');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
