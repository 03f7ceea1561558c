import type { Settings } from '~/domain/settings';
import { MS_PER_MIN, MS_PER_SEC } from '~/domain/time';
import {
  presentQuietControl,
  presentReducedLimitControl,
  selectQuietControlSource,
} from '~/features/today/quickControls';
import type { Simulation } from '../../../dev/simulation';
import { createTestPair } from '../../support/createTestPair';

const MUTE = { alertsMutedUntil: Date.parse('2027-01-09T11:00:00Z') };
const REDUCED_LIMIT = { reducedLimitDate: '2027-01-09' };

function presentControls({ phone: { runtime, services } }: Simulation) {
  const { store, localizer } = runtime;
  const source = selectQuietControlSource(store.getState());
  return {
    quiet: presentQuietControl(source, services.clock.getNow(), localizer),
    reducedLimit: presentReducedLimitControl(store.getState(), localizer),
  };
}

it('states the end of a mute that the watch has confirmed', () => {
  expect(presentControls(createTestPair(MUTE)).quiet).toEqual({
    status: 'on',
    detail: 'Until 11:00',
  });
});

it('states the limit and the budget of a low day', () => {
  expect(presentControls(createTestPair(REDUCED_LIMIT)).reducedLimit).toEqual({
    status: 'on',
    detail: 'Limit 90 today\nBudget 15 min',
  });
});

it('ends a low day at midnight', () => {
  const pair = createTestPair(REDUCED_LIMIT, { startTime: '2027-01-09T23:59:00Z' });

  pair.timeline.advanceBy(MS_PER_MIN);

  expect(presentControls(pair).reducedLimit.status).toBe('off');
});

describe('with the watch out of range', () => {
  it.each<[Partial<Settings>, Partial<Settings>, string[]]>([
    [{}, MUTE, ['pending', 'off']],
    [MUTE, { alertsMutedUntil: null }, ['pending', 'off']],
    [{}, REDUCED_LIMIT, ['off', 'pending']],
    [REDUCED_LIMIT, { reducedLimitDate: null }, ['off', 'pending']],
    [{ ...MUTE, ...REDUCED_LIMIT }, { snoozeMin: 20 }, ['on', 'on']],
  ])('shows a change from %j to %j as %j', (settings, changes, expectedStatuses) => {
    const pair = createTestPair(settings);
    pair.link.setStatus('outOfRange');

    pair.phone.runtime.updateSettings(changes);

    const { quiet, reducedLimit } = presentControls(pair);
    expect([quiet.status, reducedLimit.status]).toEqual(expectedStatuses);
  });

  it('confirms a mute after reconnecting', () => {
    const pair = createTestPair();
    pair.link.setStatus('outOfRange');
    pair.phone.runtime.updateSettings(MUTE);

    pair.link.setStatus('connected');
    pair.timeline.advanceBy(MS_PER_SEC);

    expect(presentControls(pair).quiet.status).toBe('on');
  });
});
