import { SliderRow } from '~/components/controls/SliderRow';
import { ListSection } from '~/components/lists/ListSection';
import { useNumericSetting } from '~/features/settings/useNumericSetting';
import { selectDayBudgetMin, selectIsLimitReduced } from '~/features/today/daySelectors';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneState } from '~/state/phoneContext';
import { ReducedLimitNotice } from './ReducedLimitNotice';

export function BudgetSection() {
  const { t, formatMinutes } = useLocalizer();
  const isReduced = usePhoneState(selectIsLimitReduced);
  const dayBudgetMin = usePhoneState(selectDayBudgetMin);
  const budget = useNumericSetting('dailyBudgetMin');
  return (
    <ListSection title={t('settings.sections.budget')} note={t('settings.budgetNote')}>
      {isReduced && <ReducedLimitNotice valueText={formatMinutes(dayBudgetMin)} />}
      <SliderRow {...budget} />
    </ListSection>
  );
}
