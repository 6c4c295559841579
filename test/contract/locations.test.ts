import { parsePoint } from '@/api/parsePoint';
import { selectAlertCheck } from '@/store/selectors/alerts';
import { selectForecastStatus, selectRatedForecast } from '@/store/selectors/forecast';

import { listRecordings, readRecording, readTable, resolvePath } from './contractData';
import { createRecordingHandler } from '../fakes/nws/recordings';
import { addLaunchAndWait, restartStore, selectActive } from '../support/storeTools';
import { createTestStore } from '../support/testEnvironment';

const LOCATIONS = listRecordings('points').flatMap((stem) => {
  const gridName = listRecordings('gridpoints').find((name) => name.startsWith(stem));
  return gridName ? [{ stem, gridName }] : [];
});

it.each(LOCATIONS)('rates $stem as expected through the store and a restart', async ({ stem, gridName }) => {
  const pointBody = readRecording('points', stem);
  const [lon, lat] = pointBody.geometry.coordinates;
  const { nearestTown, timeZone } = parsePoint(pointBody);
  const expectedHours = readTable(`nws/expected/gridpoints/${gridName}.tsv`).slice(0, 12);
  const directory = resolvePath('nws/recordings');
  const handleRequest = createRecordingHandler({ directory, stem, alertFeed: 'empty' });
  const { services, store } = await createTestStore({
    now: expectedHours[0].time,
    seed: null,
    configure: ({ nws }) => (nws.intercept = ({ url }) => handleRequest(url)),
  });

  await addLaunchAndWait(store, { ...nearestTown, lat, lon, timeZone, zip: null });

  const { upcomingSlots } = selectActive(await restartStore(services), selectRatedForecast);
  expect(upcomingSlots.map(({ rated }) => rated.rating)).toEqual(expectedHours.map(({ rating }) => rating));
  expect(selectActive(store, selectForecastStatus).failure).toBeNull();
  expect(selectActive(store, selectAlertCheck).status).toBe('checked');
});
