import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '~/components/cards/Card';
import { CardTitle } from '~/components/cards/CardTitle';
import { KeyFigure } from '~/components/charts/KeyFigure';
import { AppText } from '~/components/primitives/AppText';
import { presentTodayBudget } from '~/features/today/budget';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneRuntime } from '~/state/phoneContext';
import { useFocusedState } from '~/state/useFocusedState';
import { spacing } from '~/theme/tokens';
import { BudgetGauge } from './BudgetGauge';

export function BudgetCard() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { utcOffsetMin } = usePhoneRuntime().services.clock.getNow();
  const { remaining, usage, fraction, tone } = useFocusedState(
    useShallow((state) => presentTodayBudget(state, utcOffsetMin, localizer)),
  );
  const isOverBudget = tone === 'alert';

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('today.budget.title')}
      aria-valuetext={t('today.budget.spokenValue', { remaining, usage })}
      style={styles.card}
    >
      <CardTitle icon="hourglass-outline" title={t('today.budget.title')} />
      <View style={styles.figures}>
        <KeyFigure text={remaining} />
        <AppText
          variant="secondary"
          weight={isOverBudget ? 'semibold' : 'regular'}
          color={isOverBudget ? 'alert' : 'textMuted'}
        >
          {usage}
        </AppText>
      </View>
      <BudgetGauge fraction={fraction} tone={tone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
