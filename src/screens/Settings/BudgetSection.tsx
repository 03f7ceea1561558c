import { useTranslation } from 'react-i18next';
import { SliderRow } from '~/components/controls/SliderRow';
import { ListSection } from '~/components/lists/ListSection';
import { useNumericSetting } from '~/features/settings/useNumericSetting';

export function BudgetSection() {
  const { t } = useTranslation();
  const budget = useNumericSetting('dailyBudgetMin');
  return (
    <ListSection title={t('settings.sections.budget')} note={t('settings.budgetNote')}>
      <SliderRow {...budget} />
    </ListSection>
  );
}
