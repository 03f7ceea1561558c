import { MS_PER_MIN } from '~/domain/time';
import type { DeviceClockModule } from '../../../modules/device-clock';
import type { Clock } from './clock';

/** Reads Android's clocks, because Hermes keeps its UTC offset across a time-zone change. */
export function createClock(deviceClock: Pick<DeviceClockModule, 'readClocks'>): Clock {
  return {
    getNow() {
      const { epochMs, utcOffsetMs, elapsedRealtimeMs } = deviceClock.readClocks();
      return {
        ts: epochMs,
        utcOffsetMin: utcOffsetMs / MS_PER_MIN,
        monotonicMs: elapsedRealtimeMs,
      };
    },
  };
}
