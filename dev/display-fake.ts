import { createEmitter } from '~/services/platform/emitter';
import type { ScreenState } from '~watch/services/display';

/** A `Display` that starts with the screen off. */
export function createFakeDisplay() {
  const screenStates = createEmitter<ScreenState>();
  const rotaryScrolls = createEmitter<number>();
  const relaunches = createEmitter();
  let screenState: ScreenState = 'off';

  return {
    getScreenState: () => screenState,
    onScreenStateChange: screenStates.subscribe,
    onRotaryScroll: rotaryScrolls.subscribe,
    onRelaunch: relaunches.subscribe,
    relaunchApp: relaunches.emit,
    setScreenState: (nextScreenState: ScreenState) => {
      screenState = nextScreenState;
      screenStates.emit(screenState);
    },
    rotateCrown: rotaryScrolls.emit,
  };
}
