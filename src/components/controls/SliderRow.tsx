import { StyleSheet, View } from 'react-native';
import { spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import { SteppedSlider, type SteppedSliderProps } from './SteppedSlider';

interface SliderRowProps extends SteppedSliderProps {
  /** Reserves the value's width, so that a change never wraps the row and moves its buttons. */
  widestValueText: string;
  hint?: string;
}

export function SliderRow({ widestValueText, hint, ...sliderProps }: SliderRowProps) {
  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={styles.heading}>
        <AppText style={styles.label}>{sliderProps.label}</AppText>
        <View style={styles.value}>
          <AppText weight="semibold">{sliderProps.valueText}</AppText>
          <AppText weight="semibold" aria-hidden style={styles.spacer}>
            {widestValueText}
          </AppText>
        </View>
      </View>
      <SteppedSlider {...sliderProps} />
      {hint !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  label: { flexGrow: 1, flexBasis: '55%' },
  value: { marginLeft: 'auto', alignItems: 'flex-end' },
  spacer: { height: 0, opacity: 0, overflow: 'hidden' },
});
