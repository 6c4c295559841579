import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressControl, renderApp } from './renderApp';
import type { EnvironmentOptions } from './testEnvironment';

/** The width of each hour of a 24-hour day, in the bar and the charts. */
export const HOUR_WIDTH = 10;

/** Opens the Day view from the Outlook row that is named `dayName`, and lays out its charts. */
export async function openDay(dayName: string, options?: EnvironmentOptions) {
  const app = await renderApp(options);
  await openTab('Outlook');
  await pressControl(new RegExp(`^${dayName}: `));
  for (const area of screen.queryAllByRole('adjustable'))
    fireEvent(area, 'layout', { nativeEvent: { layout: { width: 24 * HOUR_WIDTH } } });
  await advanceTime();
  return app;
}

/** What the bar or a chart says for the hour under the cursor, with plain spaces. */
export function getCursorValue(name: string | RegExp): string {
  return screen.getByRole('adjustable', { name }).props['aria-valuetext'].replace(/\s/g, ' ');
}
