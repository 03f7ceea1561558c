import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useBundledFonts } from '~/hooks/useBundledFonts';
import { ColorsContext } from '~/hooks/useColors';
import { LocalizerContext } from '~/hooks/useLocalizer';
import type { Localizer } from '~/i18n/localizer';
import type { Colors } from '~/theme/colors';

interface UiProviderProps {
  colors: Colors;
  localizer: Localizer;
  /** Shown in place of `children` while the fonts load. */
  splash?: ReactNode;
  children: ReactNode;
}

/** Supplies the colours, strings and fonts that every component needs. */
export function UiProvider({ colors, localizer, splash, children }: UiProviderProps) {
  const areFontsReady = useBundledFonts();
  return (
    <ColorsContext value={colors}>
      <LocalizerContext value={localizer}>
        <I18nextProvider i18n={localizer.i18n}>{areFontsReady ? children : splash}</I18nextProvider>
      </LocalizerContext>
    </ColorsContext>
  );
}
