import type { HealthStoreModule } from '../../../modules/health-store';
import type { Logger } from '../platform/logger';
import type { HealthStore } from './healthStore';

export function createHealthStore(nativeModule: HealthStoreModule, logger: Logger): HealthStore {
  function reportFailure(error: unknown): 'failed' {
    logger.logWarning('A Health Connect call failed', error);
    return 'failed';
  }

  return {
    getPermission: () => nativeModule.getPermission().catch(reportFailure),
    requestPermission: () => nativeModule.requestPermission().catch(reportFailure),
    writeHeartRate: (samples) => nativeModule.writeHeartRate(samples).catch(reportFailure),
    openSettings: async () => (await nativeModule.openSettings().catch(reportFailure)) !== 'failed',
  };
}
