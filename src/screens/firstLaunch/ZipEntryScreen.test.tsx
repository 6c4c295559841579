import { screen } from '@testing-library/react-native';

import { advanceTime, killApp, launchApp, pressControl, renderApp, typeText } from '@test/support/renderApp';

async function acceptDisclaimer(scenario) {
  const app = await renderApp({ scenario });
  await pressControl('Continue');
  return app;
}

it('offers ZIP entry only after the GPS timeout', async () => {
  await acceptDisclaimer('gps-timeout');
  expect(screen.queryByLabelText('ZIP code')).toBeNull();

  await advanceTime(10_000);

  expect(screen.getByLabelText('ZIP code')).toBeOnTheScreen();
});

it('says that an unknown ZIP was not found, and keeps the text', async () => {
  await acceptDisclaimer('location-denied');

  await typeText('ZIP code', '00000');

  expect(screen.getByText('ZIP not found')).toBeOnTheScreen();
  expect(screen.getByLabelText('ZIP code')).toHaveDisplayValue('00000');
});

it('shows no error while a ZIP is half typed', async () => {
  await acceptDisclaimer('location-denied');

  await typeText('ZIP code', '214');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('names the place of a pasted ZIP+4', async () => {
  await acceptDisclaimer('location-denied');

  await typeText('ZIP code', ' 21401-1234 ');

  expect(screen.getByText('Annapolis, MD')).toBeOnTheScreen();
});

it('asks for a ZIP far outside the US', async () => {
  await acceptDisclaimer('outside-us');

  expect(screen.getByText(/^Alerts unavailable outside the US.*Enter a US ZIP code/)).toBeOnTheScreen();
});

it('uses the position once location is allowed in system settings', async () => {
  const { services } = await acceptDisclaimer('location-denied');
  services.location.isPermitted = true;

  await pressControl('Use my location');

  expect(screen.getByText(/^21401 · Last updated/)).toBeOnTheScreen();
});

it('does not show the disclaimer a second time', async () => {
  const { services } = await acceptDisclaimer('location-denied');
  killApp();

  await launchApp(services);

  expect(screen.getByText('Where do you paddle?')).toBeOnTheScreen();
});
