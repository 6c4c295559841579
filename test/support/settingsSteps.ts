import { screen } from '@testing-library/react-native';

import { getLabel, getRatingCard, openTab, pressControl } from './renderApp';

export async function openLimits() {
  await openTab('Settings');
  await pressControl(/^Your limits/);
}

export function openLaunches() {
  return pressControl(/Change launch$/);
}

/** From the Water cell on Now. */
export function openLaunchEditor() {
  return pressControl(/^Water temperature: /);
}

export function getLaunchCard(launchName: string) {
  return screen.getByRole('button', { name: new RegExp(`^${launchName}: `) });
}

export function getLaunchLabel(launchName: string) {
  return getLabel(getLaunchCard(launchName));
}

export function getRatingLabel() {
  return getLabel(getRatingCard());
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}
