import type { Logger } from '~/services/platform/logger';
import type { WatchSurfacesModule } from '../../modules/watch-surfaces';
import type { Snapshot, Surfaces } from './surfaces';

/** Logs a failure instead of throwing it, because monitoring does not depend on these surfaces. */
export function createSurfaces(
  watchSurfaces: Pick<WatchSurfacesModule, keyof Surfaces>,
  logger: Logger,
): Surfaces {
  function publishSnapshot(functionName: keyof Surfaces, snapshot: Snapshot<unknown>): void {
    try {
      watchSurfaces[functionName](JSON.stringify(snapshot));
    } catch (error) {
      logger.logError(`${functionName} failed`, error);
    }
  }

  return {
    updateTile: (snapshot) => publishSnapshot('updateTile', snapshot),
    updateComplication: (snapshot) => publishSnapshot('updateComplication', snapshot),
  };
}
