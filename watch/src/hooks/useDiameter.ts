import { createContext } from 'react';
import { useRequiredContext } from '~/hooks/useRequiredContext';

const SMALLEST_DIAMETER_DP = 192;

export const DiameterContext = createContext<number | null>(null);

/** Returns the diameter of the round screen in dp. */
export function useDiameter(): number {
  return useRequiredContext(DiameterContext, 'DiameterContext');
}

/** Returns the factor for sizes that are stated for the smallest screen and grow with it. */
export function useScreenScale(): number {
  return useDiameter() / SMALLEST_DIAMETER_DP;
}
