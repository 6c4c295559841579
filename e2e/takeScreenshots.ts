// npm run screenshots [-- <name pattern>] [--size 390x844]
import { rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { launchBrowser, openApp } from './browser';
import { startDevServer } from './devServer';
import { SHOTS } from './shots';
import type { Shot } from './shots/Shot';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');
const DEFAULT_SIZES = ['390x844', '320x568'];
const SETTLE_MS = 600;

async function takeShot(
  browser: Browser,
  origin: string,
  shot: Shot,
  size: string,
  colorScheme: 'light' | 'dark',
): Promise<void> {
  const [width = 0, height = 0] = size.split('x').map(Number);
  const { page, errors } = await openApp(browser, origin, {
    ...shot,
    colorScheme,
    viewport: { width, height },
  });
  await page.getByRole('button', { name: /choose a scenario/ }).waitFor();
  await shot.act?.(page);
  await page.getByText(shot.readyText).filter({ visible: true }).first().waitFor();
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, size, `${shot.name}-${colorScheme}.png`) });
  await page.close();
  if (errors.length > 0 && !shot.expectsError) throw new Error(errors.join('\n'));
}

async function takeScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { size: { type: 'string', multiple: true } },
  });
  const shots = SHOTS.filter(({ name }) => new RegExp(positionals[0] ?? '').test(name));
  if (shots.length === SHOTS.length && !values.size)
    rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

  // A production bundle loads faster, and has no error overlay to cover the error screen.
  const server = await startDevServer(['--no-dev']);
  const browser = await launchBrowser();
  for (const shot of shots) {
    for (const size of values.size ?? DEFAULT_SIZES) {
      await Promise.all([
        takeShot(browser, server.origin, shot, size, 'light'),
        takeShot(browser, server.origin, shot, size, 'dark'),
      ]).catch((error: unknown) => {
        console.error(`${shot.name} at ${size}: ${String(error)}`);
        process.exitCode = 1;
      });
    }
  }
  await browser.close();
  server.stop();
  console.log(`Wrote ${shots.length} states to screenshots/`);
}

void takeScreenshots();
