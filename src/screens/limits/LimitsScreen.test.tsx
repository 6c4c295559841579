import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { LIMIT_PRESETS } from '@/domain/limitPresets';
import { DEFAULT_LIMITS } from '@/domain/limits';
import { killApp, launchApp, pressControl, renderApp, typeText } from '@test/support/renderApp';
import { getButton, openLimits } from '@test/support/settingsSteps';
import type { EnvironmentOptions } from '@test/support/testEnvironment';

const WIND_CAUTION = 'Wind Caution, mph';
const METRIC = { scenario: 'metric-long-name' };

async function renderEditor(options?: EnvironmentOptions) {
  const app = await renderApp(options);
  await openLimits();
  return app;
}

it('has a field for each of the twelve limits', async () => {
  await renderEditor();

  expect(
    screen
      .getAllByLabelText(/ (Caution|Avoid), /)
      .map((field) => field.props.value)
      .join(' '),
  ).toBe('10 15 15 22 20 40 50 40 90 103 2 3');
});

it('gives a temperature a keypad with a minus sign', async () => {
  await renderEditor();

  expect(screen.getByLabelText('Cold Avoid, °F')).toHaveProp(
    'keyboardType',
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  );
});

it('saves a typed value and returns to Settings', async () => {
  await renderEditor();

  await typeText(WIND_CAUTION, ' 12,5 ');
  await pressControl('Save');

  expect(screen.getByText('Wind 12.5/15, gusts 15/22 mph')).toBeOnTheScreen();
});

it('names the card that keeps Save disabled', async () => {
  await renderEditor();

  await typeText('Waves Avoid, ft', '');

  expect(getButton('Save')).toBeDisabled();
  expect(screen.getByText('Fix waves to save')).toBeOnTheScreen();
});

it('says which field each error is about when both have one', async () => {
  await renderEditor();

  await typeText(WIND_CAUTION, 'abc');
  await typeText('Wind Avoid, mph', '-5');

  expect(screen.getByText(/^Caution: Use digits only/)).toBeOnTheScreen();
  expect(screen.getByText(/^Avoid: Too low/)).toBeOnTheScreen();
});

it('reads a metric value back as entered after a restart', async () => {
  const { services } = await renderEditor(METRIC);
  await typeText('Wind Caution, km/h', '20');
  await pressControl('Save');

  killApp();
  await launchApp(services);
  await openLimits();

  expect(screen.getByLabelText('Wind Caution, km/h')).toHaveDisplayValue('20');
});

it('keeps the untouched limits exactly when saving in metric', async () => {
  const { store } = await renderEditor(METRIC);

  await pressControl('Increase Storm chance Caution');
  await pressControl('Save');

  expect(store.getState().limits).toEqual({ ...DEFAULT_LIMITS, stormCaution: 25 });
});

it('saves a preset', async () => {
  const { store } = await renderEditor();

  await pressControl('Beginner', 'radio');
  await pressControl('Save');

  expect(store.getState().limits).toEqual(LIMIT_PRESETS.Beginner);
});

it('marks no preset once a value differs', async () => {
  await renderEditor();
  expect(screen.getByRole('radio', { name: 'Default' })).toBeChecked();

  await pressControl('Decrease Wind Caution');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('resets invalid text to the defaults', async () => {
  await renderEditor();
  await typeText(WIND_CAUTION, 'abc');

  await pressControl('Reset to defaults');

  expect(screen.getByLabelText(WIND_CAUTION)).toHaveDisplayValue('10');
});

describe('going back', () => {
  async function leaveWithEdit() {
    const app = await renderEditor();
    await typeText(WIND_CAUTION, '12');
    await pressControl('Back');
    return app;
  }

  it('does not ask when nothing changed', async () => {
    await renderEditor();
    await typeText(WIND_CAUTION, '10.0');

    await pressControl('Back');

    expect(getButton('Send Feedback')).toBeOnTheScreen();
  });

  it('keeps the edits on Keep editing', async () => {
    await leaveWithEdit();

    await pressControl('Keep editing');

    expect(screen.getByLabelText(WIND_CAUTION)).toHaveDisplayValue('12');
  });

  it('leaves the stored limits alone on Discard', async () => {
    await leaveWithEdit();

    await pressControl('Discard');

    expect(screen.getByText('Wind 10/15, gusts 15/22 mph')).toBeOnTheScreen();
  });
});
