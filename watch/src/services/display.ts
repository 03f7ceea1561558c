import type { Subscribe } from '~/services/platform/emitter';

/** `off` also covers a lit screen that shows another app or the watch face. */
export type ScreenState = 'on' | 'ambient' | 'off';

export interface Display {
  getScreenState: () => ScreenState;
  /** In ambient mode it also fires about once a minute, when the screen may be redrawn. */
  onScreenStateChange: Subscribe<ScreenState>;
  /** Reports that the open app was launched again, as by a tap on its tile or complication. */
  onRelaunch: Subscribe;
  /** Reports a turn of the crown or bezel as a scroll distance in dp; positive scrolls down. */
  onRotaryScroll: Subscribe<number>;
}
