import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MIN } from '~/domain/time';
import type { Simulation } from '../../../dev/simulation';
import { createTestPair } from '../../support/createTestPair';
import { listBpms, openLog } from '../../support/sync/logContents';
import { holdMessages, recordMessages } from '../../support/sync/messageLog';
import { observeFiles } from '../../support/sync/observeStorage';

const EARLIER_BPM = 177;
const LATER_BPM = 110;
const LATER_BPMS = new Array<number>(61).fill(LATER_BPM);

/** Records 2 min above the limit, deletes everything on the phone, and records 1 min more. */
function deleteBetweenReadings({ timeline, watch, phone }: Simulation): void {
  watch.simulateHeartRate({ bpm: EARLIER_BPM, durationSec: 120 });
  phone.runtime.deleteLog({ type: 'all' });
  timeline.advanceBy(1);
  watch.simulateHeartRate({ bpm: LATER_BPM, durationSec: 60 });
  watch.runtime.stopMonitoring();
}

function deleteLogOffline(): Simulation {
  const pair = createTestPair();
  pair.link.setStatus('outOfRange');
  deleteBetweenReadings(pair);
  return pair;
}

function reconnectLink({ timeline, link }: Simulation): void {
  link.setStatus('connected');
  timeline.advanceBy(0);
}

describe('a deletion requested offline', () => {
  it.each<[string, (pair: Simulation) => void]>([
    ['a day', ({ timeline }) => timeline.advanceBy(MS_PER_DAY)],
    ['a restart of the phone', ({ phone }) => phone.restartApp()],
    ['a reboot of the watch', ({ watch }) => watch.rebootDevice()],
    ['the watch is set ahead', ({ watch }) => watch.services.clock.shiftWallClock(MS_PER_HOUR)],
    ['the watch is set back', ({ watch }) => watch.services.clock.shiftWallClock(-MS_PER_HOUR)],
    ['the phone is set ahead', ({ phone }) => phone.services.clock.shiftWallClock(MS_PER_HOUR)],
    ['the phone is set back', ({ phone }) => phone.services.clock.shiftWallClock(-MS_PER_HOUR)],
  ])('leaves exactly the later readings after %s', (_name, applyFault) => {
    const pair = deleteLogOffline();
    applyFault(pair);

    reconnectLink(pair);

    expect(listBpms(pair.phone.runtime.log)).toEqual(LATER_BPMS);
  });

  it('leaves the later readings when the phone is set back after a restart', () => {
    const pair = deleteLogOffline();
    pair.phone.restartApp();
    pair.phone.services.clock.shiftWallClock(-MS_PER_HOUR);

    reconnectLink(pair);

    expect(listBpms(pair.phone.runtime.log)).toEqual(LATER_BPMS);
  });

  it('leaves the later readings after a reboot of the phone', () => {
    const pair = deleteLogOffline();
    pair.phone.services.clock.resetMonotonicClock();
    pair.phone.restartApp();

    reconnectLink(pair);

    expect(listBpms(pair.phone.runtime.log)).toEqual(LATER_BPMS);
  });

  it('leaves the readings since a reboot of the phone that set its clock back', () => {
    const pair = createTestPair();
    pair.link.setStatus('outOfRange');
    pair.watch.simulateHeartRate({ bpm: EARLIER_BPM, durationSec: 120 });
    pair.phone.runtime.deleteLog({ type: 'all' });
    pair.phone.services.clock.resetMonotonicClock();
    pair.phone.services.clock.shiftWallClock(-MS_PER_HOUR);
    pair.timeline.advanceBy(1);
    pair.watch.simulateHeartRate({ bpm: LATER_BPM, durationSec: 60 });
    pair.phone.restartApp();

    reconnectLink(pair);

    expect(listBpms(pair.phone.runtime.log)).toEqual(LATER_BPMS);
  });

  it('leaves the later readings when the watch was set back before the request', () => {
    const pair = createTestPair();
    pair.link.setStatus('outOfRange');
    pair.watch.services.clock.shiftWallClock(-MS_PER_HOUR);
    deleteBetweenReadings(pair);

    reconnectLink(pair);

    expect(listBpms(pair.phone.runtime.log)).toEqual(LATER_BPMS);
  });

  it('rebuilds the summary from the later readings on both devices', () => {
    const pair = deleteLogOffline();

    reconnectLink(pair);

    expect(pair.watch.getState().summary.minutesAbove).toBe(1);
    expect(pair.phone.runtime.store.getState().today.summary?.minutesAbove).toBe(1);
  });

  it('is not undone by the watch’s next reading', () => {
    const pair = createTestPair();
    pair.link.setStatus('outOfRange');
    pair.phone.runtime.deleteLog({ type: 'all' });
    pair.watch.services.sensors.setWrist({ bpm: 80 });
    pair.timeline.advanceBy(1000);
    reconnectLink(pair);

    pair.timeline.advanceBy(1000);

    expect(listBpms(openLog(pair.watch.services.storage).reader)).toEqual([80, 80]);
  });

  it('is not repeated at the phone’s next launch', () => {
    const pair = deleteLogOffline();
    reconnectLink(pair);

    pair.phone.restartApp();

    expect(listBpms(pair.phone.runtime.log)).toEqual(LATER_BPMS);
  });

  it('stays pending while the watch cannot write', () => {
    const pair = deleteLogOffline();
    pair.watch.services.storage.setWritesFailing(true);

    reconnectLink(pair);

    expect(pair.phone.runtime.store.getState().hasPendingDelete).toBe(true);
  });
});

describe('a deletion over a faulty link', () => {
  it('keeps the readings that were made while log:delete was delayed', () => {
    const pair = createTestPair();
    const deliverMessages = holdMessages(pair.link, 'log:delete');
    deleteBetweenReadings(pair);

    deliverMessages();
    pair.timeline.advanceBy(0);

    expect(listBpms(pair.phone.runtime.log)).toEqual(LATER_BPMS);
  });

  it('is not undone by batches that were delayed until after it', () => {
    const pair = createTestPair();
    const deliverMessages = holdMessages(pair.link, 'batch:events');
    deleteBetweenReadings(pair);

    deliverMessages();
    pair.timeline.advanceBy(MS_PER_MIN);

    expect(listBpms(pair.phone.runtime.log)).toEqual(LATER_BPMS);
  });

  it('covers what the phone held, even when its age is overestimated', () => {
    const pair = createTestPair();
    pair.link.setStatus('outOfRange');
    pair.phone.runtime.deleteLog({ type: 'all' });
    pair.phone.services.clock.shiftWallClock(MS_PER_HOUR);
    pair.phone.restartApp();

    reconnectLink(pair);

    expect(pair.watch.getState().events).toEqual([]);
  });

  it('is not timed by a stamp from before the watch rebooted', () => {
    const pair = createTestPair();
    const deliverMessages = holdMessages(pair.link, 'log:delete');
    deleteBetweenReadings(pair);
    pair.watch.rebootDevice();

    deliverMessages();
    pair.timeline.advanceBy(MS_PER_MIN);

    expect(listBpms(pair.phone.runtime.log)).toEqual(LATER_BPMS);
  });

  it('is not applied again after a lost acknowledgement and a reboot with the clock ahead', () => {
    const pair = createTestPair();
    holdMessages(pair.link, 'request:ack');
    deleteBetweenReadings(pair);
    pair.watch.services.clock.shiftWallClock(MS_PER_HOUR);

    pair.watch.rebootDevice();
    pair.timeline.advanceBy(MS_PER_MIN);

    expect(listBpms(openLog(pair.watch.services.storage).reader)).toEqual(LATER_BPMS);
  });

  it('is unaffected when every message arrives again', () => {
    const pair = createTestPair();
    const messages = recordMessages(pair.link);
    deleteBetweenReadings(pair);

    [...messages].forEach((message) => pair.link.deliverMessage(message));
    pair.timeline.advanceBy(MS_PER_MIN);

    expect(listBpms(pair.phone.runtime.log)).toEqual(LATER_BPMS);
  });
});

describe.each(['watch', 'phone'] as const)('deleting one day, on the %s', (device) => {
  function deleteFirstOfTwoDays() {
    const pair = createTestPair({}, { startTime: '2027-01-09T23:55:00Z' });
    const { storage } = pair[device].services;
    const readFiles = observeFiles(storage);
    pair.watch.simulateHeartRate({ bpm: EARLIER_BPM, durationSec: 45 });
    pair.watch.simulateHeartRate({ bpm: 70, durationSec: 360 });
    pair.phone.runtime.deleteLog({ type: 'day', date: '2027-01-09' });
    pair.timeline.advanceBy(0);
    return { storage, readFiles };
  }

  it('keeps the other day', () => {
    const { reader } = openLog(deleteFirstOfTwoDays().storage);

    expect(reader.listDates()).toEqual(['2027-01-10']);
    expect(reader.loadOverviews('2027-01-09', '2027-01-10')).toHaveLength(1);
  });

  it('leaves none of its rates or totals in any file', () => {
    const { readFiles } = deleteFirstOfTwoDays();

    expect(readFiles()).not.toMatch(/bpm":177|"minutesAbove":0\.75/i);
  });
});
