import { RadioRow } from '~/components/controls/RadioRow';
import { ListSection } from '~/components/lists/ListSection';
import { SAMPLING_MODES } from '~/domain/settings';
import { presentSamplingMode } from '~/features/settings/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { StepsSwitchRow } from './StepsSwitchRow';

export function SamplingSection() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { updateSettings } = usePhoneRuntime();
  const selectedMode = usePhoneState((state) => state.settings.samplingMode);
  const isTriggered = usePhoneState((state) => state.settings.isTriggeredSamplingEnabled);

  return (
    <ListSection title={t('settings.sections.sampling')} note={t('settings.sampling.note')}>
      {SAMPLING_MODES.map((samplingMode) => (
        <RadioRow
          key={samplingMode}
          {...presentSamplingMode(samplingMode, localizer)}
          isSelected={samplingMode === selectedMode}
          onSelect={() => updateSettings({ samplingMode })}
        />
      ))}
      <StepsSwitchRow
        title={t('settings.sampling.triggered.title')}
        subtitle={t('settings.sampling.triggered.subtitle')}
        value={isTriggered}
        onChange={(isOn) => updateSettings({ isTriggeredSamplingEnabled: isOn })}
      />
    </ListSection>
  );
}
