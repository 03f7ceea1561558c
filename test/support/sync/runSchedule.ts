import type { LogScope } from '~/domain/records';
import { getLocalDate, MS_PER_MIN } from '~/domain/time';
import type { Device } from '~/services/sync/pushChannel';
import type { LinkFaults } from '../../../dev/push-fake';
import { createTestPair } from '../createTestPair';
import { listRecordIds } from './logContents';
import { observeWrites } from './observeStorage';
import { createRecordModel } from './recordModel';
import type { Schedule, SyncAction } from './syncActions';

/** Most schedules cross midnight. */
const START_TIME = '2027-01-09T23:57:00Z';
/** Longer than the longest retry delay and the messages that are still in flight. */
const SETTLE_DURATION_MS = 8 * MS_PER_MIN;
/** No setting has this value or a higher one by default, so each edit is recognisable. */
const FIRST_EDIT_VALUE = 100;
const CRASH_PRIORITY = -1;

/** Plays `schedule` through both runtimes, and then lets them settle on a stable link. */
export function runSchedule({ linkSeed, watchSkewMs, actions }: Schedule) {
  const pair = createTestPair({}, { startTime: START_TIME, isRunning: false });
  const { timeline, link, watch, phone } = pair;
  const model = createRecordModel(pair);
  const supersededEdits: { name: 'nudgeIntervalSec' | 'dailyBudgetMin'; value: number }[] = [];
  const crashingDevices = new Set<Device>();
  const storedKeys = new Set<string>();
  let faults: Partial<LinkFaults> = {};
  let editValue = FIRST_EDIT_VALUE;
  let totalShiftMs = 0;
  // A restart can hide the changes of the clock that preceded it.
  let clockErrorMs = 0;

  function restartDevice(device: Device): void {
    pair[device].restartApp();
    clockErrorMs = totalShiftMs;
  }

  /** The process cannot be halted within a write, so whatever it still sends is dropped. */
  function crashDevice(device: Device): void {
    link.setFaults({ dropRate: 1 });
    timeline.setTimer(0, CRASH_PRIORITY, () => {
      link.setFaults(faults);
      pair[device].services.storage.setWritesFailing(false);
      restartDevice(device);
    });
  }

  function deleteLog(scopeType: 'all' | 'firstDay' | 'watchDay'): void {
    const watchDate = getLocalDate(watch.services.clock.getNow());
    const [firstDate = watchDate] = phone.runtime.log.listDates();
    const date = scopeType === 'firstDay' ? firstDate : watchDate;
    const scope: LogScope = scopeType === 'all' ? { type: 'all' } : { type: 'day', date };
    const phoneIds = listRecordIds(phone.runtime.log);
    phone.runtime.deleteLog(scope);
    if (storedKeys.has('deletions')) model.addDeletion(scope, phoneIds);
  }

  function runDeviceAction(action: Extract<SyncAction, { device: Device }>): void {
    const { runtime, services } = pair[action.device];
    switch (action.type) {
      case 'edit': {
        const value = runtime.store.getState().settings[action.name];
        runtime.updateSettings({ [action.name]: editValue++ });
        if (storedKeys.has('settings')) supersededEdits.push({ name: action.name, value });
        break;
      }
      case 'setRunning':
        if (action.device === 'phone') phone.runtime.setRunning(action.running);
        else if (action.running) watch.runtime.startMonitoring();
        else watch.runtime.stopMonitoring();
        break;
      case 'crash':
        crashingDevices.add(action.device);
        services.storage.failWritesAfter(action.afterWriteCount);
        break;
      case 'failWrites':
        services.storage.failWritesAfter(action.afterWriteCount);
        break;
      case 'restoreWrites':
        services.storage.setWritesFailing(false);
        break;
      case 'restart':
        if (action.isReboot) services.clock.resetMonotonicClock();
        restartDevice(action.device);
        break;
      case 'shiftClock':
        services.clock.shiftWallClock(action.shiftMs);
        totalShiftMs += Math.abs(action.shiftMs);
    }
  }

  function runAction(action: SyncAction): void {
    storedKeys.clear();
    if ('device' in action) runDeviceAction(action);
    else if (action.type === 'measure') watch.simulateHeartRate(action);
    else if (action.type === 'delete') deleteLog(action.scopeType);
    else if (action.type === 'setLinkStatus') link.setStatus(action.status);
    else {
      faults = action.faults;
      link.setFaults(faults);
    }
  }

  const devices = ['watch', 'phone'] as const;
  devices.forEach((device) =>
    observeWrites(pair[device].services.storage, ({ key, isStored }) => {
      if (isStored) storedKeys.add(key);
      else if (crashingDevices.delete(device)) crashDevice(device);
    }),
  );
  link.setSeed(linkSeed);
  watch.services.clock.shiftWallClock(watchSkewMs);
  watch.runtime.startMonitoring();
  actions.forEach(runAction);

  timeline.advanceBy(0);
  devices.forEach((device) => pair[device].services.storage.setWritesFailing(false));
  link.setFaults({});
  link.setStatus('connected');
  watch.services.sensors.setWrist({ isWorn: false });
  timeline.advanceBy(SETTLE_DURATION_MS);

  return { watch, phone, supersededEdits, ...model.getExpectedIds(clockErrorMs) };
}
