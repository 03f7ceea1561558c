import { useIsFocused } from '@react-navigation/native';
import type { Instant } from '~/domain/time';
import { useNow } from '~/hooks/useNow';
import { usePhoneRuntime } from './phoneContext';

/** Returns the current time, and renders again every `intervalMs` while the screen has focus. */
export function usePhoneNow(intervalMs: number | null): Instant {
  const { clock } = usePhoneRuntime().services;
  return useNow(clock, useIsFocused() ? intervalMs : null);
}
