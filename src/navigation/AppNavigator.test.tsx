import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TICK_INTERVAL_MS } from '@/store/actions/lifecycleActions';
import type { FakeServices } from '@test/fakes/fakeServices';
import { PLACES } from '@test/fakes/FakeZipResolver';
import { seedSession } from '@test/fakes/scenarios/alertScenarios';
import { AVOID_WIND, setClock, setWeather } from '@test/support/paddling';
import {
  advanceTime,
  killApp,
  launchApp,
  pressControl,
  pullToRefresh,
  renderApp,
} from '@test/support/renderApp';
import { buildTornadoWarning } from '@test/support/sampleAlerts';

const HOUR_DETAIL_TITLE = /^10\sAM, Friday/;

async function tapLastNotification({ notifications }: FakeServices) {
  await act(async () => notifications.tapNotification(notifications.listDelivered().at(-1)!.target));
  await advanceTime();
}

async function renderWithWorsening() {
  const app = await renderApp({ seed: seedSession });
  setWeather(app.services, { 10: AVOID_WIND });
  await pullToRefresh();
  return app;
}

describe('a tap on a notification', () => {
  it('opens Hour Detail for a worsening', async () => {
    const { services } = await renderWithWorsening();

    await tapLastNotification(services);

    expect(screen.getByRole('heading', { name: HOUR_DETAIL_TITLE })).toBeOnTheScreen();
  });

  it('opens Alerts for an alert', async () => {
    const { services } = await renderApp({
      seed: seedSession,
      afterSeed: ({ nws }) => (nws.landAlerts = [buildTornadoWarning()]),
    });

    await tapLastNotification(services);

    expect(screen.getByText('Extreme · 1')).toBeOnTheScreen();
  });

  it('returns to Now for a notice', async () => {
    const { services } = await renderApp({ seed: seedSession });
    await pressControl(/^10\sAM: /);
    setClock('12:15');

    await tapLastNotification(services);

    expect(screen.getByRole('button', { name: 'Extend 1 h' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  });

  it('opens its screen on a cold start', async () => {
    const { services } = await renderWithWorsening();
    killApp();

    await tapLastNotification(services);
    await launchApp(services);

    expect(screen.getByRole('heading', { name: HOUR_DETAIL_TITLE })).toBeOnTheScreen();
  });

  it('selects the launch that it is about', async () => {
    const { services, store } = await renderWithWorsening();
    await act(() => store.actions.addLaunch(PLACES.seattle));

    await tapLastNotification(services);

    expect(screen.getByText('Annapolis, MD · EDT')).toBeOnTheScreen();
  });
});

describe('the warning bar', () => {
  const WARNING_LABEL = /^Avoid from 10\sAM\. Wind of 18\smph\. Head for shore\.$/;

  it('stays on screen across navigation', async () => {
    await renderWithWorsening();

    await pressControl('No active alerts for this area');

    expect(screen.getByRole('button', { name: WARNING_LABEL })).toBeOnTheScreen();
  });

  it('is announced to a screen reader', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await renderWithWorsening();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(WARNING_LABEL),
    );
  });

  it('opens the screen that it is about, and closes', async () => {
    await renderWithWorsening();

    await pressControl(WARNING_LABEL);

    expect(screen.getByRole('heading', { name: HOUR_DETAIL_TITLE })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: WARNING_LABEL })).not.toBeOnTheScreen();
  });

  it('keeps a weather warning when the notice beside it is dismissed', async () => {
    await renderWithWorsening();
    setClock('12:11');
    await advanceTime(TICK_INTERVAL_MS);

    await pressControl('Dismiss 30 min left');

    expect(screen.queryByRole('button', { name: /^30 min left/ })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: WARNING_LABEL })).toBeOnTheScreen();
  });
});
