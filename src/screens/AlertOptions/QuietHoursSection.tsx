import { useState } from 'react';
import { SwitchRow } from '~/components/controls/SwitchRow';
import { ListSection } from '~/components/lists/ListSection';
import {
  DEFAULT_QUIET_HOURS,
  describeQuietHours,
  type QuietHours,
} from '~/features/alertOptions/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { TimeStepperRow } from './TimeStepperRow';

/** A hold changes only a draft, and its release saves and syncs the times once. */
export function QuietHoursSection() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { updateSettings } = usePhoneRuntime();
  const savedHours = usePhoneState((state) => state.settings.quietHours);
  const [draftHours, setDraftHours] = useState<QuietHours | null>(null);
  const [previousHours, setPreviousHours] = useState(DEFAULT_QUIET_HOURS);
  const quietHours = draftHours ?? savedHours;

  function saveHours(finalHours: QuietHours | null): void {
    updateSettings({ quietHours: finalHours, skippedQuietHoursDate: null });
    setDraftHours(null);
  }

  function setEnabled(isEnabled: boolean): void {
    if (savedHours !== null) setPreviousHours(savedHours);
    saveHours(isEnabled ? previousHours : null);
  }

  const handlers = { onChange: setDraftHours, onRelease: saveHours };

  return (
    <ListSection
      title={t('alertOptions.sections.quietHours')}
      note={t('alertOptions.quietHours.note')}
    >
      <SwitchRow
        title={t('alertOptions.quietHours.title')}
        subtitle={describeQuietHours(savedHours, localizer)}
        value={savedHours !== null}
        onChange={setEnabled}
      />
      {quietHours && <TimeStepperRow quietHours={quietHours} boundary="startMin" {...handlers} />}
      {quietHours && <TimeStepperRow quietHours={quietHours} boundary="endMin" {...handlers} />}
    </ListSection>
  );
}
