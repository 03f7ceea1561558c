import { screen } from '@testing-library/react-native';
import { createTestWatch } from '../../support/createTestWatch';
import { renderWatch } from '../../support/renderWatch';

jest.useFakeTimers();

const EVENT_LABEL_PATTERN = /, \d\d:\d\d$/;

describe('DayLogScreen', () => {
  it('says when the day has no events', async () => {
    await renderWatch(createTestWatch({}, { isRunning: false }), { page: 'dayLog' });

    expect(screen.getByText('No events today')).toBeOnTheScreen();
  });

  it('keeps the graph on a day that has readings but no events', async () => {
    const watch = createTestWatch({}, { startTime: '2027-01-09T23:59:00Z' });
    watch.simulateHeartRate({ bpm: 72, durationSec: 120 });

    await renderWatch(watch, { page: 'dayLog' });

    expect(screen.getByText('No events today')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /72/ })).toBeOnTheScreen();
  });

  it('lists the type, rate and time of each event, newest first', async () => {
    const watch = createTestWatch();
    watch.simulateHeartRate({ bpm: 110, durationSec: 60 });
    watch.simulateHeartRate({ bpm: 85, durationSec: 1 });

    await renderWatch(watch, { page: 'dayLog' });

    const rows = screen.getAllByLabelText(EVENT_LABEL_PATTERN);
    expect(rows.map((row) => row.props['aria-label'])).toEqual([
      'Back under your limit, 85 bpm, 10:01',
      'Nudge, 110 bpm, 10:00',
      'Monitoring started, 10:00',
    ]);
  });

  it('mounts one screenful of a day with 100 alert events', async () => {
    const watch = createTestWatch();
    for (let episodeIndex = 0; episodeIndex < 50; episodeIndex += 1) {
      watch.simulateHeartRate({ bpm: 110, durationSec: 12 });
      watch.simulateHeartRate({ bpm: 85, durationSec: 1 });
    }

    await renderWatch(watch, { page: 'dayLog' });

    expect(screen.getAllByLabelText(EVENT_LABEL_PATTERN)).toHaveLength(5);
  });

  it('describes the graph to screen readers', async () => {
    const watch = createTestWatch();
    watch.simulateHeartRate({ bpm: 96, durationSec: 1 });

    await renderWatch(watch, { page: 'dayLog' });

    expect(screen.getByRole('img', { name: /72 to 96/ })).toBeOnTheScreen();
  });

  it('explains a storage problem', async () => {
    const watch = createTestWatch();
    watch.services.storage.setWritesFailing(true);
    watch.runtime.stopMonitoring();

    await renderWatch(watch, { page: 'dayLog' });

    expect(
      screen.getByText('Couldn’t save on this watch. Alerts aren’t affected.'),
    ).toBeOnTheScreen();
  });
});
