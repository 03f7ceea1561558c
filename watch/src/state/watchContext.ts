import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import type { WatchRuntime, WatchState } from './watchRuntime';

export const WatchRuntimeContext = createContext<WatchRuntime | null>(null);

export function useWatchRuntime(): WatchRuntime {
  return useRequiredContext(WatchRuntimeContext, 'WatchRuntimeContext');
}

export function useWatchState<T>(selector: (state: WatchState) => T): T {
  return useStore(useWatchRuntime().store, selector);
}
