import { createDisplay } from '~watch/services/displayAdapter';
import { createFakeEventModule } from '../../support/createFakeEventModule';

function setUpDisplay() {
  const watchDisplay = { ...createFakeEventModule(), getScreenState: () => 'ambient' as const };
  return { watchDisplay, display: createDisplay(watchDisplay), handler: jest.fn() };
}

describe('createDisplay', () => {
  it('reads the screen state from the module', () => {
    const { display } = setUpDisplay();

    expect(display.getScreenState()).toBe('ambient');
  });

  describe.each([
    ['onScreenStateChange', { screenState: 'on' }, ['on']],
    ['onRotaryScroll', { distanceDp: -12.5 }, [-12.5]],
    ['onRelaunch', {}, []],
  ] as const)('%s', (eventName, event, expectedArguments) => {
    it('passes the value of the event to the handler', () => {
      const { watchDisplay, display, handler } = setUpDisplay();
      display[eventName](handler);

      watchDisplay.sendEvent(eventName, event);

      expect(handler.mock.calls).toEqual([expectedArguments]);
    });

    it('does not call a handler that has unsubscribed', () => {
      const { watchDisplay, display, handler } = setUpDisplay();
      const unsubscribe = display[eventName](handler);

      unsubscribe();
      watchDisplay.sendEvent(eventName, event);

      expect(handler).not.toHaveBeenCalled();
    });
  });
});
