import type { DailySummary, LogRecords, LogScope, MonitorEvent, Stored } from '~/domain/records';
import type { Settings } from '~/domain/settings';
import type { WatchStatus } from '~/domain/status';
import type { Subscribe } from '../platform/emitter';
import type { LogReader } from '../storage/logReader';
import type { WatchCommand } from './watchCommand';

/**
 * The watch's settings and log, kept in sync with the phone. No method throws: a failed write or
 * send is reported, and the value in memory still applies.
 */
export interface WatchEndpoint {
  log: LogReader;
  getSettings: () => Settings;
  updateSettings: (changes: Partial<Settings>) => void;
  /** Returns the latest request, from either device, to start or stop monitoring. */
  isRunning: () => boolean;
  setRunning: (running: boolean) => void;
  /** Sends `status` unless it is the same object as the previous one. */
  publishStatus: (status: WatchStatus) => void;
  /** Stores `records` without sending them. Returns their events with ids. */
  saveRecords: (records: LogRecords) => Stored<MonitorEvent>[];
  /** Stores `summary` without sending it. */
  saveSummary: (summary: DailySummary) => void;
  /** Sends what has been stored so far, batch by batch, until the phone has acknowledged it. */
  sendRecords: () => void;
  /** Erases the days that the watch no longer keeps. */
  applyRetention: () => void;
  /** Returns when `handleDeadline` is next due, on the monotonic clock. */
  getNextDeadline: () => number | null;
  handleDeadline: () => void;
  /** Fires after each message and each change of the connection. */
  onRemoteChange: Subscribe;
  onCommand: Subscribe<WatchCommand>;
  /** Fires after a deletion that the phone requested has been applied. */
  onLogDelete: Subscribe<LogScope>;
  dispose: () => void;
}
