import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getLabel,
  getRatingCard,
  listStripLabels,
  pressControl,
  renderApp,
  RETRY_WAIT_MS,
  typeText,
} from '../support/renderApp';

async function openZipEntry() {
  const app = await renderApp({ scenario: 'location-denied' });
  await pressControl('Continue');
  return app;
}

async function submitZip(text: string) {
  await typeText('ZIP code', text);
  await pressControl('See the forecast');
}

it('acceptance check 1: a fresh install with location allowed shows a ZIP, a rating and 12 hours', async () => {
  await renderApp({ scenario: 'first-launch' });
  expect(screen.getByText('A planning aid only')).toBeOnTheScreen();

  await pressControl('Continue');

  expect(screen.getByText('21401 · Last updated 9:41 AM')).toBeOnTheScreen();
  expect(getLabel(getRatingCard())).toMatch(/^Right now: Ideal/);
  expect(listStripLabels()).toHaveLength(12);
});

it('acceptance check 2: with location denied, a 5-digit ZIP loads its forecast', async () => {
  await openZipEntry();

  await submitZip('98101');

  expect(screen.getByText('Seattle, WA')).toBeOnTheScreen();
  expect(listStripLabels()).toHaveLength(12);
});

it('acceptance check 2: "12ab" is rejected', async () => {
  const { services } = await openZipEntry();

  await submitZip('12ab');

  expect(screen.getByText('A ZIP code is digits only, like 21401.')).toBeOnTheScreen();
  expect(services.nws.requests).toEqual([]);
});

it('acceptance check 8: hour labels follow a ZIP that is 3 hours behind the device', async () => {
  await openZipEntry();
  expect(new Date().getHours()).toBe(9);

  await submitZip('98101');

  expect(
    listStripLabels()
      .slice(0, 3)
      .map((label) => label.split(':')[0]),
  ).toEqual(['Now', '7 AM', '8 AM']);
});

it('acceptance check 12: offline with no cache asks to connect', async () => {
  const { services } = await openZipEntry();
  services.nws.failWith('dropped');

  await submitZip('21401');
  await advanceTime(RETRY_WAIT_MS);

  expect(screen.getByText('Connect to load forecast')).toBeOnTheScreen();
});
