import type { StorageService } from '@/services/Services';

import { createSerialRunner } from '../asyncTools';
import { selectActiveLocation } from '../selectors/locations';
import { type AppData, DEFAULT_USER_RECORDS, type UserRecordName } from '../state';
import type { StateAccess } from '../StoreContext';
import { readLocationCache, readUserRecords, USER_RECORD_NAMES } from './readRecords';
import { getUserRecordKey } from './recordFormat';
import { createRecordWriter, type WriteChanges } from './recordWriter';

interface Persistence {
  isHydrated(): boolean;
  /** Rejects, and sets `hydration` to `failed`, when storage cannot be read. */
  hydrate(): Promise<void>;
  saveChanges(): Promise<void>;
}

// Accepting the disclaimer again changes `preferences` before their notice can be seen, so it stays until dismissed.
function isReplaced(state: AppData, name: UserRecordName): boolean {
  return name !== 'preferences' && state[name] !== DEFAULT_USER_RECORDS[name];
}

export function createPersistence(storage: StorageService, { getState, setState }: StateAccess): Persistence {
  const runInOrder = createSerialRunner();
  // `null` until hydration ends.
  let writeChanges: WriteChanges | null = null;

  async function readCaches(locationIds: string[]): Promise<void> {
    const entries = await Promise.all(
      locationIds.map(async (id) => [id, await readLocationCache(storage, id)] as const),
    );
    setState({ caches: { ...getState().caches, ...Object.fromEntries(entries) } });
  }

  async function hydrate(): Promise<void> {
    const { records, unreadableTextsByKey } = await readUserRecords(storage).catch((error: unknown) => {
      setState({ hydration: 'failed' });
      throw error;
    });
    const unreadableRecords = USER_RECORD_NAMES.filter((name) =>
      unreadableTextsByKey.has(getUserRecordKey(name)),
    );
    setState({ ...records, unreadableRecords });
    // The first rating waits only for its own location.
    const activeId = selectActiveLocation(getState())?.id;
    await readCaches(activeId ? [activeId] : []);
    setState({ hydration: 'ready', now: Date.now() });
    await readCaches(records.locations.saved.map(({ id }) => id).filter((id) => id !== activeId));
    writeChanges = createRecordWriter(storage, getState(), unreadableTextsByKey);
  }

  async function saveState(): Promise<void> {
    if (!writeChanges) return;
    const hasWriteFailure = !(await writeChanges(getState()));
    const state = getState();
    const unreadableRecords = state.unreadableRecords.filter((name) => !isReplaced(state, name));
    // Each `setState` starts another save, so only a change may set it.
    if (hasWriteFailure !== state.hasWriteFailure) setState({ hasWriteFailure });
    if (unreadableRecords.length !== state.unreadableRecords.length) setState({ unreadableRecords });
  }

  return { isHydrated: () => writeChanges !== null, hydrate, saveChanges: () => runInOrder(saveState) };
}
