import type { WatchDisplayModule } from '../../modules/watch-display';
import type { Display } from './display';

export function createDisplay(
  watchDisplay: Pick<WatchDisplayModule, 'getScreenState' | 'addListener'>,
): Display {
  return {
    getScreenState: () => watchDisplay.getScreenState(),
    onScreenStateChange(handler) {
      const subscription = watchDisplay.addListener('onScreenStateChange', (event) =>
        handler(event.screenState),
      );
      return () => subscription.remove();
    },
    onRotaryScroll(handler) {
      const subscription = watchDisplay.addListener('onRotaryScroll', (event) =>
        handler(event.distanceDp),
      );
      return () => subscription.remove();
    },
    onRelaunch(handler) {
      const subscription = watchDisplay.addListener('onRelaunch', () => handler());
      return () => subscription.remove();
    },
  };
}
