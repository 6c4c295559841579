import type { Page } from 'playwright-core';

/** One screen in one state. */
export interface Shot {
  name: string;
  scenario: string;
  /** The clock, as an ISO time. */
  time?: string;
  act?: (page: Page) => Promise<unknown>;
  /** Text that is on screen once the state is reached. */
  readyText: string | RegExp;
  expectsError?: boolean;
}

/** Scrolls the screen that is on top to its end. */
export async function scrollToEnd(page: Page): Promise<void> {
  await page.waitForTimeout(500);
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, 10_000);
}
