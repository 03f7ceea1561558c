import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SliderRow } from '~/components/controls/SliderRow';
import { LinkRow } from '~/components/lists/LinkRow';
import { ListSection } from '~/components/lists/ListSection';
import { useNumericSetting } from '~/features/settings/useNumericSetting';
import { selectDayLimit } from '~/features/today/daySelectors';
import type { TabScreenProps } from '~/navigation/routes';
import { usePhoneState } from '~/state/phoneContext';
import { EscalationPreview } from './EscalationPreview';

export function EscalationSection() {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Settings'>['navigation']>();
  const limitBpm = usePhoneState(selectDayLimit);
  const isAlarmEnabled = usePhoneState((state) => state.settings.isAlarmEnabled);
  const delay = useNumericSetting('delaySec');
  const interval = useNumericSetting('nudgeIntervalSec');
  const nudgeCount = useNumericSetting('nudgesBeforeAlarm');
  const snooze = useNumericSetting('snoozeMin');

  return (
    <ListSection title={t('settings.sections.escalation')}>
      <EscalationPreview
        limitBpm={limitBpm}
        delaySec={delay.value}
        nudgeIntervalSec={interval.value}
        nudgesBeforeAlarm={nudgeCount.value}
        isAlarmEnabled={isAlarmEnabled}
      />
      <SliderRow {...delay} />
      <SliderRow {...interval} />
      {isAlarmEnabled && <SliderRow {...nudgeCount} />}
      <SliderRow {...snooze} />
      <LinkRow
        icon="volume-low-outline"
        title={t('alertOptions.title')}
        subtitle={t('alertOptions.summary')}
        onPress={() => navigation.navigate('AlertOptions')}
      />
    </ListSection>
  );
}
