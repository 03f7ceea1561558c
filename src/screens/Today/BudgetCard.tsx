import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '~/components/cards/Card';
import { CardTitle } from '~/components/cards/CardTitle';
import { KeyFigure } from '~/components/charts/KeyFigure';
import { AppText } from '~/components/primitives/AppText';
import { presentBudget } from '~/features/today/budget';
import { selectConfirmedDayValues } from '~/features/today/daySelectors';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useFocusedState } from '~/state/useFocusedState';
import { spacing } from '~/theme/tokens';
import { BudgetGauge } from './BudgetGauge';

export function BudgetCard() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { remaining, usage, fraction, tone } = useFocusedState(
    useShallow((state) =>
      presentBudget(
        selectConfirmedDayValues(state).budgetMin,
        state.today.summary?.minutesAbove ?? 0,
        localizer,
      ),
    ),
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
