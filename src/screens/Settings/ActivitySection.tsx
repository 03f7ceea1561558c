import { useTranslation } from 'react-i18next';
import { SliderRow } from '~/components/controls/SliderRow';
import { ListSection } from '~/components/lists/ListSection';
import { useNumericSetting } from '~/features/settings/useNumericSetting';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { StepsSwitchRow } from './StepsSwitchRow';

export function ActivitySection() {
  const { t } = useTranslation();
  const { updateSettings } = usePhoneRuntime();
  const activityAware = usePhoneState((state) => state.settings.activityAware);
  const margin = useNumericSetting('activityMarginBpm');
  const extraDelay = useNumericSetting('activityExtraDelaySec');

  return (
    <ListSection title={t('settings.sections.activity')}>
      <StepsSwitchRow
        title={t('settings.activity.title')}
        subtitle={t('settings.activity.subtitle')}
        value={activityAware}
        onChange={(isOn) => updateSettings({ activityAware: isOn })}
      />
      {activityAware && <SliderRow {...margin} />}
      {activityAware && <SliderRow {...extraDelay} />}
    </ListSection>
  );
}
