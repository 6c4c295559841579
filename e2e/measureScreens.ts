// npm run --silent bench:screens. The method is in docs/performance.md.
import type { Browser, Locator, Page } from 'playwright-core';

import { launchBrowser, openApp } from './browser';
import { startDevServer } from './devServer';
import { findMedian } from '../scripts/benchmark/measure';

const SCENARIOS = { oneLaunchMs: 'sample', tenLaunchesMs: 'ten-launches' };
const RUN_COUNT = 5;
const SETTLE_MS = 400;
const DRAG_STEP_COUNT = 20;

type Timings = Record<string, number>;

/** Dispatches the click without Playwright's own checks, whose script time would be counted. */
async function prepareClick(locator: Locator): Promise<() => Promise<void>> {
  const element = await locator.elementHandle();
  return () => element.evaluate((control: HTMLElement) => control.click());
}

async function measureRun(page: Page): Promise<Timings> {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable');
  const timings: Timings = {};

  const readBusyMs = async (): Promise<number> => {
    await page.waitForTimeout(SETTLE_MS);
    const { metrics } = await session.send('Performance.getMetrics');
    const durations = metrics.filter(({ name }) =>
      ['ScriptDuration', 'LayoutDuration', 'RecalcStyleDuration'].includes(name),
    );
    return durations.reduce((sum, { value }) => sum + value * 1000, 0);
  };
  const measureAction = async (name: string, act: () => Promise<void>, stepCount = 1): Promise<void> => {
    const startMs = await readBusyMs();
    await act();
    timings[name] = ((await readBusyMs()) - startMs) / stepCount;
  };
  const getButton = (name: string | RegExp): Locator => page.getByRole('button', { name, exact: true });
  const measureClick = async (name: string, locator: Locator): Promise<void> =>
    measureAction(name, await prepareClick(locator));
  const measureScreen = async (name: string, locator: Locator): Promise<void> => {
    await measureClick(name, locator);
    await getButton('Back').click();
  };

  await getButton('Start paddling').waitFor();
  // A reload opens on the stored forecast, and resets the counters.
  await page.reload();
  await getButton('Start paddling').waitFor();
  timings['App start to Now'] = await readBusyMs();
  await measureScreen('Hour Detail', getButton(/^Now: /));
  await measureScreen('Alerts', getButton('No active alerts for this area'));
  await measureScreen('Launch editor', getButton(/^Water temperature/));
  await measureClick('Launches', getButton(/Change launch$/));
  await getButton('Back').click();
  await measureClick('Paddling sheet', getButton('Start paddling'));
  await getButton('Close').click();
  await measureClick('Bite', page.getByRole('tab', { name: 'Bite' }));
  await measureClick('Outlook', page.getByRole('tab', { name: 'Outlook' }));
  await measureClick('Day view', getButton(/^Saturday/));
  await page.mouse.move(80, 560);
  await page.mouse.down();
  await measureAction(
    'Chart drag, each step',
    () => page.mouse.move(340, 560, { steps: DRAG_STEP_COUNT }),
    DRAG_STEP_COUNT,
  );
  await page.mouse.up();
  await getButton('Back').click();
  await measureClick('Settings', page.getByRole('tab', { name: 'Settings' }));
  await measureScreen('About', getButton(/^About/));
  await measureClick('Limits editor', getButton(/^Your limits/));
  await page.getByRole('radio', { name: 'Beginner' }).click();
  await measureClick('Saving limits', getButton('Save'));
  return timings;
}

async function measureScenario(browser: Browser, origin: string, scenario: string): Promise<Timings> {
  const runs: Timings[] = [];
  for (let index = 0; index < RUN_COUNT; index++) {
    const { page } = await openApp(browser, origin, { scenario });
    runs.push(await measureRun(page));
    await page.close();
  }
  return Object.fromEntries(
    Object.keys(runs[0] ?? {}).map((name) => [
      name,
      Math.round(findMedian(runs.map((run) => run[name] ?? NaN))),
    ]),
  );
}

async function measureScreens(): Promise<void> {
  const server = await startDevServer(['--no-dev', '--minify']);
  // Like Hermes, V8 then only interprets.
  const browser = await launchBrowser(['--js-flags=--jitless']);
  const table: Record<string, Timings> = {};
  for (const [column, scenario] of Object.entries(SCENARIOS)) {
    for (const [name, durationMs] of Object.entries(
      await measureScenario(browser, server.origin, scenario),
    )) {
      table[name] = { ...table[name], [column]: durationMs };
    }
  }
  console.table(table);
  await browser.close();
  server.stop();
}

void measureScreens();
