import type { Place } from '@/domain/location';

import { PLACES } from '../fakes/FakeZipResolver';
import { seedLaunch } from '../fakes/scenarios/scenario';
import {
  listDeliveredTexts,
  listDeliveredTitles,
  listSchedule,
  parseClockTime,
  runCheck,
  setClock,
  startPaddling,
} from '../support/paddling';

const ENDED_TITLE = 'Paddling mode ended';

describe('sunset', () => {
  function startInAlaska(place: Place, now: string) {
    return startPaddling({ now, timeoutHours: 8, seed: (store) => seedLaunch(store, place) });
  }

  it('ends the session, and says so', async () => {
    const { services, store } = await startPaddling({ now: parseClockTime('19:00') });
    setClock('20:30');

    await runCheck(store);

    expect(store.getState().session).toMatchObject({ state: 'ended', endReason: 'sunset' });
    expect(listDeliveredTexts(services).at(-1)).toContain('The sun has set.');
  });

  it('does not end the session with auto-off switched off', async () => {
    const { services } = await startPaddling({ now: parseClockTime('19:00'), autoOffSunset: false });

    expect(listSchedule(services)).toContain(`10:00 PM ${ENDED_TITLE}`);
  });

  it('gives no 30-minutes-left notice when it is nearer than that', async () => {
    const { services } = await startPaddling({ now: parseClockTime('20:10') });

    expect(listDeliveredTitles(services)).toEqual([]);
  });

  it('disables auto-off for a Start after sunset', async () => {
    const { store } = await startPaddling({ now: parseClockTime('21:00') });

    expect(store.getState().session).toMatchObject({ autoOffSunset: false, sunsetAt: null });
  });

  it('keeps auto-off for a Start before dawn', async () => {
    const { store } = await startPaddling({ now: parseClockTime('04:00') });

    expect(store.getState().session?.autoOffSunset).toBe(true);
  });

  it('uses the sunset after midnight in Fairbanks on 21 June', async () => {
    const { services } = await startInAlaska(PLACES.fairbanks, '2027-06-21T20:00:00-08:00');

    expect(listSchedule(services, PLACES.fairbanks.timeZone).at(-1)).toMatch(
      /^12:4\d AM Paddling mode ended$/,
    );
  });

  it('has passed in Fairbanks at 1:30 AM on 21 June', async () => {
    const { store } = await startInAlaska(PLACES.fairbanks, '2027-06-21T01:30:00-08:00');

    expect(store.getState().session?.autoOffSunset).toBe(false);
  });

  it('leaves only the timeout in polar day', async () => {
    const { services } = await startInAlaska(PLACES.utqiagvik, '2027-06-21T20:00:00-08:00');

    expect(listSchedule(services, PLACES.utqiagvik.timeZone)).toContain(`4:00 AM ${ENDED_TITLE}`);
  });
});
