import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/primitives/AppText';
import { StepperButton } from '~/components/primitives/StepperButton';
import { presentTimeStepper, type QuietHours } from '~/features/alertOptions/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { spacing } from '~/theme/tokens';

/** The stepper's width does not follow its text, so that the buttons stay still during a hold. */
const STEPPER_WIDTH_DP = 200;
/** The largest scale at which a 12-hour time fits between the buttons on a screen of 320 dp. */
const MAX_TIME_SCALE = 1.8;

interface TimeStepperRowProps {
  quietHours: QuietHours;
  boundary: keyof QuietHours;
  onChange: (quietHours: QuietHours) => void;
  onRelease: (quietHours: QuietHours) => void;
}

export function TimeStepperRow({ quietHours, boundary, onChange, onRelease }: TimeStepperRowProps) {
  const { label, valueText, value, range, getQuietHours } = presentTimeStepper(
    quietHours,
    boundary,
    useLocalizer(),
  );
  const buttonProps = {
    name: label,
    value,
    range,
    onChange: (nextValue: number) => onChange(getQuietHours(nextValue)),
    onRelease: (finalValue: number) => onRelease(getQuietHours(finalValue)),
  };

  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={styles.stepper}>
        <StepperButton direction="decrease" {...buttonProps} />
        <AppText
          weight="semibold"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_TIME_SCALE}
          style={styles.time}
        >
          {valueText}
        </AppText>
        <StepperButton direction="increase" {...buttonProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  label: { minWidth: '33%' },
  stepper: { flexGrow: 1, flexBasis: STEPPER_WIDTH_DP, flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1, textAlign: 'center' },
});
