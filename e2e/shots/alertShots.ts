import type { Page } from 'playwright-core';

import { pressControl } from '../browser';
import type { Shot } from './Shot';

async function pressInOrder(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl(page, name);
}

const ALERT_BANNER = /^\d (Extreme|Severe)/;

export const ALERT_SHOTS: Shot[] = [
  {
    name: 'alerts-list',
    scenario: 'alerts',
    act: (page) => pressInOrder(page, ALERT_BANNER, /^Small Craft Advisory\./),
    readyText: 'What to do',
  },
  {
    name: 'alerts-five',
    scenario: 'five-alerts',
    act: (page) => pressControl(page, ALERT_BANNER),
    readyText: 'Extreme · 1',
  },
  {
    name: 'alerts-long',
    scenario: 'five-alerts',
    act: (page) => pressInOrder(page, ALERT_BANNER, /^Tornado Warning\./),
    readyText: 'Hazard',
  },
  {
    name: 'alerts-none',
    scenario: 'sample',
    act: (page) => pressControl(page, 'No active alerts for this area'),
    readyText: 'keep an eye',
  },
  {
    name: 'alerts-failed',
    scenario: 'alerts-failed',
    act: (page) => pressControl(page, /^Couldn't check alerts/),
    readyText: 'Try again',
  },
  {
    name: 'alerts-incomplete',
    scenario: 'alerts-incomplete',
    act: (page) => pressControl(page, ALERT_BANNER),
    readyText: 'Severe · 1',
  },
  {
    name: 'paddling-sheet',
    scenario: 'sample',
    act: (page) => pressControl(page, 'Start paddling'),
    readyText: 'Time on the water',
  },
  {
    name: 'paddling-sheet-night',
    scenario: 'alerts',
    time: '2027-05-29T01:41:00Z',
    act: (page) => pressControl(page, 'Start paddling'),
    readyText: 'Sunset has already passed',
  },
  {
    name: 'paddling-confirm',
    scenario: 'avoid',
    act: (page) => pressInOrder(page, 'Start paddling', 'Start'),
    readyText: 'Start anyway',
  },
  { name: 'paddling-active', scenario: 'paddling', readyText: 'Head for shore' },
  { name: 'paddling-denied', scenario: 'notifications-denied', readyText: 'No notifications will be sent' },
  {
    name: 'paddling-warning',
    scenario: 'worsening',
    act: (page) =>
      page
        .getByText('No active alerts')
        .waitFor()
        .then(() => pressControl(page, 'Refresh')),
    readyText: 'Head for shore',
  },
];
