import { presentLiveView } from '~/features/monitor/presentation';
import type { Simulation } from '../../dev/simulation';

export function presentWatchLiveView({ watch }: Simulation) {
  const now = watch.services.clock.getNow();
  return presentLiveView({ ...watch.getState(), now, surface: 'screen' }, watch.runtime.localizer);
}

export function presentPhoneLiveView({ phone }: Simulation) {
  const { watchStatus, ...state } = phone.runtime.store.getState();
  const source = { ...state, ...watchStatus, now: phone.services.clock.getNow() };
  return presentLiveView({ ...source, surface: 'screen' }, phone.runtime.localizer);
}
