import { SliderRow } from '~/components/controls/SliderRow';
import { SwitchRow } from '~/components/controls/SwitchRow';
import { ListSection } from '~/components/lists/ListSection';
import { describeAdaptiveLimit } from '~/features/settings/presentation';
import { useNumericSetting } from '~/features/settings/useNumericSetting';
import {
  selectDayLimit,
  selectIsLimitReduced,
  selectRestingBpm,
} from '~/features/today/daySelectors';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { ReducedLimitNotice } from './ReducedLimitNotice';

export function LimitSection() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { updateSettings } = usePhoneRuntime();
  const adaptiveLimit = usePhoneState((state) => state.settings.adaptiveLimit);
  const limit = useNumericSetting('limitBpm');
  const offset = useNumericSetting('adaptiveOffsetBpm');
  const restingBpm = usePhoneState(selectRestingBpm);
  const isReduced = usePhoneState(selectIsLimitReduced);
  const dayLimit = usePhoneState(selectDayLimit);
  const hasRestingRate = restingBpm !== null;
  const draftSettings = {
    adaptiveLimit,
    adaptiveOffsetBpm: offset.value,
    limitBpm: limit.value,
    isReduced,
  };

  return (
    <ListSection title={t('settings.sections.limit')}>
      {isReduced && <ReducedLimitNotice valueText={t('common.bpmValue', { bpm: dayLimit })} />}
      <SliderRow
        {...limit}
        hint={adaptiveLimit && hasRestingRate ? t('settings.adaptive.fixedLimitHint') : undefined}
      />
      <SwitchRow
        title={t('settings.adaptive.title')}
        subtitle={describeAdaptiveLimit(draftSettings, restingBpm, localizer)}
        value={adaptiveLimit}
        onChange={(isOn) => updateSettings({ adaptiveLimit: isOn })}
      />
      {/* With a resting rate, the offset can be tuned before it takes effect. */}
      {(adaptiveLimit || hasRestingRate) && <SliderRow {...offset} />}
    </ListSection>
  );
}
