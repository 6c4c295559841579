import { offsetCoordinates } from '@/domain/geo';
import { PLACES } from '@test/fakes/FakeZipResolver';
import { buildAlertFeature } from '@test/fakes/nws/alertBodies';
import { seedGpsLocation } from '@test/fakes/scenarios/locationScenarios';
import { advanceUntilSettled, createTestStore, getActiveLocation } from '@test/support/testEnvironment';

import { selectAlerts, selectIsOutsideUs } from '../selectors/alerts';

const PARIS = { lat: 48.85, lon: 2.35 };

async function createGpsStore(newPosition) {
  const environment = await createTestStore({ seed: seedGpsLocation });
  environment.services.location.position = newPosition;
  return environment;
}

describe('the first fix', () => {
  it('is rounded to 3 decimals and named after the nearest ZIP', async () => {
    const { services, store } = await createTestStore({ seed: null });
    services.location.position = { lat: 38.978456, lon: -76.492234 };

    await advanceUntilSettled(store.actions.activateCurrentPosition());

    expect(getActiveLocation(store)).toMatchObject({
      lat: 38.978,
      lon: -76.492,
      zip: '21401',
      name: 'Annapolis, MD',
      source: 'gps',
    });
  });

  it('gives up after 10 seconds', async () => {
    const { store } = await createTestStore({ scenario: 'gps-timeout' });
    const startedAt = Date.now();

    const failure = await advanceUntilSettled(store.actions.activateCurrentPosition());

    expect([failure, Date.now() - startedAt]).toEqual(['unavailable', 10_000]);
  });

  it('is saved with no connection', async () => {
    const { services, store } = await createTestStore({ seed: null });
    services.nws.failWith('dropped');

    await advanceUntilSettled(store.actions.activateCurrentPosition());

    expect(getActiveLocation(store).zip).toBe('21401');
  });

  it('takes its name from NWS when no ZIP is within 100 miles', async () => {
    const { services, store } = await createTestStore({ seed: null });
    services.location.position = { lat: 67.9, lon: -152 };

    await advanceUntilSettled(store.actions.activateCurrentPosition());

    expect(getActiveLocation(store)).toMatchObject({ lat: 67.9, zip: null });
  });
});

describe('outside the US', () => {
  it('uses the nearest ZIP within 25 miles', async () => {
    const { store } = await createTestStore({ scenario: 'near-border' });

    await advanceUntilSettled(store.actions.activateCurrentPosition());

    expect(getActiveLocation(store)).toMatchObject({
      zip: '98281',
      lat: PLACES.pointRoberts.lat,
      outsideUsFix: { lat: 49.17, lon: -123.14 },
    });
  });

  it('saves no location when the nearest ZIP is over 25 miles away', async () => {
    const { services, store } = await createTestStore({ scenario: 'near-border' });
    services.location.position = { lat: 49.7, lon: -123.15 };

    const failure = await advanceUntilSettled(store.actions.activateCurrentPosition());

    expect([failure, store.getState().locations.saved]).toEqual(['outsideUs', []]);
  });

  it('keeps the saved location and marks it', async () => {
    const { services, store } = await createGpsStore(PARIS);
    services.nws.isCovered = ({ lon }) => lon < 0;

    await advanceUntilSettled(store.actions.handleForeground());

    expect(getActiveLocation(store).zip).toBe('21401');
    expect(selectIsOutsideUs(store.getState(), getActiveLocation(store))).toBe(true);
  });
});

describe('on return to the foreground', () => {
  it.each([
    [0.8, false],
    [1.2, true],
  ])('after a move of %d km, switching is %s', async (distanceKm, expected) => {
    const { store } = await createGpsStore(offsetCoordinates(PLACES.annapolis, 0, distanceKm));
    const previousId = getActiveLocation(store).id;

    await advanceUntilSettled(store.actions.handleForeground());

    expect(getActiveLocation(store).id !== previousId).toBe(expected);
  });

  it('keeps the old location until the new forecast has loaded', async () => {
    const { services, store } = await createGpsStore(PLACES.lothian);
    services.nws.failWith('dropped');

    await advanceUntilSettled(store.actions.handleForeground());

    expect([getActiveLocation(store).zip, store.getState().position.status]).toEqual(['21401', 'moved']);
  });

  it('keeps the location when permission was withdrawn', async () => {
    const { services, store } = await createGpsStore(PLACES.lothian);
    services.location.isPermitted = false;

    await advanceUntilSettled(store.actions.handleForeground());

    expect([getActiveLocation(store).zip, store.getState().position.status]).toEqual(['21401', 'denied']);
  });

  it('keeps the location during a session', async () => {
    const { store } = await createGpsStore(PLACES.lothian);
    await advanceUntilSettled(store.actions.startSession({ timeoutHours: 3, autoOffSunset: true }));

    await advanceUntilSettled(store.actions.handleForeground());

    expect(getActiveLocation(store).zip).toBe('21401');
  });

  it('keeps a typed ZIP', async () => {
    const { services, store } = await createTestStore();
    services.location.position = PLACES.seattle;

    await advanceUntilSettled(store.actions.handleForeground());

    expect(getActiveLocation(store).zip).toBe('21401');
  });

  it('keeps known alerts after a short move while the new ones fail to load', async () => {
    const { services, store } = await createGpsStore(PLACES.annapolis);
    services.nws.landAlerts = [buildAlertFeature({ event: 'Tornado Warning', severity: 'Extreme' })];
    await advanceUntilSettled(store.actions.refreshActiveLocation());
    services.location.position = offsetCoordinates(PLACES.annapolis, 0, 1.3);
    services.nws.failWith('timeout', ['landAlerts']);

    await advanceUntilSettled(store.actions.handleForeground());

    expect(getActiveLocation(store).lat).toBeGreaterThan(PLACES.annapolis.lat);
    expect(selectAlerts(store.getState(), getActiveLocation(store))).toMatchObject([
      { event: 'Tornado Warning' },
    ]);
  });

  it.each([
    [45, 150, 45],
    [45, 170, undefined],
    [74, 7, 74],
    [74, 9, undefined],
  ])('moves water of %d °F by %d km to %s', async (tempF, distanceKm, expectedF) => {
    const { store } = await createGpsStore(offsetCoordinates(PLACES.annapolis, 315, distanceKm));
    const previousId = getActiveLocation(store).id;
    await store.actions.updateLaunch(previousId, { waterTemperature: { tempF, enteredAt: Date.now() } });

    await advanceUntilSettled(store.actions.handleForeground());

    expect(getActiveLocation(store).id).not.toBe(previousId);
    expect(getActiveLocation(store).waterTemperature?.tempF).toBe(expectedF);
  });

  it('stops saying "outside the US" for a typed ZIP', async () => {
    const { services, store } = await createTestStore({ scenario: 'outside-us', seed: undefined });
    await advanceUntilSettled(store.actions.activateCurrentPosition());
    expect(store.getState().position.status).toBe('outsideUs');
    services.location.position = PLACES.annapolis;

    await advanceUntilSettled(store.actions.handleForeground());

    expect(selectIsOutsideUs(store.getState(), getActiveLocation(store))).toBe(false);
  });
});

it('keeps a ZIP that was chosen while a requested fix was pending', async () => {
  const { services, store } = await createTestStore();
  services.location.getPosition = () => new Promise((resolve) => setTimeout(resolve, 9000, PLACES.lothian));
  const request = store.actions.activateCurrentPosition();
  await store.actions.activatePlace(PLACES.seattle);

  await advanceUntilSettled(request);

  expect(getActiveLocation(store).zip).toBe('98101');
});
