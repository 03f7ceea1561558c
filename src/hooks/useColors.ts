import { createContext } from 'react';
import type { Colors } from '~/theme/colors';
import { useRequiredContext } from './useRequiredContext';

export const ColorsContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  return useRequiredContext(ColorsContext, 'ColorsContext');
}
