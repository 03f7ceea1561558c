import { useStore } from 'zustand';
import { SwitchRow } from '~/components/controls/SwitchRow';
import { ListSection } from '~/components/lists/ListSection';
import { MS_PER_MIN } from '~/domain/time';
import { presentHealthSubtitle } from '~/features/health/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { usePhoneNow } from '~/state/usePhoneNow';
import { HealthNotice } from './HealthNotice';

export function HealthSection() {
  const localizer = useLocalizer();
  const { healthSync } = usePhoneRuntime();
  const isEnabled = usePhoneState((state) => state.settings.healthSync);
  const { isRequesting, progress, problem } = useStore(healthSync.store);
  const lastWriteAt = progress?.lastWriteAt ?? null;
  const nowTs = usePhoneNow(lastWriteAt === null ? null : MS_PER_MIN).ts;

  return (
    <>
      <ListSection title={localizer.t('health.section')}>
        <SwitchRow
          title={localizer.t('health.toggle')}
          subtitle={presentHealthSubtitle(
            { isEnabled, isRequesting, lastWriteAt, nowTs },
            localizer,
          )}
          value={isEnabled}
          disabled={isRequesting}
          onChange={(isOn) => (isOn ? void healthSync.enableSync() : healthSync.disableSync())}
        />
      </ListSection>
      {problem !== null && <HealthNotice problem={problem} />}
    </>
  );
}
