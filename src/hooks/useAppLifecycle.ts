import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { TICK_INTERVAL_MS } from '@/store/actions/lifecycleActions';
import { selectActiveSession } from '@/store/selectors/locations';

import { useActions, useAppData, useServices } from './useAppStore';

/** Runs the foreground timer, and tells the store when the app enters and leaves the foreground. */
export function useAppLifecycle(): void {
  const actions = useActions();

  useEffect(() => {
    let timer: ReturnType<typeof setInterval> | undefined;

    const handleStatus = (status: AppStateStatus): void => {
      if (status === 'background') {
        clearInterval(timer);
        timer = undefined;
        void actions.handleBackground();
      } else if (timer === undefined) {
        timer = setInterval(() => void actions.handleTick(), TICK_INTERVAL_MS);
        void actions.handleForeground();
      }
    };

    // The UI can be mounted while the app is in the background, so the first status matters.
    handleStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleStatus);
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }, [actions]);
}

export function useKeepAwakeWhilePaddling(): void {
  const { device } = useServices();
  const isKeptAwake = useAppData(
    (state) => state.preferences.keepScreenOn && selectActiveSession(state) !== null,
  );

  useEffect(() => {
    if (!isKeptAwake) return;
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device, isKeptAwake]);
}
