import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

import { takeFix } from './actions/fixActions';
import {
  handleBackground,
  handleForeground,
  handleTick,
  refreshActiveLocation,
} from './actions/lifecycleActions';
import {
  activateLocation,
  activatePlace,
  addLaunch,
  discardRemovedLaunch,
  removeLaunch,
  undoRemoveLaunch,
  updateLaunch,
} from './actions/locationActions';
import { activateCurrentPosition } from './actions/positionActions';
import { checkConditions, refreshAllLocations } from './actions/refreshActions';
import { dismissWarnings, extendSession, startSession, stopSession } from './actions/sessionActions';
import { dismissUnreadableRecords, setLimits, updatePreferences } from './actions/settingsActions';
import { submitLaunch } from './actions/submitLaunch';
import { createSerialRunner, createSharedRunner } from './asyncTools';
import { type AppData, createInitialData } from './state';
import { createPersistence } from './storage/persistence';
import type { StoreContext } from './StoreContext';

const ACTIONS = {
  activateCurrentPosition,
  activateLocation,
  activatePlace,
  addLaunch,
  checkConditions,
  discardRemovedLaunch,
  dismissUnreadableRecords,
  dismissWarnings,
  extendSession,
  handleBackground,
  handleForeground,
  handleTick,
  refreshActiveLocation,
  refreshAllLocations,
  removeLaunch,
  setLimits,
  startSession,
  stopSession,
  submitLaunch,
  takeFix,
  undoRemoveLaunch,
  updateLaunch,
  updatePreferences,
};

type UnboundAction = (context: StoreContext, ...parameters: never[]) => unknown;

/** The action without its `context` parameter. */
type BoundAction<Action> = Action extends (
  context: StoreContext,
  ...parameters: infer Parameters
) => infer Result
  ? (...parameters: Parameters) => Promise<Awaited<Result>>
  : never;

type BoundActions = { [Name in keyof typeof ACTIONS]: BoundAction<(typeof ACTIONS)[Name]> };

export interface AppActions extends BoundActions {
  /** Reads storage, unless that has been done. Every other action calls it first. */
  hydrate(): Promise<void>;
  saveChanges(): Promise<void>;
}

export interface AppStore extends StoreApi<AppData> {
  actions: AppActions;
}

export function createAppStore(services: Services): AppStore {
  const store = createStore(createInitialData);
  const { isHydrated, hydrate: readStorage, saveChanges } = createPersistence(services.storage, store);
  store.subscribe(() => void saveChanges());

  const context: StoreContext = {
    getState: store.getState,
    setState: store.setState,
    services,
    runShared: createSharedRunner(),
    runSessionTask: createSerialRunner(),
    saveChanges,
  };

  async function hydrate(): Promise<void> {
    if (!isHydrated()) await context.runShared('hydrate', readStorage);
  }

  function bindAction(action: UnboundAction): (...parameters: never[]) => Promise<unknown> {
    return async (...parameters) => {
      // Not awaited once hydrated, so that a tap updates the screen in the same frame.
      if (!isHydrated()) await hydrate();
      return action(context, ...parameters);
    };
  }

  const boundActions = Object.fromEntries(
    Object.entries(ACTIONS).map(([name, action]) => [name, bindAction(action)]),
  ) as BoundActions;
  return { ...store, actions: { ...boundActions, hydrate, saveChanges } };
}
