import type { ZonedTime } from '~/domain/time';

export interface HeartRateSample extends ZonedTime {
  /** Samples with the same id form one record, which replaces any shorter record of that id. */
  recordId: string;
  bpm: number;
}

/**
 * Why a call had no effect.
 * - `refused`: the permission is not granted.
 * - `unavailable`: this phone or user profile cannot run Health Connect.
 * - `updateRequired`: Health Connect is missing, disabled or outdated.
 * - `failed`: a transient error, such as an exhausted quota.
 */
export type HealthFailure = 'refused' | 'unavailable' | 'updateRequired' | 'failed';

export type HealthPermission = 'granted' | HealthFailure;

/** `invalid` means that a record broke a rule of the store, so a retry would fail again. */
export type HealthWriteResult = 'written' | 'invalid' | HealthFailure;

/** The phone's health data store. No method rejects. */
export interface HealthStore {
  /** Reads the permission without showing a dialog. */
  getPermission: () => Promise<HealthPermission>;
  requestPermission: () => Promise<HealthPermission>;
  /** Writes all of `samples` or none. */
  writeHeartRate: (samples: HeartRateSample[]) => Promise<HealthWriteResult>;
  /** Opens Health Connect's settings, or its store listing while an update is required. */
  openSettings: () => Promise<boolean>;
}
