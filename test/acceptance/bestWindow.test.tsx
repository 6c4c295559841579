import { screen } from '@testing-library/react-native';

import { getLabel, openTab, renderApp } from '../support/renderApp';

const FRIDAY_EVENING = '2027-05-28T19:30:00-04:00';

it('paddler scenario 1: the 3-hour best window is on a calm Saturday despite its squall at 11 PM', async () => {
  await renderApp({ scenario: 'best-window', now: FRIDAY_EVENING });

  await openTab('Outlook');

  expect(screen.getByRole('button', { name: /^Saturday: Avoid\./ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Sunday: Caution\./ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Trip length: 3 hours' })).toBeOnTheScreen();
  expect(getLabel(screen.getByRole('button', { name: /^Best window/ }))).toBe(
    'Best window: Tomorrow 6 AM – 8 PM. Ideal throughout, gusts to 8 mph',
  );
});
