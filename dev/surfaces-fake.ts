import { createEmitter } from '~/services/platform/emitter';
import type { ComplicationContent, Snapshot, TileContent } from '~watch/services/surfaces';

function createFakeSurface<Content>() {
  const updates = createEmitter();
  let latestSnapshot: Snapshot<Content> | null = null;

  return {
    setSnapshot: (snapshot: Snapshot<Content>) => {
      latestSnapshot = snapshot;
      updates.emit();
    },
    /** Returns what Android would show at `ts`, or null before the first snapshot. */
    getContent: (ts: number): Content | null => {
      if (latestSnapshot === null) return null;
      const { current, stale, validFromTs, expiryTs } = latestSnapshot;
      return ts >= validFromTs && ts < expiryTs ? current : stale;
    },
    onUpdate: updates.subscribe,
  };
}

export type FakeSurface<Content> = ReturnType<typeof createFakeSurface<Content>>;

/** A `Surfaces` that keeps the latest snapshot of each surface. */
export function createFakeSurfaces() {
  const tile = createFakeSurface<TileContent>();
  const complication = createFakeSurface<ComplicationContent>();
  return {
    tile,
    complication,
    updateTile: tile.setSnapshot,
    updateComplication: complication.setSnapshot,
  };
}
