import fc from 'fast-check';
import { listRecordIds, openLog } from '../../support/sync/logContents';
import { runSchedule } from '../../support/sync/runSchedule';
import { scheduleArbitrary } from '../../support/sync/syncActions';

const SEED = 20270109;
const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 100);
const TIMEOUT_PER_SCHEDULE_MS = 2000;

type Outcome = ReturnType<typeof runSchedule>;

function expectSameState({ watch, phone, supersededEdits }: Outcome): void {
  const { settings, monitor, isStartBlocked } = watch.getState();
  expect(phone.runtime.store.getState()).toMatchObject({
    settings,
    running: monitor.phase !== 'off' || isStartBlocked,
    watchStatus: { monitor },
    hasPendingSettings: false,
    isRunningPending: false,
    hasPendingDelete: false,
  });
  expect(supersededEdits.filter(({ name, value }) => settings[name] === value)).toEqual([]);
}

function expectEachKeptRecordOnce({ phone, keptIds, deletedIds }: Outcome): void {
  const phoneIds = listRecordIds(phone.runtime.log);
  const uniqueIds = new Set(phoneIds);
  expect(uniqueIds.size).toBe(phoneIds.length);
  expect(keptIds.filter((id) => !uniqueIds.has(id))).toEqual([]);
  expect(deletedIds.filter((id) => uniqueIds.has(id))).toEqual([]);
}

function expectSameLog({ watch, phone }: Outcome): void {
  const watchLog = openLog(watch.services.storage).reader;
  const phoneLog = phone.runtime.log;
  const { today } = phone.runtime.store.getState();
  const dates = [...watchLog.listDates(), ...phoneLog.listDates()];
  expect(listRecordIds(phoneLog)).toEqual(listRecordIds(watchLog));
  expect(dates.map(phoneLog.loadDay)).toEqual(dates.map(watchLog.loadDay));
  expect(today).toEqual(phoneLog.loadDay(today.date));
}

describe('sync under random faults', () => {
  it(
    'converges without losing, repeating or restoring anything',
    async () => {
      expect.hasAssertions();
      // An asynchronous property lets the rejected sends of each schedule be collected.
      const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
        const outcome = runSchedule(schedule);

        expectSameState(outcome);
        expectEachKeptRecordOnce(outcome);
        expectSameLog(outcome);
      });

      await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
    },
    SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
  );
});
