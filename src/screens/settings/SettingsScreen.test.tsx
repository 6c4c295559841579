import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DEFAULT_LIMITS } from '@/domain/limits';
import { SECOND_MS } from '@/domain/time';
import { PLACES } from '@test/fakes/FakeZipResolver';
import {
  advanceTime,
  openTab,
  pressControl,
  renderApp,
  setAppStatus,
  typeText,
} from '@test/support/renderApp';
import { getButton } from '@test/support/settingsSteps';
import type { EnvironmentOptions } from '@test/support/testEnvironment';

async function openSettings(options?: EnvironmentOptions) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

describe('Send Feedback', () => {
  it('is the first control', async () => {
    await openSettings();

    expect(screen.getAllByRole('button')[0]).toHaveAccessibleName('Send Feedback');
  });

  it('opens the mail composer with the version', async () => {
    const { services } = await openSettings({ configure: ({ mail }) => (mail.isAvailable = true) });

    await pressControl('Send Feedback');

    expect(services.mail.drafts).toEqual([
      { recipient: 'feedback@skeg.example', subject: 'Skeg 1.2.3 feedback', body: '\n\nSkeg version 1.2.3' },
    ]);
    expect(screen.queryByText('feedback@skeg.example')).toBeNull();
  });

  it('offers the address to copy when there is no mail account', async () => {
    const { services } = await openSettings();

    await pressControl('Send Feedback');
    await pressControl('Copy');

    expect(services.device.clipboardText).toBe('feedback@skeg.example');
    expect(getButton('Copied')).toBeOnTheScreen();
  });

  it('shows the address when the composer rejects', async () => {
    const { services } = await openSettings();
    services.mail.compose = () => Promise.reject(new Error('No activity handles the intent'));

    await pressControl('Send Feedback');

    expect(screen.getByText('feedback@skeg.example')).toBeOnTheScreen();
  });

  it('says so when the address cannot be copied', async () => {
    const { services } = await openSettings();
    services.device.copyText = () => Promise.reject(new Error('Clipboard is unavailable'));

    await pressControl('Send Feedback');
    await pressControl('Copy');

    expect(screen.getByText(/^Couldn't copy/)).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('opens Now at the current position', async () => {
    await openSettings({ configure: ({ location }) => (location.position = PLACES.lothian) });

    await pressControl('Use current location');

    expect(getButton(/^Lothian, MD\..*Change launch$/)).toBeOnTheScreen();
  });

  it('is busy until the fix times out, then says why', async () => {
    await openSettings({ configure: ({ location }) => (location.position = null) });

    await pressControl('Use current location');
    expect(getButton(/^Use current location/)).toBeBusy();

    await advanceTime(10 * SECOND_MS);
    expect(screen.getByText("Your phone couldn't find its position.")).toBeOnTheScreen();
  });

  it('leads to the system settings when permission is denied', async () => {
    const { services } = await openSettings({ scenario: 'location-off' });

    await pressControl('Use current location');
    await pressControl(/Location is off for Skeg/);

    expect(services.device.openedSettings).toBe('app');
  });

  it('opens Now at a typed ZIP', async () => {
    await openSettings();

    await pressControl('Enter a ZIP, 21401');
    await typeText('ZIP code', '98101');
    await pressControl('See the forecast');

    expect(getButton(/^Seattle, WA\..*Change launch$/)).toBeOnTheScreen();
  });
});

describe('units', () => {
  it.each([
    ['°F, mph', 'Wind 10/15, gusts 15/22 mph'],
    ['°C, km/h', 'Wind 16.1/24.1, gusts 24.1/35.4 km/h'],
    ['°F, knots', 'Wind 8.7/13, gusts 13/19.1 kt'],
  ])('%s summarizes the limits without changing them', async (unitsName, expected) => {
    const { store } = await openSettings();

    await pressControl(unitsName, 'radio');

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(store.getState().limits).toEqual(DEFAULT_LIMITS);
  });
});

describe('notifications', () => {
  const DENIED_TITLE = 'No notifications will be sent';

  async function openWithDeniedAlerts() {
    const app = await openSettings({ configure: ({ notifications }) => (notifications.isPermitted = false) });
    await pressControl('Alerts only while paddling', 'switch');
    return app;
  }

  it('warns when alerts are requested outside a paddle but permission is denied', async () => {
    await openWithDeniedAlerts();

    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
  });

  it('drops the warning when alerts are only for paddling again', async () => {
    await openWithDeniedAlerts();

    await pressControl('Alerts only while paddling', 'switch');

    expect(screen.queryByText(DENIED_TITLE)).toBeNull();
  });

  it('drops the warning once permission is given in the system settings', async () => {
    const { services } = await openWithDeniedAlerts();

    await setAppStatus('background');
    services.notifications.isPermitted = true;
    await setAppStatus('active');

    expect(screen.queryByText(DENIED_TITLE)).toBeNull();
  });

  it('opens the exact alarm settings on Android only', async () => {
    const { services } = await openSettings();

    screen.queryAllByRole('button', { name: /^On-time warnings/ }).forEach((row) => fireEvent.press(row));

    expect(services.device.openedSettings).toBe(Platform.OS === 'android' ? 'exactAlarms' : null);
  });
});

it('opens About, with the disclaimer, what is not checked, the credits and the version', async () => {
  await openSettings();

  await pressControl('About and disclaimer');

  for (const text of [
    'A planning aid only',
    'How ratings work',
    'Tides, currents, river levels and lightning strikes.',
    'National Weather Service',
    /geonames\.org under CC BY 4\.0/,
    'US Census Bureau',
    '© OpenStreetMap contributors',
    'SunCalc',
    'Version 1.2.3',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
});
