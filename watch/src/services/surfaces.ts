/** Colours are `#RRGGBB`. */
export interface TileContent {
  /** In quiet time, two lines and an icon that replace the title. */
  quietNotice?: { title: string; detail: string };
  bpmText: string;
  /** Empty without a reading. */
  unitText: string;
  statusText: string;
  statusColor: string;
  /** Follows `statusText` on its line: the time of the reading, or empty without a reading. */
  statusSuffix: string;
  /** The part of today's budget that is left, from 0 to 1. Null hides the gauge. */
  budgetFraction: number | null;
  footerText: string;
  /** What a screen reader says. */
  description: string;
}

export interface ComplicationContent {
  text: string;
  /** In quiet time, a title of at most 7 characters that comes with the quiet icon. */
  quietTitle?: string;
  /** From 0 to `rangeMax`. */
  rangeValue: number;
  rangeMax: number;
  description: string;
}

/**
 * Android shows `current` from `validFromTs` until just before `expiryTs`, and `stale` at any other
 * time. It switches without running the app. Times are epoch milliseconds.
 */
export interface Snapshot<Content> {
  current: Content;
  stale: Content;
  validFromTs: number;
  expiryTs: number;
}

/** Each call stores the snapshot and asks Android to redraw, so the caller limits the rate. */
export interface Surfaces {
  updateTile: (snapshot: Snapshot<TileContent>) => void;
  updateComplication: (snapshot: Snapshot<ComplicationContent>) => void;
}
