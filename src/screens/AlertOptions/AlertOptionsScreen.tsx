import { useTranslation } from 'react-i18next';
import { PendingChangesBar } from '~/components/banners/PendingChangesBar';
import { StorageProblemBar } from '~/components/banners/StorageProblemBar';
import { SwitchRow } from '~/components/controls/SwitchRow';
import { DetailScreen } from '~/components/layout/DetailScreen';
import { ListSection } from '~/components/lists/ListSection';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { QuietHoursSection } from './QuietHoursSection';

const STATUS_VIBRATION_NAMES = ['recovery', 'budget'] as const;

export function AlertOptionsScreen() {
  const { t } = useTranslation();
  const { updateSettings } = usePhoneRuntime();
  const { isAlarmEnabled, isHysteresisEnabled, statusVibrations } = usePhoneState(
    (state) => state.settings,
  );
  const footer = (
    <>
      <PendingChangesBar />
      <StorageProblemBar />
    </>
  );

  return (
    <DetailScreen title={t('alertOptions.title')} footer={footer}>
      <QuietHoursSection />
      <ListSection title={t('alertOptions.sections.escalation')}>
        <SwitchRow
          title={t('alertOptions.alarmDisabled.title')}
          subtitle={t('alertOptions.alarmDisabled.subtitle')}
          value={!isAlarmEnabled}
          onChange={(isOn) => updateSettings({ isAlarmEnabled: !isOn })}
        />
        <SwitchRow
          title={t('alertOptions.hysteresis.title')}
          subtitle={t('alertOptions.hysteresis.subtitle')}
          value={isHysteresisEnabled}
          onChange={(isOn) => updateSettings({ isHysteresisEnabled: isOn })}
        />
      </ListSection>
      <ListSection
        title={t('alertOptions.sections.statusVibrations')}
        note={t('alertOptions.statusVibrations.note')}
      >
        {STATUS_VIBRATION_NAMES.map((name) => (
          <SwitchRow
            key={name}
            title={t(`alertOptions.statusVibrations.${name}.title`)}
            subtitle={t(`alertOptions.statusVibrations.${name}.subtitle`)}
            value={statusVibrations[name]}
            onChange={(isOn) =>
              updateSettings({ statusVibrations: { ...statusVibrations, [name]: isOn } })
            }
          />
        ))}
      </ListSection>
    </DetailScreen>
  );
}
