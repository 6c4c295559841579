import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services/Services';
import type { AppActions, AppStore } from '@/store/createAppStore';
import type { AppData } from '@/store/state';

export interface AppDependencies {
  store: AppStore;
  services: Services;
}

export const AppDependenciesContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppDependenciesContext);
  if (!dependencies) throw new Error('AppDependenciesContext has no provider above this component');
  return dependencies;
}

/** `selector` must return a stable value; wrap one that builds an object in `useShallow`. */
export function useAppData<Value>(selector: (state: AppData) => Value): Value {
  return useStore(useAppDependencies().store, selector);
}

export function useActions(): AppActions {
  return useAppDependencies().store.actions;
}

export function useServices(): Services {
  return useAppDependencies().services;
}
