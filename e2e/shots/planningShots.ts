import type { Page } from 'playwright-core';

import { pressControl } from '../browser';
import { scrollToEnd, type Shot } from './Shot';

type Step = (page: Page) => Promise<unknown>;

const POLAR_NIGHT = '2027-12-17T21:41:00Z';
/** The Saturday before the clocks go back. */
const DST_EVE = '2027-11-06T13:41:00Z';
const FULL_MOON = '2027-06-18T13:41:00Z';
const WAXING_CRESCENT = '2027-06-08T21:41:00Z';

const openOutlook: Step = (page) => pressControl(page, 'Outlook', 'tab');
const openBite: Step = (page) => pressControl(page, 'Bite', 'tab');

function runSteps(...steps: Step[]): Step {
  return async (page) => {
    for (const step of steps) await step(page);
  };
}

function openDay(name: string): Step {
  return runSteps(openOutlook, (page) => pressControl(page, new RegExp(`^${name}: `)));
}

/** Drags across the hourly bar, from its middle to `fraction` of its width. */
function dragCursor(fraction: number): Step {
  return async (page) => {
    const bar = page.getByRole('slider', { name: 'Hourly ratings' });
    await bar.hover();
    const box = await bar.boundingBox();
    if (!box) throw new Error('The hourly bar has no bounding box');
    await page.mouse.down();
    await page.mouse.move(box.x + box.width * fraction, box.y + box.height / 2, { steps: 10 });
    await page.mouse.up();
  };
}

function scrollTo(text: string): Step {
  return (page) => page.getByText(text).evaluate((element) => element.scrollIntoView());
}

const OUTLOOK_SHOTS: Shot[] = [
  { name: 'outlook', scenario: 'sample', readyText: 'Ideal throughout' },
  { name: 'outlook-metric', scenario: 'metric-long-name', readyText: 'Best window' },
  { name: 'outlook-tentative', scenario: 'windy-days', readyText: 'Tentative' },
  { name: 'outlook-incomplete', scenario: 'incomplete', readyText: '2 hours incomplete' },
  { name: 'outlook-partial', scenario: 'short-forecast', readyText: 'Partial' },
  { name: 'outlook-limited', scenario: 'limited', readyText: 'no complete forecast' },
  { name: 'outlook-polar-day', scenario: 'polar', readyText: 'Sun up all day' },
  { name: 'outlook-polar-night', scenario: 'polar', time: POLAR_NIGHT, readyText: 'Sun down all day' },
  { name: 'outlook-stale', scenario: 'stale', readyText: 'Offline' },
  { name: 'outlook-loading', scenario: 'slow', readyText: 'Loading forecast' },
  { name: 'outlook-no-cache', scenario: 'no-cache', readyText: 'Connect to load forecast' },
  {
    name: 'outlook-trip-length',
    scenario: 'sample',
    act: runSteps(openOutlook, (page) => pressControl(page, /^Trip length/)),
    readyText: 'Time on the water',
  },
];

const DAY_SHOTS: Shot[] = [
  { name: 'day', scenario: 'sample', act: runSteps(openDay('Today'), dragCursor(0.6)), readyText: /^2\sPM$/ },
  {
    name: 'day-charts',
    scenario: 'sample',
    act: runSteps(openDay('Monday'), scrollTo('Wind, mph')),
    readyText: 'Gusts',
  },
  {
    name: 'day-rows',
    scenario: 'sample',
    act: runSteps(openDay('Today'), scrollToEnd),
    readyText: /^11\sPM$/,
  },
  { name: 'day-metric', scenario: 'metric-long-name', readyText: 'Wind, km/h' },
  { name: 'day-knots', scenario: 'southern', act: openDay('Thursday'), readyText: 'Wind, kt' },
  {
    name: 'day-heat',
    scenario: 'heat',
    act: runSteps(openDay('Today'), (page) =>
      page.getByRole('slider', { name: /^Wind chart/ }).click({ position: { x: 1, y: 60 } }),
    ),
    readyText: 'Not rated',
  },
  { name: 'day-cold', scenario: 'cold-fog', readyText: 'Caution 50' },
  { name: 'day-incomplete', scenario: 'incomplete', readyText: 'Incomplete data' },
  { name: 'day-no-forecast', scenario: 'short-forecast', act: openDay('Monday'), readyText: "isn't rated" },
  { name: 'day-stale', scenario: 'stale', readyText: 'Hour by hour' },
  { name: 'day-polar-night', scenario: 'polar', time: POLAR_NIGHT, readyText: 'Hour by hour' },
  {
    name: 'day-25-hours',
    scenario: 'sample',
    time: DST_EVE,
    act: runSteps(openDay('Sunday'), scrollTo('Hour by hour')),
    readyText: 'EST',
  },
];

const BITE_SHOTS: Shot[] = [
  { name: 'bite', scenario: 'sample', readyText: "Today's bite" },
  { name: 'bite-end', scenario: 'sample', act: runSteps(openBite, scrollToEnd), readyText: 'What to try' },
  { name: 'bite-excellent', scenario: 'sample', time: FULL_MOON, readyText: 'Excellent' },
  { name: 'bite-crescent', scenario: 'sample', time: WAXING_CRESCENT, readyText: 'Waxing crescent' },
  { name: 'bite-southern', scenario: 'southern', time: WAXING_CRESCENT, readyText: 'Waxing crescent' },
  {
    name: 'bite-partial',
    scenario: 'short-forecast',
    act: runSteps(openBite, (page) => pressControl(page, /^Sunday/, 'radio')),
    readyText: 'moon and light only',
  },
  { name: 'bite-polar-night', scenario: 'polar', time: POLAR_NIGHT, readyText: "Today's bite" },
  { name: 'bite-stale', scenario: 'stale', readyText: "Today's bite" },
  { name: 'bite-loading', scenario: 'slow', readyText: 'Bite times still work' },
  { name: 'bite-no-cache', scenario: 'no-cache', readyText: 'Connect to load forecast' },
];

export const PLANNING_SHOTS: Shot[] = [
  ...OUTLOOK_SHOTS.map((shot) => ({ act: openOutlook, ...shot })),
  ...DAY_SHOTS.map((shot) => ({ act: openDay('Today'), ...shot })),
  ...BITE_SHOTS.map((shot) => ({ act: openBite, ...shot })),
];
