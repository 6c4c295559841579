import { screen } from '@testing-library/react-native';

import { getLabel, getRatingCard, pressControl, renderApp } from '../support/renderApp';

it('acceptance check 3: wind of 12 mph reads Caution and marks the wind factor', async () => {
  await renderApp({
    configure: ({ nws }) => (nws.getWeather = () => ({ windMph: 12, gustMph: 10, stormPct: 5, tempF: 70 })),
  });

  expect(getLabel(getRatingCard())).toMatch(/^Right now: Caution\. Wind 12 mph is over your 10 mph limit\./);
  expect(screen.getByLabelText('Wind of 12 mph from the SW: Caution')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gusts of 10 mph: Ideal')).toBeOnTheScreen();
});

it('acceptance check 6: 96 °F at 65 % humidity is a heat index of 121 °F and Avoid', async () => {
  await renderApp({ scenario: 'heat' });

  await pressControl(/^10\sAM: /);

  expect(screen.getByLabelText(/^Heat index 121°F: Avoid/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Avoid\. Heat index\. 96°/)).toBeOnTheScreen();
});
