import { screen } from '@testing-library/react-native';

import { buildAlertFeature } from '@test/fakes/nws/alertBodies';
import { isOnBay } from '@test/fakes/scenarios/scenario';
import {
  advanceTime,
  getLabel,
  getRatingCard,
  pressControl,
  pullToRefresh,
  renderApp,
  RETRY_WAIT_MS,
} from '@test/support/renderApp';
import { buildSmallCraftAdvisory, buildTornadoWarning } from '@test/support/sampleAlerts';
import { TEST_NOW } from '@test/support/testEnvironment';

const NO_ALERTS_TEXT = 'No active alerts for this area';

async function openWithAlerts(...landAlerts: unknown[]) {
  const app = await renderApp({ configure: ({ nws }) => (nws.landAlerts = landAlerts) });
  await pressControl(/^1 (Extreme|Severe|Minor)/);
  return app;
}

async function openWithNoAlerts() {
  const app = await renderApp();
  await pressControl(NO_ALERTS_TEXT);
  return app;
}

async function renderFailedCheck() {
  const app = await renderApp({ scenario: 'alerts-failed' });
  await advanceTime(RETRY_WAIT_MS);
  return app;
}

// Alerts are built before the app renders, relative to the clock.
beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

describe('an alert', () => {
  it('shows its times, effect, headline and area', async () => {
    await openWithAlerts(buildTornadoWarning());

    expect(getLabel(screen.getByRole('button', { name: /^Tornado Warning\./ }))).toBe(
      'Tornado Warning. Fri 9 AM – 3 PM. Rates Avoid. Tornado Warning issued by NWS Baltimore MD/Washington DC',
    );
    expect(screen.getByText('Anne Arundel')).toBeOnTheScreen();
  });

  it('says when it has no effect on ratings', async () => {
    await openWithAlerts(buildAlertFeature({ event: 'Red Flag Warning', severity: 'Severe' }));

    expect(screen.getByText('No effect on ratings')).toBeOnTheScreen();
  });

  it('expands to its description and instruction', async () => {
    await openWithAlerts(
      buildTornadoWarning({
        properties: { description: '* HAZARD...Flying debris.', instruction: 'Take cover.' },
      }),
    );
    expect(screen.queryByText('Take cover.')).not.toBeOnTheScreen();

    await pressControl(/^Tornado Warning\./);

    for (const text of ['Hazard', 'Flying debris.', 'What to do', 'Take cover.'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("is named in Now's sentence", async () => {
    await renderApp({ configure: ({ nws }) => (nws.landAlerts = [buildTornadoWarning()]) });

    expect(getLabel(getRatingCard())).toMatch(/^Right now: Avoid\. .*Tornado Warning/);
  });

  it('is named in Hour Detail', async () => {
    await renderApp({ configure: ({ nws }) => (nws.landAlerts = [buildTornadoWarning()]) });

    await pressControl(/^10\sAM: /);

    expect(screen.getByLabelText(/^Avoid\. Tornado Warning/)).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('says that there are no alerts after a successful check', async () => {
    await openWithNoAlerts();

    expect(screen.getByText(NO_ALERTS_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/Checked 9:41\sAM/)).toBeOnTheScreen();
  });

  it('says that it is checking while a request runs', async () => {
    const { services } = await openWithNoAlerts();
    services.nws.failWith('timeout', ['landAlerts']);

    await pullToRefresh();

    expect(screen.getByRole('progressbar', { name: 'Checking alerts' })).toBeOnTheScreen();
    expect(screen.queryByText(NO_ALERTS_TEXT)).not.toBeOnTheScreen();
  });

  it('shows a failed request on Now, with the last successful time', async () => {
    await renderFailedCheck();

    expect(
      screen.getByRole('button', { name: /^Couldn't check alerts\. Last checked 8:41\sAM/ }),
    ).toBeOnTheScreen();
  });

  it('never shows the empty state on Now after a failed request', async () => {
    await renderFailedCheck();

    expect(screen.queryByText(NO_ALERTS_TEXT)).not.toBeOnTheScreen();
  });

  it('shows the last successful time after a failed request', async () => {
    await renderFailedCheck();

    await pressControl(/^Couldn't check alerts/);

    expect(screen.getByText(/^Last checked 8:41\sAM/)).toBeOnTheScreen();
  });

  it('never shows the empty state after a failed request', async () => {
    await renderFailedCheck();

    await pressControl(/^Couldn't check alerts/);

    expect(screen.queryByText(NO_ALERTS_TEXT)).not.toBeOnTheScreen();
  });

  it('recovers with Try again', async () => {
    const { services } = await renderFailedCheck();
    await pressControl(/^Couldn't check alerts/);
    services.nws.clearFailures();

    await pressControl('Try again');

    expect(screen.getByText(NO_ALERTS_TEXT)).toBeOnTheScreen();
  });

  it('says that alerts are unavailable outside the US', async () => {
    const { services } = await openWithNoAlerts();
    services.nws.isCovered = () => false;

    await pullToRefresh();

    expect(screen.getByText('Alerts unavailable outside the US')).toBeOnTheScreen();
    expect(screen.queryByText(NO_ALERTS_TEXT)).not.toBeOnTheScreen();
  });

  it('lists the readable alerts, and says that the list may be incomplete', async () => {
    await openWithAlerts({}, buildTornadoWarning());

    expect(screen.getByText('Tornado Warning')).toBeOnTheScreen();
    expect(screen.getByText('Alert list may be incomplete')).toBeOnTheScreen();
  });

  it('never shows the empty state when the only message is unreadable', async () => {
    await renderApp({ configure: ({ nws }) => (nws.landAlerts = [{}]) });

    await pressControl(/^Alert list may be incomplete/);

    expect(screen.queryByText(NO_ALERTS_TEXT)).not.toBeOnTheScreen();
  });
});

describe('water type', () => {
  it('changes in one tap where a marine alert is shown', async () => {
    await renderApp({
      configure({ nws }) {
        nws.isMarine = isOnBay;
        nws.marineAlerts = [buildSmallCraftAdvisory()];
      },
    });
    await pressControl(/^1 Minor/);
    expect(screen.getByText('Rates Avoid')).toBeOnTheScreen();

    await pressControl(/Sheltered/, 'radio');

    expect(screen.getByText('Rates Caution')).toBeOnTheScreen();
  });

  it('is not asked about with land alerts alone', async () => {
    await openWithAlerts(buildTornadoWarning());

    expect(screen.queryByLabelText('Water type')).not.toBeOnTheScreen();
  });
});
