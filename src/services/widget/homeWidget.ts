import type { Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';

/** A current reading, or a message in its place. */
export type WidgetBody =
  | { type: 'reading'; bpm: string; unit: string; time: string }
  | { type: 'message'; title: string; detail: string };

export interface WidgetContent {
  status: { label: string; icon: IconName; tone: Tone };
  body: WidgetBody;
  accessibilityLabel: string;
}

/** Everything that the widget needs to stay correct while JavaScript is not running. */
export interface WidgetSnapshot {
  content: WidgetContent;
  /** Outside this period of epoch milliseconds, `staleContent` is shown. Null when nothing ages. */
  expiry: { validFromTs: number; expiryTs: number; staleContent: WidgetContent } | null;
}

export interface HomeWidget {
  /** Replaces the stored snapshot and redraws every widget on the home screen. */
  showSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}
