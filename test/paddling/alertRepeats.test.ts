import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import {
  checkWithAlerts,
  listDeliveredTexts,
  listDeliveredTitles,
  parseClockTime,
  reopenStore,
  runCheck,
  setClock,
  startPaddling,
  watchOutsideSession,
} from '../support/paddling';
import { buildTornadoWarning } from '../support/sampleAlerts';
import { advanceUntilSettled, skipTime } from '../support/testEnvironment';

it('matches an update by its VTEC key', async () => {
  const app = await startPaddling();
  await checkWithAlerts(app, buildTornadoWarning({ id: 'first' }));

  await checkWithAlerts(app, buildTornadoWarning({ id: 'update' }));

  expect(listDeliveredTitles(app.services)).toHaveLength(1);
});

it('follows a chain of references when there is no VTEC key', async () => {
  const app = await startPaddling();

  for (const [id, ...referenceIds] of [
    ['first'],
    ['second', 'first'],
    ['third', 'second'],
    ['fourth', 'first'],
  ])
    await checkWithAlerts(app, buildTornadoWarning({ id, referenceIds, vtecKey: undefined }));

  expect(listDeliveredTitles(app.services)).toHaveLength(1);
});

it('names an event once when two zones each have a message', async () => {
  const app = await startPaddling();

  await checkWithAlerts(app, buildTornadoWarning({ id: 'north' }), buildTornadoWarning({ id: 'south' }));

  expect(listDeliveredTexts(app.services)).toEqual([expect.not.stringContaining('\n')]);
});

it('notifies another event of the same kind', async () => {
  const app = await startPaddling();
  await checkWithAlerts(app, buildTornadoWarning());

  await checkWithAlerts(app, buildTornadoWarning({ id: 'other', vtecKey: 'KLWX.TO.W.0002' }));

  expect(listDeliveredTitles(app.services)).toHaveLength(2);
});

it.each([
  [['Minor', 'Moderate'], 2],
  [['Severe', 'Extreme', 'Extreme'], 2],
  [['Extreme', 'Severe', 'Extreme'], 1],
])('sends for the severities %j of one event %i notifications', async (severities, expectedCount) => {
  const app = await startPaddling();

  for (const severity of severities) await checkWithAlerts(app, buildTornadoWarning({ severity }));

  expect(listDeliveredTitles(app.services)).toHaveLength(expectedCount);
});

it('keeps the highest severity when Start marks a lower one', async () => {
  const app = await watchOutsideSession();
  await checkWithAlerts(app, buildTornadoWarning());
  await checkWithAlerts(app, buildTornadoWarning({ severity: 'Severe' }));
  await advanceUntilSettled(app.store.actions.startSession({ timeoutHours: 3, autoOffSunset: true }));

  await checkWithAlerts(app, buildTornadoWarning());

  expect(listDeliveredTitles(app.services)).toHaveLength(1);
});

it('does not repeat after a failed alert request', async () => {
  const app = await startPaddling();
  await checkWithAlerts(app, buildTornadoWarning());
  app.services.nws.failWith('dropped', ['landAlerts']);
  await runCheck(app.store);
  app.services.nws.clearFailures();

  await runCheck(app.store);

  expect(listDeliveredTitles(app.services)).toHaveLength(1);
});

it('does not repeat after a restart', async () => {
  const app = await startPaddling();
  await checkWithAlerts(app, buildTornadoWarning());

  await reopenStore(app.services);

  expect(listDeliveredTitles(app.services)).toHaveLength(1);
});

it('tries again when the OS refused the notification', async () => {
  const app = await startPaddling();
  jest.spyOn(app.services.notifications, 'post').mockRejectedValueOnce(new Error('Simulated failure'));
  await checkWithAlerts(app, buildTornadoWarning());

  await runCheck(app.store);

  expect(listDeliveredTitles(app.services)).toEqual(['Tornado Warning']);
});

it.each([
  ['remembers a key for a day', DAY_MS - MINUTE_MS, 1],
  ['forgets a key a day', DAY_MS, 2],
])('%s after its event ends', async (_, elapsedMs, expectedCount) => {
  const app = await watchOutsideSession();
  await checkWithAlerts(app, buildTornadoWarning({ endsAt: parseClockTime('11:00') }));
  setClock('11:00');
  skipTime(elapsedMs);
  await checkWithAlerts(app);

  await checkWithAlerts(app, buildTornadoWarning());

  expect(listDeliveredTitles(app.services)).toHaveLength(expectedCount);
});

it('keeps the key of an open-ended alert for as long as it is listed', async () => {
  const app = await watchOutsideSession();
  await checkWithAlerts(app, buildTornadoWarning({ endsAt: null }));
  skipTime(3 * DAY_MS);

  await runCheck(app.store);

  expect(listDeliveredTitles(app.services)).toHaveLength(1);
});

it('keeps a key until the latest end of any zone', async () => {
  const app = await watchOutsideSession();
  const longMessage = buildTornadoWarning({ id: 'long', endsAt: Date.now() + 3 * DAY_MS });
  await checkWithAlerts(app, longMessage);
  await checkWithAlerts(app, buildTornadoWarning({ id: 'short', endsAt: Date.now() + HOUR_MS }));
  skipTime(2 * DAY_MS);
  await checkWithAlerts(app);

  await checkWithAlerts(app, longMessage);

  expect(listDeliveredTitles(app.services)).toHaveLength(1);
});
