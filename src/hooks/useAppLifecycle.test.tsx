import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/time';
import { seedSession } from '@test/fakes/scenarios/alertScenarios';
import { parseClockTime, setClock } from '@test/support/paddling';
import { advanceTime, pressControl, renderApp, setAppStatus } from '@test/support/renderApp';

async function renderDuringSession() {
  const app = await renderApp({ seed: seedSession });
  app.services.nws.requests.length = 0;
  return app;
}

describe('the foreground timer', () => {
  it('stops in the background', async () => {
    const { services } = await renderDuringSession();

    await setAppStatus('background');
    await advanceTime(15 * MINUTE_MS);

    expect(services.nws.requests).toEqual([]);
  });

  it('checks at once on return to the foreground', async () => {
    const { store } = await renderDuringSession();
    await setAppStatus('background');
    setClock('09:42');

    await setAppStatus('active');

    expect(store.getState().session?.lastCheckAt).toBe(parseClockTime('09:42'));
  });

  it('does not treat a system dialog as leaving the foreground', async () => {
    const { services } = await renderDuringSession();

    await setAppStatus('inactive');
    await setAppStatus('active');

    expect(services.nws.requests).toEqual([]);
  });

  it('does not start when iOS mounts the app for a background task', async () => {
    const { currentState } = AppState;
    AppState.currentState = 'background';

    const { store } = await renderDuringSession();
    AppState.currentState = currentState;

    expect(store.getState().isForeground).toBe(false);
  });
});

describe('keeping the screen awake', () => {
  it('lasts from Start to Stop', async () => {
    const { services } = await renderApp();
    await pressControl('Start paddling');
    expect(services.device.isKeptAwake).toBe(false);

    await pressControl('Start');
    expect(services.device.isKeptAwake).toBe(true);

    await pressControl('Stop');
    expect(services.device.isKeptAwake).toBe(false);
  });

  it('can be turned off in the sheet', async () => {
    const { services } = await renderApp();
    await pressControl('Start paddling');

    await pressControl('Keep the screen on', 'switch');
    await pressControl('Start');

    expect(services.device.isKeptAwake).toBe(false);
  });
});
