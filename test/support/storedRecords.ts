import { DEFAULT_LIMITS } from '@/domain/limits';
import type { AppStore } from '@/store/createAppStore';

import { PLACES } from '../fakes/FakeZipResolver';
import { seedLaunch } from '../fakes/scenarios/scenario';

/** At a shore with alerts, this leaves every stored record with a value other than its default. */
export async function seedEveryRecord(store: AppStore) {
  await store.actions.setLimits({ ...DEFAULT_LIMITS, windCaution: 8 });
  await seedLaunch(store, PLACES.annapolis, {
    name: 'Harness Creek',
    waterType: 'open',
    waterTemperature: { tempF: 72, enteredAt: Date.now() },
    facingDeg: 225,
  });
  await store.actions.startSession({ timeoutHours: 3, autoOffSunset: true });
  await store.actions.checkConditions();
}
