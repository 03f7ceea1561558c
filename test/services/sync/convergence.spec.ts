import fc from 'fast-check';
import type { LogReader } from '~/services/storage/logReader';
import { listRecordIds, openLog } from '../../support/sync/logContents';
import { runSchedule } from '../../support/sync/runSchedule';
import { scheduleArbitrary } from '../../support/sync/syncActions';

const SEED = 20270109;
const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 100);
const TIMEOUT_PER_SCHEDULE_MS = 2000;

const loadDays = (log: LogReader, dates: string[]) => dates.map((date) => log.loadDay(date));

describe('sync under random faults', () => {
  it(
    'converges without losing, repeating or restoring anything',
    async () => {
      // An asynchronous property lets the rejected sends of each schedule be collected.
      const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
        const { watch, phone, supersededEdits, keptIds, deletedIds } = runSchedule(schedule);

        const { settings, monitor, isStartBlocked } = watch.getState();
        const phoneState = phone.runtime.store.getState();
        expect(phoneState).toMatchObject({
          settings,
          running: monitor.phase !== 'off' || isStartBlocked,
          watchStatus: { monitor },
          hasPendingSettings: false,
          isRunningPending: false,
          hasPendingDelete: false,
        });
        expect(supersededEdits.filter(({ name, value }) => settings[name] === value)).toEqual([]);

        const phoneLog = phone.runtime.log;
        const phoneIds = listRecordIds(phoneLog);
        const uniqueIds = new Set(phoneIds);
        expect(uniqueIds.size).toBe(phoneIds.length);
        expect(keptIds.filter((id) => !uniqueIds.has(id))).toEqual([]);
        expect(deletedIds.filter((id) => uniqueIds.has(id))).toEqual([]);

        const watchLog = openLog(watch.services.storage).reader;
        const dates = [...watchLog.listDates(), ...phoneLog.listDates()];
        expect(phoneIds).toEqual(listRecordIds(watchLog));
        expect(loadDays(phoneLog, dates)).toEqual(loadDays(watchLog, dates));
        expect(phoneState.today).toEqual(phoneLog.loadDay(phoneState.today.date));
      });

      await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
    },
    SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
  );
});
