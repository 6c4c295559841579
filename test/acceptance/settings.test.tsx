import { screen } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { useColorScheme } from 'react-native';

import { PALETTES } from '@/theme';

import { openTab, pressControl, renderApp, typeText } from '../support/renderApp';
import { getButton, getRatingLabel, openLimits } from '../support/settingsSteps';

function renderCautionHour() {
  return renderApp({
    configure: ({ nws }) => (nws.getWeather = () => ({ windMph: 12, gustMph: 10, stormPct: 5, tempF: 70 })),
  });
}

async function switchTheme(name: string) {
  await openTab('Settings');
  await pressControl(name, 'radio');
  await openTab('Now');
}

function getWindTile() {
  return screen.getByLabelText('Wind of 12 mph from the SW: Caution');
}

it('acceptance check 4: raising wind Caution to 13 turns a 12 mph hour Ideal', async () => {
  await renderCautionHour();
  expect(getRatingLabel()).toMatch(/^Right now: Caution/);
  await openLimits();

  await pressControl('Increase Wind Caution');
  await pressControl('Increase Wind Caution');
  await pressControl('Increase Wind Caution');
  await pressControl('Save');
  await openTab('Now');

  expect(getRatingLabel()).toMatch(/^Right now: Ideal/);
});

it('acceptance check 5: gust Caution of 25 with Avoid at 22 disables Save and shows an error', async () => {
  await renderApp();
  await openLimits();

  await typeText('Gusts Caution, mph', '25');

  expect(getButton('Save')).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent('Caution must be below Avoid (22 mph).');
});

describe('with the device in dark mode', () => {
  beforeEach(() => jest.mocked(useColorScheme).mockReturnValue('dark'));
  afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

  it('acceptance check 11: Light switches to the light colors', async () => {
    const { services } = await renderCautionHour();

    await switchTheme('Light');

    expect(screen.getByText('Annapolis, MD')).toHaveStyle({ color: PALETTES.light.primaryText });
    expect(getWindTile()).toHaveStyle({ backgroundColor: PALETTES.light.tones.Caution.tint });
    expect(services.device.theme).toBe('light');
  });

  it('acceptance check 11: System after Light switches back to the dark colors', async () => {
    const { services } = await renderCautionHour();
    await switchTheme('Light');

    await switchTheme('System');

    expect(screen.getByText('Annapolis, MD')).toHaveStyle({ color: PALETTES.dark.primaryText });
    expect(getWindTile()).toHaveStyle({ backgroundColor: PALETTES.dark.tones.Caution.tint });
    expect(services.device.theme).toBe('system');
  });

  it.each(['Light', 'System'])('acceptance check 11: Caution shows as gold under %s', async (themeName) => {
    await renderCautionHour();

    await switchTheme(themeName);

    expect(screen.UNSAFE_getByType(LinearGradient).props.colors).toEqual(['#FFD04D', '#EFAE14']);
  });
});
