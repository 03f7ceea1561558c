import type { Simulation } from '../../dev/simulation';
import { createFreshPair, createTestPair } from '../support/createTestPair';

function getWidgetContent({ phone, timeline }: Simulation) {
  return phone.services.homeWidget.getContent(timeline.getTs());
}

function createPairWithReading(bpm: number) {
  const pair = createTestPair();
  pair.watch.simulateHeartRate({ bpm, durationSec: 40 });
  return pair;
}

it('shows the empty state on a fresh install', () => {
  expect(getWidgetContent(createFreshPair())?.body).toMatchObject({ title: 'No readings yet' });
});

it.each([
  [82, 'Watching'],
  [108, 'Nudging'],
])('shows %i bpm from the watch as "%s"', (bpm, label) => {
  const pair = createPairWithReading(bpm);

  expect(getWidgetContent(pair)).toMatchObject({ status: { label }, body: { bpm: String(bpm) } });
});

it('goes stale when the watch stays out of range', () => {
  const pair = createPairWithReading(82);

  pair.link.setStatus('outOfRange');
  pair.watch.simulateHeartRate({ bpm: 82, durationSec: 601 });

  expect(getWidgetContent(pair)?.status.label).toBe('Out of date');
});

it.each([{ type: 'all' }, { type: 'day', date: '2027-01-09' }] as const)(
  'drops the reading at a deletion of type $type',
  (scope) => {
    const pair = createPairWithReading(82);

    pair.phone.runtime.deleteLog(scope);

    expect(getWidgetContent(pair)?.body).toMatchObject({ title: 'No readings yet' });
  },
);

it('sends nothing when a change does not affect the widget', () => {
  const { phone } = createPairWithReading(82);
  const showSnapshot = jest.spyOn(phone.services.homeWidget, 'showSnapshot');

  phone.runtime.updateSettings({ snoozeMin: 20 });

  expect(showSnapshot).not.toHaveBeenCalled();
});

it('sends a snapshot again after it was refused', async () => {
  const pair = createPairWithReading(82);
  const { runtime, services } = pair.phone;
  const refusal = Promise.reject(new Error('Context lost'));
  jest.spyOn(services.homeWidget, 'showSnapshot').mockReturnValueOnce(refusal);
  runtime.deleteLog({ type: 'all' });
  await Promise.allSettled([refusal]);

  runtime.updateSettings({ snoozeMin: 20 });

  expect(getWidgetContent(pair)?.body).toMatchObject({ title: 'No readings yet' });
});
