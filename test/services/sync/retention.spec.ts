import { MS_PER_DAY, MS_PER_MIN } from '~/domain/time';
import { createTestPair } from '../../support/createTestPair';
import { openLog } from '../../support/sync/logContents';

describe('retention on the watch', () => {
  /** Records an event on each of `dayCount` days from 9 January, and returns both logs. */
  function recordDays(dayCount: number, status: 'connected' | 'outOfRange') {
    const { timeline, link, watch, phone } = createTestPair({}, { isRunning: false });
    link.setStatus(status);
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
      watch.runtime.startMonitoring();
      watch.runtime.stopMonitoring();
      timeline.advanceBy(MS_PER_DAY);
    }
    return { watchLog: openLog(watch.services.storage).reader, phoneLog: phone.runtime.log };
  }

  it('erases an acknowledged day after 7 days', () => {
    expect(recordDays(9, 'connected').watchLog.listDates()[0]).toBe('2027-01-10');
  });

  it('erases nothing on the phone', () => {
    expect(recordDays(9, 'connected').phoneLog.listDates()[0]).toBe('2027-01-09');
  });

  it('erases an unacknowledged day after 90 days', () => {
    expect(recordDays(92, 'outOfRange').watchLog.listDates()[0]).toBe('2027-01-10');
  });

  it('erases the last recorded day too', () => {
    const { timeline, watch } = createTestPair();
    watch.runtime.stopMonitoring();

    timeline.advanceBy(8 * MS_PER_DAY);
    watch.restartApp();

    expect(openLog(watch.services.storage).reader.listDates()).toEqual([]);
  });

  it('erases an acknowledged day although a later one is unacknowledged', () => {
    const { timeline, link, watch } = createTestPair({}, { startTime: '2027-01-09T23:59:50Z' });
    timeline.advanceBy(MS_PER_MIN);
    link.setStatus('outOfRange');
    watch.runtime.stopMonitoring();

    timeline.advanceBy(10 * MS_PER_DAY);
    watch.restartApp();

    expect(openLog(watch.services.storage).reader.listDates()).toEqual(['2027-01-10']);
  });

  it('keeps an acknowledged day when the clock jumps a year ahead', () => {
    const { timeline, watch } = createTestPair();

    watch.services.clock.shiftWallClock(365 * MS_PER_DAY);
    timeline.advanceBy(MS_PER_MIN);
    watch.restartApp();

    expect(openLog(watch.services.storage).reader.listDates()).toContain('2027-01-09');
  });

  it('keeps an old day that a change of the clock has made today', () => {
    const { timeline, watch } = createTestPair();
    watch.runtime.stopMonitoring();
    timeline.advanceBy(8 * MS_PER_DAY);

    watch.services.clock.shiftWallClock(-8 * MS_PER_DAY);
    watch.services.foregroundService.reportClockChange();
    watch.restartApp();

    expect(openLog(watch.services.storage).reader.listDates()).toEqual(['2027-01-09']);
  });

  it('keeps an unacknowledged day when the clock jumps while the app is not running', () => {
    const { link, watch } = createTestPair();
    link.setStatus('outOfRange');
    watch.runtime.stopMonitoring();

    watch.services.clock.shiftWallClock(365 * MS_PER_DAY);
    watch.rebootDevice();

    expect(openLog(watch.services.storage).reader.listDates()).toContain('2027-01-09');
  });
});
