import { useTranslation } from 'react-i18next';
import { getRemainingBudgetMin } from '~/domain/monitor/budget';
import { WatchText } from '../../components/WatchText';
import { useVisibleState } from '../../state/useVisibleState';

export function BudgetLine() {
  const { t } = useTranslation();
  const remainingMin = useVisibleState((state) => getRemainingBudgetMin(state.summary));
  return (
    <WatchText variant="label" color={remainingMin === 0 ? 'warningText' : 'text'}>
      {t('monitor.minutesLeft', { count: remainingMin })}
    </WatchText>
  );
}
