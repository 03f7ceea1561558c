import { usePhoneState } from '~/state/phoneContext';

/** Returns the resting rate that the watch reported for today, if it reported one. */
export function useRestingBpm(): number | null {
  return usePhoneState((state) => state.today.summary?.restingBpm ?? null);
}
