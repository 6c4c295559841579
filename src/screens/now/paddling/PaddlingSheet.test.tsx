import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { HOUR_MS } from '@/domain/time';
import { PLACES } from '@test/fakes/FakeZipResolver';
import { seedLaunch } from '@test/fakes/scenarios/scenario';
import { AVOID_WIND, CAUTION_WIND, parseClockTime, setWeather } from '@test/support/paddling';
import { advanceTime, getLabel, pressControl, pullToRefresh, renderApp } from '@test/support/renderApp';
import { buildTornadoWarning, buildWindAdvisory } from '@test/support/sampleAlerts';
import { getActiveLocation, skipTime } from '@test/support/testEnvironment';

const SHEET_TEXT = 'Time on the water';
const SESSION_TEXT = 'Paddling mode on';

async function openSheet(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl('Start paddling');
  return app;
}

function openSheetWithAvoidAtNoon() {
  return openSheet({ configure: (services) => setWeather(services, { 12: AVOID_WIND }) });
}

async function pressRepeatedly(name: string, pressCount: number) {
  for (let index = 0; index < pressCount; index++) await pressControl(name);
}

// The sheet's mock has no portal, which makes the dialog a sibling of a modal view, and so hidden to queries.
async function pressInDialog(name: string) {
  fireEvent.press(screen.getByLabelText(name, { includeHiddenElements: true }));
  await advanceTime();
}

describe('options', () => {
  it('names the location, and defaults to 3 hours with every switch on', async () => {
    await openSheet();

    expect(screen.getByText(/^Skeg checks Annapolis, MD/)).toBeOnTheScreen();
    expect(screen.getByLabelText('3 hours')).toBeOnTheScreen();
    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(3);
  });

  it.each([
    ['Decrease', 2, '1 hour'],
    ['Increase', 5, '8 hours'],
  ])('disables %s after %i presses, at %s', async (verb, pressCount, expectedLabel) => {
    await openSheet();

    await pressRepeatedly(`${verb} time on the water`, pressCount);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: `${verb} time on the water` })).toBeDisabled();
  });

  it('runs past sunset once auto-off is switched off', async () => {
    await openSheet({ now: parseClockTime('19:00') });
    expect(screen.getByText('Ends at sunset')).toBeOnTheScreen();

    await pressControl(/^Switch off at sunset/, 'switch');
    await pressControl('Start');

    expect(screen.getByText(/^Ends 10:00\sPM, after sunset/)).toBeOnTheScreen();
  });

  it('warns after sunset, and disables auto-off', async () => {
    await openSheet({ now: parseClockTime('21:00') });

    expect(screen.getByText('Sunset has already passed')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^Switch off at sunset/ })).toBeDisabled();
  });

  it('says in polar day that there is no sunset, not that it has passed', async () => {
    await openSheet({
      now: '2027-06-21T23:30:00-08:00',
      seed: (store) => seedLaunch(store, PLACES.utqiagvik),
    });

    expect(screen.getByText('No sunset this week')).toBeOnTheScreen();
    expect(screen.queryByText('Sunset has already passed')).not.toBeOnTheScreen();
  });
});

describe('forecast', () => {
  it('shows the worst rating within the chosen time', async () => {
    await openSheetWithAvoidAtNoon();
    expect(screen.getByLabelText(/^Avoid from 12\sPM\. Wind/)).toBeOnTheScreen();

    await pressControl('Decrease time on the water');

    expect(screen.getByText('Ideal the whole time')).toBeOnTheScreen();
  });

  it('lists every active alert', async () => {
    await openSheet({
      configure: ({ nws }) => (nws.landAlerts = [buildTornadoWarning(), buildWindAdvisory()]),
    });

    expect(getLabel(screen.getByLabelText(/^2 active alerts/))).toBe(
      '2 active alerts. Tornado Warning until 3 PM. Wind Advisory until 3 PM',
    );
  });

  it('says that alerts are unavailable outside the US', async () => {
    const { services } = await renderApp();
    services.nws.isCovered = () => false;
    await pullToRefresh();

    await pressControl('Start paddling');

    // Once on Now, and once in the sheet above it.
    expect(screen.getAllByText('Alerts unavailable outside the US')).toHaveLength(2);
  });
});

describe('Start', () => {
  it('takes one tap into Caution, and closes the sheet', async () => {
    await openSheet({ configure: (services) => setWeather(services, { 10: CAUTION_WIND }) });

    await pressControl('Start');

    expect(screen.getByText(SESSION_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(SHEET_TEXT)).not.toBeOnTheScreen();
  });

  it('takes a second confirmation into Avoid', async () => {
    const { store } = await openSheetWithAvoidAtNoon();

    await pressControl('Start');
    expect(store.getState().session).toBeNull();

    await pressInDialog('Start anyway');
    expect(screen.getByText(SESSION_TEXT)).toBeOnTheScreen();
  });

  it('returns to the sheet when the confirmation is declined', async () => {
    const { store } = await openSheetWithAvoidAtNoon();
    await pressControl('Start');

    await pressInDialog('Not now');

    expect(store.getState().session).toBeNull();
    expect(screen.getByText(SHEET_TEXT)).toBeOnTheScreen();
  });

  it('takes a second confirmation on stale data', async () => {
    await openSheet({
      afterSeed({ nws }) {
        skipTime(7 * HOUR_MS);
        nws.failWith('dropped');
      },
    });

    await pressControl('Start');

    expect(screen.getByText('Start on old data?', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it("takes Android's back press before the navigator does", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSheet();
    // Android calls the newest listener first, and stops at one that returns true.
    const [, handleBackPress] = addListener.mock.lastCall!;

    act(() => expect(handleBackPress()).toBe(true));

    expect(screen.queryByText(SHEET_TEXT)).not.toBeOnTheScreen();
  });

  it('closes when a notification opens another screen', async () => {
    const { services, store } = await openSheet();

    await act(async () =>
      services.notifications.tapNotification({ screen: 'Alerts', locationId: getActiveLocation(store).id }),
    );

    expect(screen.queryByText(SHEET_TEXT, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});
