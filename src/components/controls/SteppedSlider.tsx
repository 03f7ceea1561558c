import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Range } from '~/domain/range';
import { useColors } from '~/hooks/useColors';
import { MIN_TOUCH_TARGET_DP } from '~/theme/tokens';
import { StepperButton } from '../primitives/StepperButton';
import { SliderTrack } from './SliderTrack';

const THUMB_SIZE_DP = 22;

export interface SteppedSliderProps {
  /** Names the slider and its buttons for screen readers. */
  label: string;
  value: number;
  /** `value` with its unit. */
  valueText: string;
  range: Range;
  /** Called at each step of a drag or a hold. */
  onChange: (value: number) => void;
  /** Called once with the final value of a tap, a drag or a hold. */
  onRelease: (value: number) => void;
}

/** An integer slider between a − and a + button. */
export function SteppedSlider({
  label,
  value,
  valueText,
  range,
  onChange,
  onRelease,
}: SteppedSliderProps) {
  const colors = useColors();
  const isDraggingRef = useRef(false);
  const stepperProps = { name: label, value, range, onChange, onRelease };

  function startDrag(): void {
    isDraggingRef.current = true;
  }

  function changeValue(nextValue: number): void {
    // TalkBack and keyboards change the value without a drag, so no release follows.
    if (isDraggingRef.current) onChange(nextValue);
    else onRelease(nextValue);
  }

  function endDrag(finalValue: number): void {
    isDraggingRef.current = false;
    onRelease(finalValue);
  }

  return (
    <View style={styles.row}>
      <StepperButton direction="decrease" {...stepperProps} />
      <View style={styles.sliderArea}>
        <SliderTrack fraction={(value - range.min) / (range.max - range.min)} />
        <Slider
          // The native slider does not translate `aria-*` props.
          accessible
          accessibilityRole="adjustable"
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={1}
          onSlidingStart={startDrag}
          onValueChange={changeValue}
          onSlidingComplete={endDrag}
          thumbSize={THUMB_SIZE_DP}
          thumbTintColor={colors.accent}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          style={styles.slider}
        />
      </View>
      <StepperButton direction="increase" {...stepperProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  sliderArea: { flex: 1, justifyContent: 'center' },
  // As a row, the library's wrapper stretches the slider to the full height of the target.
  slider: { flexDirection: 'row', height: MIN_TOUCH_TARGET_DP },
});
