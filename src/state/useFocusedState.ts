import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { usePhoneRuntime } from './phoneContext';
import type { PhoneState } from './phoneCore';

/**
 * Selects like `usePhoneState`, but holds back changes until the screen has the focus. It is for
 * values that change with each reading, since a tab stays mounted behind the others.
 */
export function useFocusedState<T>(selector: (state: PhoneState) => T): T {
  const { store } = usePhoneRuntime();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) =>
      store.subscribe(() => {
        if (isFocused) onChange();
      }),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
