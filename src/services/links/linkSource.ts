import type { Subscribe } from '../platform/emitter';

/** The `lento://` links that the widget, the watch and Health Connect open. */
export interface LinkSource {
  /** Resolves to the link that launched the app, if one did. */
  getInitialUrl: () => Promise<string | null>;
  /** Fires for each link that is opened while the app runs. */
  onOpenUrl: Subscribe<string>;
}
