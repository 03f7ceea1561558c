import { StyleSheet, View } from 'react-native';
import { spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import { SteppedSlider, type SteppedSliderProps } from './SteppedSlider';

interface SliderRowProps extends SteppedSliderProps {
  hint?: string;
}

export function SliderRow({ hint, ...sliderProps }: SliderRowProps) {
  return (
    <View style={styles.row}>
      <View accessible style={styles.heading}>
        <AppText style={styles.label}>{sliderProps.label}</AppText>
        <AppText weight="semibold" aria-live="polite">
          {sliderProps.valueText}
        </AppText>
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
  label: { flexGrow: 1, flexShrink: 1 },
});
