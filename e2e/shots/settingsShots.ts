import type { Page } from 'playwright-core';

import { pressControl } from '../browser';
import { scrollToEnd, type Shot } from './Shot';

function openSettings(page: Page): Promise<void> {
  return pressControl(page, 'Settings', 'tab');
}

async function openSetting(page: Page, name: string | RegExp): Promise<void> {
  await openSettings(page);
  await pressControl(page, name);
}

async function typeLimit(page: Page, label: string, text: string): Promise<void> {
  await openSetting(page, /^Your limits/);
  await page.getByLabel(label).fill(text);
}

export const SETTINGS_SHOTS: Shot[] = [
  { name: 'settings', scenario: 'launches', act: openSettings, readyText: 'Send Feedback' },
  {
    name: 'settings-no-mail',
    scenario: 'following',
    act: (page) => openSetting(page, 'Send Feedback'),
    readyText: 'feedback@skeg.example',
  },
  {
    name: 'settings-location-off',
    scenario: 'location-off',
    act: (page) => openSetting(page, 'Use current location'),
    readyText: 'Location is off for Skeg.',
  },
  {
    name: 'settings-notifications-denied',
    scenario: 'notifications-denied',
    async act(page) {
      await openSettings(page);
      await pressControl(page, 'Alerts only while paddling', 'switch');
      await scrollToEnd(page);
    },
    readyText: 'No notifications will be sent',
  },
  {
    name: 'about',
    scenario: 'sample',
    act: (page) => openSetting(page, /^About/),
    readyText: 'How ratings work',
  },
  {
    name: 'about-end',
    scenario: 'sample',
    act: (page) => openSetting(page, /^About/).then(() => scrollToEnd(page)),
    readyText: 'Data credits',
  },
  {
    name: 'limits',
    scenario: 'sample',
    act: (page) => openSetting(page, /^Your limits/),
    readyText: 'Wind, mph',
  },
  {
    name: 'limits-error',
    scenario: 'sample',
    act: (page) =>
      typeLimit(page, 'Gusts Caution, mph', '25').then(() =>
        page.getByRole('alert').scrollIntoViewIfNeeded(),
      ),
    readyText: 'Caution must be below Avoid',
  },
  {
    name: 'limits-metric-end',
    scenario: 'metric-long-name',
    act: (page) => typeLimit(page, 'Cold Avoid, °C', '-28.9').then(() => scrollToEnd(page)),
    readyText: 'Waves, m',
  },
  {
    name: 'limits-unsaved',
    scenario: 'sample',
    act: (page) => typeLimit(page, 'Wind Caution, mph', '12').then(() => pressControl(page, 'Back')),
    readyText: 'Discard your changes?',
  },
];
