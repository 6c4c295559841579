import type { Services } from '@/services/Services';

import type { RunInOrder, RunShared } from './asyncTools';
import type { AppData } from './state';

export interface StateAccess {
  getState(): AppData;
  setState(update: Partial<AppData>): void;
}

/** The first parameter of every action. */
export interface StoreContext extends StateAccess {
  services: Services;
  runShared: RunShared;
  /** Every change to the session goes through this, so that overlapping checks never notify twice. */
  runSessionTask: RunInOrder;
  /** Resolves when every changed record has been written or has failed to. */
  saveChanges(): Promise<void>;
}
