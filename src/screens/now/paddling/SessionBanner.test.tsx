import { act, screen } from '@testing-library/react-native';

import { Screen } from '@/components/Screen';
import { MINUTE_MS } from '@/domain/time';
import { PLACES } from '@test/fakes/FakeZipResolver';
import { seedSession } from '@test/fakes/scenarios/alertScenarios';
import {
  advanceTime,
  getRatingCard,
  pressControl,
  renderApp,
  RETRY_WAIT_MS,
  setAppStatus,
} from '@test/support/renderApp';

it('shows the time left, the last check and the reminder to keep the app open', async () => {
  await renderApp({ seed: seedSession });

  await advanceTime(11 * MINUTE_MS);

  expect(screen.getByText('2 h 49 min left')).toBeOnTheScreen();
  expect(screen.getByText(/^Last check 9:51\sAM\. Keep Skeg open/)).toBeOnTheScreen();
});

it('says so when no check has succeeded', async () => {
  const { services } = await renderApp();
  services.nws.failWith('dropped');
  await pressControl('Start paddling');

  await pressControl('Start');
  await advanceTime(RETRY_WAIT_MS);

  expect(screen.getByText(/^No check yet/)).toBeOnTheScreen();
});

it('adds an hour with Extend', async () => {
  await renderApp({ seed: seedSession });

  await pressControl('Extend 1 h');

  expect(screen.getByText('4 h 00 min left')).toBeOnTheScreen();
});

it('offers Start paddling again after Stop', async () => {
  await renderApp({ seed: seedSession });

  await pressControl('Stop');

  expect(screen.queryByText('Paddling mode on')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start paddling' })).toBeOnTheScreen();
});

it('names the watched launch while another is on screen', async () => {
  const { store } = await renderApp({ seed: seedSession });

  await act(() => store.actions.addLaunch(PLACES.seattle));

  expect(screen.getByText('Paddling mode on at Annapolis, MD')).toBeOnTheScreen();
});

it('says that notifications are denied, and opens the system settings', async () => {
  const { services } = await renderApp({ scenario: 'notifications-denied' });

  await pressControl(/^No notifications will be sent/);

  expect(services.device.openedSettings).toBe('app');
});

it.each([
  [true, 0],
  [false, 1],
])(
  'after isPermitted becomes %s in system settings, shows %i denied notices',
  async (isPermitted, expectedCount) => {
    const { services } = await renderApp({
      seed: seedSession,
      configure: ({ notifications }) => (notifications.isPermitted = !isPermitted),
    });
    await setAppStatus('background');
    services.notifications.isPermitted = isPermitted;

    await setAppStatus('active');

    expect(screen.queryAllByText('No notifications will be sent')).toHaveLength(expectedCount);
  },
);

it('counts down without re-rendering the rest of Now', async () => {
  await renderApp({ seed: seedSession });
  // An element gets a new props object whenever the component that creates it renders.
  const listProps = () =>
    [
      screen.UNSAFE_getByType(Screen),
      getRatingCard(),
      screen.getByLabelText(/^Wind of /),
      screen.getByRole('button', { name: /^10\sAM: / }),
      screen.getByRole('button', { name: 'Stop' }),
      screen.getByText(/ left$/),
    ].map((element) => element.props);
  const previousProps = listProps();

  await advanceTime(MINUTE_MS);

  const hasRendered = listProps().map((props, index) => props !== previousProps[index]);
  expect(hasRendered).toEqual([false, false, false, false, false, true]);
  expect(screen.getByText('2 h 59 min left')).toBeOnTheScreen();
});
