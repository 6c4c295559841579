import { screen } from '@testing-library/react-native';

import { PLACES } from '@test/fakes/FakeZipResolver';
import { advanceTime, pressControl, renderApp, RETRY_WAIT_MS, typeText } from '@test/support/renderApp';
import { getButton, getLaunchCard, openLaunches } from '@test/support/settingsSteps';
import { type EnvironmentOptions, getActiveLocation } from '@test/support/testEnvironment';

const NAME_FIELD = 'Name (optional)';
// Over 100 miles from every ZIP of the fake table.
const REMOTE_COORDINATES = '44.5, -110.4';

async function renderForm(options?: EnvironmentOptions) {
  const app = await renderApp(options);
  await advanceTime(1000);
  await openLaunches();
  await pressControl('Add a launch');
  return app;
}

async function submitZip(zip: string) {
  await typeText('ZIP code', zip);
  await pressControl('Save launch');
}

async function submitCoordinates(text: string) {
  await pressControl('Coordinates', 'radio');
  await typeText('Latitude, longitude', text);
  await pressControl('Save launch');
  await advanceTime(RETRY_WAIT_MS);
}

describe('by ZIP', () => {
  it('adds the launch under its place name, selected', async () => {
    await renderForm();

    await submitZip('20711');

    expect(getLaunchCard('Lothian, MD')).toBeSelected();
  });

  it('says when the ZIP is unknown, without waiting for a submit', async () => {
    await renderForm();

    await typeText('ZIP code', '00000');

    expect(screen.getByText('ZIP not found')).toBeOnTheScreen();
  });

  it('refuses a launch that is already saved', async () => {
    await renderForm();

    await submitZip('21401');

    expect(screen.getByText(/^You already saved this launch/)).toBeOnTheScreen();
  });

  it('adds a second launch in one ZIP under another name', async () => {
    await renderForm();

    await typeText(NAME_FIELD, ' Spa  Creek ');
    await submitZip('21401');

    expect(getLaunchCard('Spa Creek')).toBeSelected();
    expect(getLaunchCard('Annapolis, MD')).not.toBeSelected();
  });
});

describe('by position', () => {
  it('saves the rounded fix as a launch that stays put', async () => {
    const { store } = await renderForm({ configure: ({ location }) => (location.position = PLACES.lothian) });

    await pressControl('My position', 'radio');
    await pressControl('Save launch');

    expect(getActiveLocation(store)).toMatchObject({
      name: 'Lothian, MD',
      lat: 38.803,
      lon: -76.663,
      source: 'manual',
    });
  });

  it('cannot save while permission is denied', async () => {
    await renderForm({ scenario: 'location-off' });

    await pressControl('My position', 'radio');

    expect(screen.getByText('Location is off for Skeg.')).toBeOnTheScreen();
    expect(getButton('Save launch')).toBeDisabled();
  });

  it('finds the position on Try again once permission is given', async () => {
    const { services } = await renderForm({ scenario: 'location-off' });
    await pressControl('My position', 'radio');
    services.location.isPermitted = true;

    await pressControl('Try again');

    expect(screen.getByText('38.99° N, 76.55° W Near Annapolis, MD')).toBeOnTheScreen();
  });
});

describe('by coordinates', () => {
  it('saves the pasted point with the nearest ZIP and its time zone', async () => {
    const { store } = await renderForm();

    await submitCoordinates('47°39′00″N 122°18′00″W');

    expect(getActiveLocation(store)).toMatchObject({
      lat: 47.65,
      lon: -122.3,
      zip: '98101',
      timeZone: 'America/Los_Angeles',
    });
  });

  it('shows the reason for a refusal until the text changes', async () => {
    await renderForm();

    await submitCoordinates('38.978, 76.492');
    expect(screen.getByText(/^The longitude needs a minus sign/)).toBeOnTheScreen();

    await typeText('Latitude, longitude', '38.978, -76.492');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('refuses a point near the border that NWS does not cover', async () => {
    await renderForm({ configure: ({ nws }) => (nws.isCovered = ({ lat }) => lat < 49) });

    await submitCoordinates('49.17, -123.14');

    expect(screen.getByText(/^The weather service has no forecast for this spot/)).toBeOnTheScreen();
  });

  it.each(['dropped', 'timeout'] as const)(
    'saves the point when the coverage request ends in "%s"',
    async (failure) => {
      await renderForm({ afterSeed: ({ nws }) => nws.failWith(failure) });

      await submitCoordinates('38.8, -76.7');

      expect(getLaunchCard('Lothian, MD')).toBeSelected();
    },
  );

  it('asks NWS to name a point that is far from any ZIP', async () => {
    const { store } = await renderForm();

    await submitCoordinates(REMOTE_COORDINATES);

    expect(getActiveLocation(store)).toMatchObject({ lat: 44.5, zip: null });
  });

  it('asks for a connection for a point that is far from any ZIP', async () => {
    await renderForm({ scenario: 'offline' });

    await submitCoordinates(REMOTE_COORDINATES);

    expect(screen.getByText(/needs a connection to find its time zone/)).toBeOnTheScreen();
  });
});

it('keeps the text of one method while another is tried', async () => {
  await renderForm();
  await typeText('ZIP code', '207');

  await pressControl('Coordinates', 'radio');
  await pressControl('ZIP', 'radio');

  expect(screen.getByLabelText('ZIP code')).toHaveDisplayValue('207');
});

it('adds nothing when it is discarded while NWS is being asked', async () => {
  const { store } = await renderForm({ afterSeed: ({ nws }) => nws.failWith('timeout') });
  await submitZip('20711');

  await pressControl('Back');
  await pressControl('Discard');
  await advanceTime(RETRY_WAIT_MS);

  expect(store.getState().locations.saved).toHaveLength(1);
});
