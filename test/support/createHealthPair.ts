import { createTestPair } from './createTestPair';

/** Creates a pair that samples continuously, with helpers to observe the phone's health store. */
export function createHealthPair() {
  const pair = createTestPair();
  const { phone, watch, timeline } = pair;
  const { healthStore } = phone.services;

  return {
    ...pair,
    healthStore,
    /** Lets each write cycle that arriving readings start finish within its minute. */
    async monitorFor(durationMin: number, bpm = 72) {
      for (let minute = 0; minute < durationMin; minute += 1) {
        watch.simulateHeartRate({ bpm, durationSec: 60 });
        await new Promise(setImmediate);
      }
    },
    /** Stops monitoring and runs the next cycle, as the background task does. */
    async flushLastReadings() {
      watch.runtime.stopMonitoring();
      timeline.advanceBy(15 * 60_000);
      await phone.runtime.flushPendingWork();
    },
    listWrittenTimes: () => healthStore.listSamples().map(({ ts }) => ts),
    listLoggedTimes: (startTs: number) =>
      phone.runtime.log
        .listDates()
        .flatMap((date) => [...phone.runtime.log.iterateReadings(date)].flat())
        .map(({ ts }) => ts)
        .filter((ts) => ts >= startTs),
    getToggleState: () => ({
      isOn: phone.runtime.store.getState().settings.healthSync,
      problem: phone.runtime.healthSync.store.getState().problem,
    }),
  };
}

/** The same pair with the toggle turned on at `startTs`. */
export async function createEnabledHealthPair() {
  const pair = createHealthPair();
  pair.timeline.advanceBy(500);
  await pair.phone.runtime.healthSync.enableSync();
  return { ...pair, startTs: pair.timeline.getTs() };
}
