import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { MS_PER_SEC } from '~/domain/time';
import type { Timeline } from '../../dev/timeline';

/** Advances `timeline` by one second, in which the link delivers its messages. */
export async function deliverMessages(timeline: Timeline): Promise<void> {
  await act(async () => timeline.advanceBy(MS_PER_SEC));
}

export async function pressControl(
  role: 'button' | 'radio' | 'switch' | 'tab' | RegExp,
  name: string,
) {
  await fireEventAsync.press(screen.getByRole(role, { name }));
}

export function pressAndroidBack(): void {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function getSlider(name: string) {
  return screen.getByRole('adjustable', { name });
}

/** Drags a slider through `values` and returns the function that releases it at the last one. */
export function dragSlider(name: string, values: number[]) {
  const slider = getSlider(name);
  const fireSliderEvent = (eventName: string, value?: number) =>
    fireEvent(slider, eventName, { nativeEvent: { value } });

  fireSliderEvent('RNCSliderSlidingStart');
  values.forEach((value) => fireSliderEvent('RNCSliderValueChange', value));
  return () => fireSliderEvent('RNCSliderSlidingComplete', values.at(-1));
}

export function setSlider(name: string, value: number): void {
  const releaseSlider = dragSlider(name, [value]);
  releaseSlider();
}
