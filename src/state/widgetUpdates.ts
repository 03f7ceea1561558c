import { shallow } from 'zustand/vanilla/shallow';
import { presentWidget, type WidgetSource } from '~/features/widget/presentation';
import type { Localizer } from '~/i18n/localizer';
import type { PhoneCore, PhoneState } from './phoneCore';
import type { PhoneServices } from './phoneServices';

function selectWidgetSource(state: PhoneState): WidgetSource {
  const { watchStatus, latestReading, settings, lastSyncAt } = state;
  return { monitor: watchStatus?.monitor ?? null, latestReading, settings, lastSyncAt };
}

/** Sends the home-screen widget a snapshot now, and another whenever its content changes. */
export function startWidgetUpdates(
  { store }: Pick<PhoneCore, 'store'>,
  { homeWidget, clock, logger }: Pick<PhoneServices, 'homeWidget' | 'clock' | 'logger'>,
  localizer: Localizer,
): void {
  let sentJson: string | null = null;

  function updateWidget(source: WidgetSource): void {
    const snapshot = presentWidget(source, clock.getNow(), localizer);
    const snapshotJson = JSON.stringify(snapshot);
    if (snapshotJson === sentJson) return;

    sentJson = snapshotJson;
    homeWidget.showSnapshot(snapshot).catch((error: unknown) => {
      sentJson = null;
      logger.logError('Failed to update the home-screen widget', error);
    });
  }

  updateWidget(selectWidgetSource(store.getState()));
  store.subscribe((state, previousState) => {
    const source = selectWidgetSource(state);
    if (!shallow(source, selectWidgetSource(previousState))) updateWidget(source);
  });
}
