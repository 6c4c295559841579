import type { Page } from 'playwright-core';

import { pressControl } from '../browser';
import { scrollToEnd, type Shot } from './Shot';

function openLaunches(page: Page): Promise<void> {
  return pressControl(page, /Change launch$/);
}

async function openMenu(page: Page, launchName: string): Promise<void> {
  await openLaunches(page);
  await pressControl(page, `Edit or remove ${launchName}`);
}

async function openAddLaunch(page: Page, method: string): Promise<void> {
  await openLaunches(page);
  await pressControl(page, 'Add a launch');
  await pressControl(page, method, 'radio');
}

async function typeCoordinates(page: Page, text: string): Promise<void> {
  await openAddLaunch(page, 'Coordinates');
  await page.getByLabel('Latitude, longitude').fill(text);
}

function openEditor(page: Page): Promise<void> {
  return pressControl(page, /^Water temperature: /);
}

export const LAUNCH_SHOTS: Shot[] = [
  { name: 'launches', scenario: 'launches', act: openLaunches, readyText: 'Jug Bay' },
  { name: 'launches-loading', scenario: 'launches-slow', act: openLaunches, readyText: 'Jug Bay' },
  {
    name: 'launches-failure',
    scenario: 'launch-failure',
    act: openLaunches,
    readyText: "Couldn't load the forecast",
  },
  {
    name: 'launches-offline',
    scenario: 'launches-offline',
    act: openLaunches,
    readyText: 'Offline – data from',
  },
  { name: 'launches-stale', scenario: 'launches-stale', act: openLaunches, readyText: 'Offline – data from' },
  { name: 'launches-alerts', scenario: 'five-alerts', act: openLaunches, readyText: 'and 4 more' },
  {
    name: 'launches-water-unchecked',
    scenario: 'water-unchecked',
    act: openLaunches,
    readyText: 'The water was not checked',
  },
  {
    name: 'launches-long-name',
    scenario: 'metric-long-name',
    act: openLaunches,
    readyText: 'Next 12 hours at each',
  },
  {
    name: 'launches-full',
    scenario: 'ten-launches',
    act: (page) => openLaunches(page).then(() => pressControl(page, 'Add a launch')),
    readyText: 'You can save up to 10 launches',
  },
  {
    name: 'launches-menu',
    scenario: 'sample',
    act: (page) => openMenu(page, 'Annapolis, MD'),
    readyText: 'This is your only launch',
  },
  {
    name: 'launches-undo',
    scenario: 'launches',
    act: (page) => openMenu(page, 'Jug Bay').then(() => pressControl(page, 'Remove launch')),
    readyText: 'Undo',
  },
  {
    name: 'add-zip',
    scenario: 'sample',
    act: (page) => openAddLaunch(page, 'ZIP').then(() => page.getByLabel('ZIP code').fill('20711')),
    readyText: 'Lothian, MD',
  },
  {
    name: 'add-position',
    scenario: 'sample',
    act: (page) => openAddLaunch(page, 'My position'),
    readyText: 'Near Annapolis',
  },
  {
    name: 'add-position-off',
    scenario: 'location-off',
    act: (page) => openAddLaunch(page, 'My position'),
    readyText: 'Location is off for Skeg.',
  },
  {
    name: 'add-coordinates',
    scenario: 'sample',
    act: (page) => typeCoordinates(page, '38°58′41″N 76°29′31″W'),
    readyText: 'Near Annapolis',
  },
  {
    name: 'add-coordinates-error',
    scenario: 'sample',
    act: (page) => typeCoordinates(page, '38.978, 76.492').then(() => pressControl(page, 'Save launch')),
    readyText: 'needs a minus sign',
  },
  { name: 'editor', scenario: 'sample', act: openEditor, readyText: 'Dressed for immersion' },
  {
    name: 'editor-old-water',
    scenario: 'old-water-temperature',
    act: openEditor,
    readyText: 'Entered 20 days ago',
  },
  {
    name: 'editor-error',
    scenario: 'sample',
    act: (page) =>
      openEditor(page).then(() => page.getByRole('textbox', { name: 'Water temperature' }).fill('15')),
    readyText: 'Too low',
  },
  {
    name: 'editor-direction',
    scenario: 'offshore-wind',
    act: (page) =>
      openMenu(page, 'Annapolis, MD')
        .then(() => pressControl(page, 'Edit launch'))
        .then(() => scrollToEnd(page)),
    readyText: 'is offshore here',
  },
  { name: 'editor-following', scenario: 'following', act: openEditor, readyText: 'Follow my position' },
];
