import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import type { PhoneRuntime } from './createPhoneRuntime';
import type { PhoneState } from './phoneCore';

export const PhoneRuntimeContext = createContext<PhoneRuntime | null>(null);

export function usePhoneRuntime(): PhoneRuntime {
  return useRequiredContext(PhoneRuntimeContext, 'PhoneRuntimeContext');
}

export function usePhoneState<T>(selector: (state: PhoneState) => T): T {
  return useStore(usePhoneRuntime().store, selector);
}
