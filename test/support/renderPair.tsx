import { screen, within } from '@testing-library/react-native';
import { WatchApp } from '~watch/WatchApp';
import type { Simulation } from '../../dev/simulation';
import { renderPhone, type PhoneRenderOptions } from './renderPhone';
import { layOutWatch } from './renderWatch';

/** Renders both apps in one tree and returns the queries within each. */
export async function renderPair({ phone, watch }: Simulation, options: PhoneRenderOptions = {}) {
  const sibling = <WatchApp runtime={watch.runtime} />;
  const phoneScreen = await renderPhone(phone, { ...options, sibling });
  await layOutWatch();
  return { phoneScreen, watchScreen: within(screen.getByTestId('watch-app')) };
}
