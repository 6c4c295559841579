import type { Page } from 'playwright-core';

import { pressControl } from '../browser';
import type { Shot } from './Shot';

function pressContinue(page: Page): Promise<void> {
  return pressControl(page, 'Continue');
}

async function typeZip(page: Page, zip: string): Promise<void> {
  await pressContinue(page);
  await page.getByLabel('ZIP code').fill(zip);
}

export const FIRST_LAUNCH_SHOTS: Shot[] = [
  { name: 'first-disclaimer', scenario: 'first-launch', readyText: 'A planning aid only' },
  { name: 'first-locating', scenario: 'gps-timeout', act: pressContinue, readyText: 'Finding your location' },
  {
    name: 'first-zip',
    scenario: 'location-denied',
    act: (page) => typeZip(page, '21401'),
    readyText: 'Annapolis, MD',
  },
  {
    name: 'first-zip-not-found',
    scenario: 'location-denied',
    act: (page) => typeZip(page, '00000'),
    readyText: 'ZIP not found',
  },
  {
    name: 'first-outside-us',
    scenario: 'outside-us',
    act: pressContinue,
    readyText: 'Alerts unavailable outside the US',
  },
  {
    name: 'first-near-border',
    scenario: 'near-border',
    act: pressContinue,
    readyText: 'Alerts unavailable outside the US',
  },
];
