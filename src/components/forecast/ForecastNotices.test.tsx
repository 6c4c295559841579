import { screen } from '@testing-library/react-native';

import { isOnBay, seedLaunch } from '@test/fakes/scenarios/scenario';
import {
  advanceTime,
  getLabel,
  getRatingCard,
  openTab,
  pressControl,
  renderApp,
  RETRY_WAIT_MS,
} from '@test/support/renderApp';

function renderSlowLoad(slowEndpoint) {
  return renderApp({
    configure: ({ nws }) => (nws.isMarine = isOnBay),
    async seed(store) {
      await seedLaunch(store);
      store.setState({ caches: {} });
    },
    afterSeed: ({ nws }) => nws.failWith('timeout', [slowEndpoint]),
  });
}

// The water is rough for as long as it is forecast, and the land is calm.
function renderShortMarineGrid(hourCount) {
  return renderApp({
    configure({ nws }) {
      nws.isMarine = isOnBay;
      nws.getWeather = ({ isMarine, hourOffset }) => {
        if (!isMarine) return {};
        return hourOffset < hourCount ? { windMph: 22 } : null;
      };
    },
  });
}

it('says on the rating card that the water is still loading', async () => {
  await renderSlowLoad('marineGrid');

  expect(getLabel(getRatingCard())).toMatch(/Checking the water$/);
});

it('says on Outlook that alerts are still loading', async () => {
  await renderSlowLoad('landAlerts');

  await openTab('Outlook');

  expect(screen.getByLabelText('Checking alerts. Ratings may get worse.')).toBeOnTheScreen();
});

it('says on Outlook that the phone has moved', async () => {
  await renderApp({ scenario: 'moved' });
  await advanceTime(RETRY_WAIT_MS);

  await openTab('Outlook');

  expect(screen.getByText("You've moved")).toBeOnTheScreen();
});

describe('a marine grid that ends early', () => {
  it('is noted on Now when it ends within 12 hours', async () => {
    await renderShortMarineGrid(6);

    expect(screen.getByText('The water was not checked')).toBeOnTheScreen();
  });

  it('is noted on a later day', async () => {
    await renderShortMarineGrid(48);
    await openTab('Outlook');

    await pressControl(/^Monday.*24 hours with no water forecast/);

    expect(screen.getByText('The water was not checked')).toBeOnTheScreen();
  });

  it('gives no best window from the land alone', async () => {
    await renderShortMarineGrid(48);

    await openTab('Outlook');

    expect(screen.getByText('Every daylight hour is rated Avoid or is missing data.')).toBeOnTheScreen();
  });
});
