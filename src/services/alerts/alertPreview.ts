import type { AlertKind, OutputChannels } from '~/domain/monitor/output';

/** Plays a sample of an alert on the phone, for "Try it". */
export interface AlertPreview {
  playAlert: (kind: AlertKind, channels: OutputChannels) => Promise<void>;
}
