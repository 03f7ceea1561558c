import { useTranslation } from 'react-i18next';
import { SliderRow } from '~/components/controls/SliderRow';
import { ListSection } from '~/components/lists/ListSection';
import { getBaseLimit } from '~/domain/monitor/limit';
import { useNumericSetting } from '~/features/settings/useNumericSetting';
import { useRestingBpm } from '~/features/settings/useRestingBpm';
import { usePhoneState } from '~/state/phoneContext';
import { EscalationPreview } from './EscalationPreview';

export function EscalationSection() {
  const { t } = useTranslation();
  const restingBpm = useRestingBpm();
  const limitBpm = usePhoneState((state) => getBaseLimit(state.settings, restingBpm));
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
      />
      <SliderRow {...delay} />
      <SliderRow {...interval} />
      <SliderRow {...nudgeCount} />
      <SliderRow {...snooze} />
    </ListSection>
  );
}
