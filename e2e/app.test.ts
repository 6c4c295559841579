// One file, because node:test gives each file its own process and the run shares one dev server.
import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import type { Browser, Locator, Page } from 'playwright-core';

import { NWS_ORIGIN } from '@/api/nwsTransport';
import type { NwsHandler } from '@test/fakes/nws/protocol';
import { createRecordingHandler } from '@test/fakes/nws/recordings';
import { listScenarios } from '@test/fakes/scenarios';

import { type AppPage, launchBrowser, openApp, type PageOptions, pressControl } from './browser';
import { type DevServer, startDevServer } from './devServer';

const RATING_CARD = /^(Right now|Stale · .*): /;
const STRIP_HOUR = /^(Now|\d+\s[AP]M): (Ideal|Caution|Avoid)/;
const SETTLED_SCREEN = /Last updated|A planning aid only|Connect to load|Couldn't (load|open)/;

let server: DevServer;
let browser: Browser;

before(async () => {
  server = await startDevServer();
  browser = await launchBrowser();
});

after(async () => {
  server?.stop();
  await browser?.close();
});

/** Runs `act` on a new page, and fails on any page error or request to an outside host. */
async function runInApp(options: PageOptions, act: (page: Page) => Promise<void>): Promise<void> {
  const { page, errors } = await openApp(browser, server.origin, options);
  try {
    await act(page);
  } finally {
    await page.close();
    // A page error is also the likelier cause of a failure in `act`.
    assert.deepEqual(errors, []);
  }
}

function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Resolves once the previous scenario has left the screen. */
async function switchScenario(page: Page, name: string): Promise<void> {
  await pressControl(page, /choose a scenario$/);
  const menuRow = page.getByRole('dialog').getByText(name, { exact: true });
  await menuRow.click();
  await menuRow.waitFor({ state: 'detached' });
}

async function readLabel(locator: Locator): Promise<string> {
  return ((await locator.getAttribute('aria-label')) ?? '').replace(/\s/g, ' ');
}

async function listStripRatings(page: Page): Promise<(string | undefined)[]> {
  const hours = await page.getByRole('button', { name: STRIP_HOUR }).all();
  return Promise.all(hours.map(async (hour) => STRIP_HOUR.exec(await readLabel(hour))?.[2]));
}

it('goes from first launch to a rated Now and Hour Detail', () =>
  runInApp({ scenario: 'first-launch' }, async (page) => {
    await pressControl(page, 'Continue');
    assert.match(await readLabel(page.getByRole('button', { name: RATING_CARD })), /^Right now: Ideal/);
    assert.deepEqual(new Set(await listStripRatings(page)), new Set(['Ideal', 'Caution', 'Avoid']));

    await pressControl(page, /^3\sPM: Avoid/);

    await page.getByLabel(/^Wind.*16\smph: Avoid/).waitFor();
  }));

it('switches scenario from the menu', () =>
  runInApp({ scenario: 'sample' }, async (page) => {
    await page.getByRole('button', { name: /^Right now: Ideal/ }).waitFor();

    await switchScenario(page, 'avoid');

    const ratingCard = page.getByRole('button', { name: RATING_CARD });
    assert.match(await readLabel(ratingCard), /^Right now: Avoid/);
  }));

it("lists a paddling session's notifications in the dev panel", () =>
  runInApp({ scenario: 'caution' }, async (page) => {
    await pressControl(page, 'Start paddling');
    await pressControl(page, 'Start');
    await pressControl(page, 'Start anyway');
    await pressControl(page, /^Notifications: 0 sent · [1-9] scheduled/);
    await waitForText(page, /^Avoid from 11\sAM/);
    await pressControl(page, 'Close');

    await pressControl(page, 'Stop');

    await pressControl(page, 'Notifications: 1 sent · 0 scheduled');
    assert.equal(
      await page.getByText(/^You stopped it/).textContent(),
      'You stopped it. Skeg is no longer watching conditions.',
    );
  }));

describe('the dev menu', () => {
  // One page for all, because loading the bundle takes most of a test's time.
  let app: AppPage;

  before(async () => {
    app = await openApp(browser, server.origin, { scenario: 'sample' });
  });

  after(() => app.page.close());

  for (const { name } of listScenarios().filter((scenario) => scenario.name !== 'crash')) {
    it(`opens ${name} with no page error`, async () => {
      await switchScenario(app.page, name);
      await waitForText(app.page, SETTLED_SCREEN);

      assert.deepEqual(app.errors.splice(0), []);
    });
  }

  it('opens crash on the error screen, with no error but its own', async () => {
    await switchScenario(app.page, 'crash');
    await waitForText(app.page, 'Something went wrong');

    assert.deepEqual(
      app.errors.filter((error) => !error.includes('Simulated crash')),
      [],
    );
  });
});

/** Answers NWS requests in the browser. `openApp` blocks and reports those to any other host. */
async function interceptNws(page: Page, handleRequest: NwsHandler): Promise<void> {
  await page.route(`${NWS_ORIGIN}/**`, (route) => {
    const reply = handleRequest(new URL(route.request().url()));
    if (typeof reply === 'string') return route.abort();
    return route.fulfill({
      status: reply.status,
      body: reply.body,
      headers: { 'access-control-allow-origin': '*' },
    });
  });
}

const contractDataDirectory = process.env.CONTRACT_DATA_DIR;

if (contractDataDirectory) {
  describe('the live scenario, on recordings of ZIP 02766', () => {
    function runOnRecordedNow(act: (page: Page) => Promise<void>): Promise<void> {
      const directory = path.resolve(contractDataDirectory, 'nws/recordings');
      const handleRequest = createRecordingHandler({ directory, stem: 'box-2026-07-15', alertFeed: 'empty' });
      const preparePage = (page: Page): Promise<void> => interceptNws(page, handleRequest);
      return runInApp({ scenario: 'live', time: '2026-07-15T19:45Z', preparePage }, async (page) => {
        await pressControl(page, 'Continue');
        await page.getByLabel('ZIP code').fill('02766');
        await pressControl(page, 'See the forecast');
        await waitForText(page, 'No active alerts for this area');
        await act(page);
      });
    }

    it('rates now Avoid for a 22 mph gust, then four hours Caution and seven Ideal', () =>
      runOnRecordedNow(async (page) => {
        assert.match(
          await readLabel(page.getByRole('button', { name: RATING_CARD })),
          /^Right now: Avoid\. Gusts 22 mph/,
        );
        assert.deepEqual(await listStripRatings(page), [
          'Avoid',
          ...Array(4).fill('Caution'),
          ...Array(7).fill('Ideal'),
        ]);
      }));

    it('has no pressure trend from a single reading', () =>
      runOnRecordedNow(async (page) => {
        assert.equal(await readLabel(page.getByLabel(/^Pressure: /)), 'Pressure: Not available');
      }));

    it('agrees in Hour Detail', () =>
      runOnRecordedNow(async (page) => {
        await pressControl(page, RATING_CARD);

        assert.match(await readLabel(page.getByLabel(/^Gusts \d+\smph: /)), /^Gusts 22 mph: Avoid/);
      }));
  });
}
