import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, RefreshControl } from 'react-native';

import { App } from '@/App';
import { TAB_ROLE } from '@/navigation/TabBar';
import { createAppStore } from '@/store/createAppStore';

import { createTestEnvironment, type EnvironmentOptions } from './testEnvironment';
import type { FakeServices } from '../fakes/fakeServices';

/** Long enough for a failed request's one retry. */
export const RETRY_WAIT_MS = 5000;

/** Runs the app's timers and promises for `durationMs` of fake time. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the app on a new store, as a cold start does. */
export async function launchApp(services: FakeServices) {
  const store = createAppStore(services);
  render(<App store={store} services={services} />);
  await advanceTime();
  await advanceTime();
  return store;
}

export async function renderApp(options?: EnvironmentOptions) {
  const services = await createTestEnvironment(options);
  return { services, store: await launchApp(services) };
}

export function killApp() {
  screen.unmount();
  jest.clearAllTimers();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function openTab(name: string) {
  return pressControl(name, TAB_ROLE);
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Pulls the screen that is on top. */
export async function pullToRefresh() {
  act(() => void screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());
  await advanceTime();
}

export async function setAppStatus(status: AppStateStatus) {
  const listener = jest
    .mocked(AppState.addEventListener)
    .mock.calls.findLast(([type]) => type === 'change')![1];
  act(() => listener(status));
  await advanceTime();
}

/** The rating card on Now. Its label starts "Right now: Ideal." and continues with the sentence. */
export function getRatingCard() {
  return screen.getByRole('button', { name: /^(Right now|Stale · .*): / });
}

/** A card's or control's spoken label, with plain spaces. */
export function getLabel(element: ReturnType<typeof getRatingCard>): string {
  return (element.props['aria-label'] ?? element.props.accessibilityLabel).replace(/\s/g, ' ');
}

/** The labels of the 12-hour strip, such as "10 AM: Ideal, wind 5 mph, gusts 8 mph". */
export function listStripLabels() {
  return screen
    .getAllByRole('button', { name: /^(Now|\d+\s[AP]M): (Ideal|Caution|Avoid|No forecast)/ })
    .map(getLabel);
}
