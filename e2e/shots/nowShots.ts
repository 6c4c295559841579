import type { Page } from 'playwright-core';

import { pressControl } from '../browser';
import { scrollToEnd, type Shot } from './Shot';

function openCurrentHour(page: Page): Promise<void> {
  return pressControl(page, /^(Right now|Stale · .*): /);
}

export const NOW_SHOTS: Shot[] = [
  { name: 'now-ideal', scenario: 'sample', readyText: 'Within your limits' },
  { name: 'now-caution', scenario: 'alerts', readyText: '1 Severe, 1 Minor' },
  { name: 'now-avoid', scenario: 'avoid', readyText: 'Right now' },
  { name: 'now-avoid-end', scenario: 'avoid', act: scrollToEnd, readyText: 'Next Ideal window' },
  { name: 'now-night', scenario: 'sample', time: '2027-05-29T01:41:00Z', readyText: 'after sunset' },
  { name: 'now-metric-long-name', scenario: 'metric-long-name', readyText: 'Right now' },
  { name: 'now-cold-fog', scenario: 'cold-fog', readyText: 'may be cold' },
  { name: 'now-incomplete', scenario: 'incomplete', readyText: 'Incomplete data' },
  { name: 'now-measured-wind', scenario: 'measured-wind', readyText: 'County Airport' },
  { name: 'now-open-water', scenario: 'open-water', readyText: 'on the water' },
  { name: 'now-water-unchecked', scenario: 'water-unchecked', readyText: 'The water was not checked' },
  { name: 'now-moved', scenario: 'moved', readyText: "You've moved" },
  { name: 'now-loading', scenario: 'slow', readyText: 'Loading forecast' },
  { name: 'now-stale', scenario: 'stale', readyText: "Couldn't check alerts" },
  { name: 'now-service-down', scenario: 'service-down', readyText: 'not answering' },
  { name: 'now-limited', scenario: 'limited', readyText: 'Limited forecast' },
  { name: 'now-no-cache', scenario: 'no-cache', readyText: 'Connect to load forecast' },
  { name: 'now-corrupt-limits', scenario: 'corrupt-limits', readyText: 'Some saved data' },
  { name: 'now-write-failure', scenario: 'write-failure', readyText: "Couldn't save" },
  { name: 'error-read-failure', scenario: 'read-failure', readyText: "Couldn't open" },
  { name: 'error-crash', scenario: 'crash', readyText: 'Something went wrong', expectsError: true },
  {
    name: 'hour-caution',
    scenario: 'sample',
    act: (page) => pressControl(page, /^2\sPM: /),
    readyText: 'Your limits: ',
  },
  { name: 'hour-alerts', scenario: 'paddling', act: openCurrentHour, readyText: 'Your limits: ' },
  { name: 'hour-metric', scenario: 'metric-long-name', act: openCurrentHour, readyText: 'Your limits: ' },
  { name: 'hour-incomplete', scenario: 'incomplete', act: openCurrentHour, readyText: 'at least Caution' },
  {
    name: 'hour-no-forecast',
    scenario: 'incomplete',
    act: (page) => pressControl(page, /^12\sPM: /),
    readyText: "isn't rated",
  },
  { name: 'hour-stale', scenario: 'stale', act: openCurrentHour, readyText: 'Your limits: ' },
  {
    name: 'hour-end',
    scenario: 'sample',
    act: (page) => openCurrentHour(page).then(() => scrollToEnd(page)),
    readyText: 'Humidity',
  },
];
