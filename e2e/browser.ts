import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Browser, chromium, type Page } from 'playwright-core';

/** Friday 9:41 AM in Annapolis. */
const DEFAULT_TIME = '2027-05-28T13:41:00Z';
// The first page load builds the bundle.
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 30_000;

export interface PageOptions {
  scenario: string;
  time?: string;
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  /** Adds routes before the app loads. */
  preparePage?: (page: Page) => Promise<void>;
}

export interface AppPage {
  page: Page;
  /** Uncaught errors, console errors, and requests to an outside host, which are blocked. */
  errors: string[];
}

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) => ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function launchBrowser(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-quic', ...extraArguments] });
}

export async function openApp(browser: Browser, origin: string, options: PageOptions): Promise<AppPage> {
  const {
    scenario,
    time = DEFAULT_TIME,
    colorScheme = 'light',
    viewport = { width: 390, height: 844 },
  } = options;
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
  });
  const errors: string[] = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.route(
    (url) => url.origin !== origin,
    (route) => {
      errors.push(`Request to an outside host: ${route.request().url()}`);
      return route.abort();
    },
  );
  await options.preparePage?.(page);
  await page.clock.install({ time });
  await page.goto(`${origin}/?scenario=${scenario}`, { timeout: LOAD_TIMEOUT_MS });
  return { page, errors };
}

export function pressControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).click();
}
