import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';

import { buildAlertFeature } from '../fakes/nws/alertBodies';
import {
  advanceTime,
  killApp,
  launchApp,
  pressControl,
  renderApp,
  RETRY_WAIT_MS,
} from '../support/renderApp';
import { skipTime } from '../support/testEnvironment';

function listGroupsAndEvents() {
  return screen
    .getAllByText(/^((Severe|Minor) · \d|\w+ \w+ (Watch|Advisory))$/)
    .map((element) => element.props.children);
}

it('acceptance check 7: one Severe and two Minor alerts are grouped, and still listed after reopening offline', async () => {
  const expected = [
    'Severe · 1',
    'Severe Thunderstorm Watch',
    'Minor · 2',
    'Coastal Flood Advisory',
    'Lake Wind Advisory',
  ];
  const { services } = await renderApp({
    configure({ nws }) {
      nws.landAlerts = [
        buildAlertFeature({ event: 'Coastal Flood Advisory', severity: 'Minor' }),
        buildAlertFeature({ event: 'Severe Thunderstorm Watch', severity: 'Severe' }),
        buildAlertFeature({ event: 'Lake Wind Advisory', severity: 'Minor' }),
      ];
    },
  });
  await pressControl(/^1 Severe, 2 Minor/);
  expect(listGroupsAndEvents()).toEqual(expected);

  killApp();
  skipTime(HOUR_MS);
  services.nws.failWith('dropped');
  await launchApp(services);
  await advanceTime(RETRY_WAIT_MS);
  await pressControl(/^1 Severe, 2 Minor/);

  expect(listGroupsAndEvents()).toEqual(expected);
  expect(screen.getByText("Couldn't check alerts")).toBeOnTheScreen();
});
