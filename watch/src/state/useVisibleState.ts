import { useCallback, useSyncExternalStore } from 'react';
import { useWatchRuntime } from './watchContext';
import type { WatchState } from './watchRuntime';

/**
 * Selects like `useWatchState`, but defers changes until the screen is on. The pages stay
 * mounted behind an ambient or dark screen, where rendering would only cost battery.
 */
export function useVisibleState<T>(selector: (state: WatchState) => T): T {
  const { store } = useWatchRuntime();
  const subscribe = useCallback(
    (onChange: () => void) =>
      store.subscribe(({ screenState }) => {
        if (screenState === 'on') onChange();
      }),
    [store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
