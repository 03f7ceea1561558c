import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '~/components/controls/BackButton';
import { contentStyles } from '~/components/layout/contentStyles';
import { useColors } from '~/hooks/useColors';
import { FIRST_RUN_STEPS, type FirstRunStep } from '~/navigation/routes';
import { radii, spacing } from '~/theme/tokens';

export function StepProgress({ step }: { step: FirstRunStep }) {
  const { t } = useTranslation();
  const colors = useColors();
  const stepNumber = FIRST_RUN_STEPS.indexOf(step) + 1;

  return (
    <View style={[contentStyles.column, contentStyles.topBar]}>
      {stepNumber > 1 && <BackButton />}
      <View
        accessible
        role="progressbar"
        aria-label={t('firstRun.progress', { stepNumber, stepCount: FIRST_RUN_STEPS.length })}
        aria-valuemin={0}
        aria-valuemax={FIRST_RUN_STEPS.length}
        aria-valuenow={stepNumber}
        style={styles.segments}
      >
        {FIRST_RUN_STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              { backgroundColor: index < stepNumber ? colors.accent : colors.border },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flex: 1, flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xxs },
  segment: { flex: 1, height: 4, borderRadius: radii.round },
});
