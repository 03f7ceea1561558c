import { createHealthStore } from '~/services/health/healthStoreAdapter';
import { createFakeLogger } from '../../../dev/platform-fake';
import type { HealthStoreModule } from '../../../modules/health-store';

const SAMPLES = [{ recordId: 'watch-1', ts: 60_000, utcOffsetMin: 60, bpm: 72 }];

function createAdapter(nativeModule: Partial<HealthStoreModule>, logger = createFakeLogger()) {
  return createHealthStore(nativeModule as HealthStoreModule, logger);
}

const rejectCall = () => Promise.reject(new Error('API call quota exceeded'));

describe('createHealthStore', () => {
  describe.each(['getPermission', 'requestPermission', 'writeHeartRate'] as const)('%s', (name) => {
    it.each(['refused', 'unavailable', 'updateRequired'])('resolves to %s', async (reply) => {
      const healthStore = createAdapter({ [name]: () => Promise.resolve(reply) });

      expect(await healthStore[name](SAMPLES)).toBe(reply);
    });

    it('maps a rejection to failed', async () => {
      expect(await createAdapter({ [name]: rejectCall })[name](SAMPLES)).toBe('failed');
    });
  });

  it('passes the samples to the native module', async () => {
    const writeHeartRate = jest.fn().mockResolvedValue('written');

    await createAdapter({ writeHeartRate }).writeHeartRate(SAMPLES);

    expect(writeHeartRate).toHaveBeenCalledWith(SAMPLES);
  });

  it('logs a rejection', async () => {
    const logger = createFakeLogger();

    await createAdapter({ writeHeartRate: rejectCall }, logger).writeHeartRate(SAMPLES);

    expect(logger.messages).toEqual(['A Health Connect call failed']);
  });

  it.each([
    [true, () => Promise.resolve()],
    [false, rejectCall],
  ])('resolves openSettings to %s', async (expected, openSettings) => {
    expect(await createAdapter({ openSettings }).openSettings()).toBe(expected);
  });
});
