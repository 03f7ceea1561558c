import { useStore } from 'zustand';
import { SwitchRow } from '~/components/controls/SwitchRow';
import { ListGroup } from '~/components/lists/ListGroup';
import { SectionHeader } from '~/components/lists/SectionHeader';
import { MS_PER_MIN } from '~/domain/time';
import { presentHealthSubtitle } from '~/features/health/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNow } from '~/hooks/useNow';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { HealthNotice } from './HealthNotice';

export function HealthSection() {
  const localizer = useLocalizer();
  const { healthSync, services } = usePhoneRuntime();
  const isEnabled = usePhoneState((state) => state.settings.healthSync);
  const { isRequesting, progress, problem } = useStore(healthSync.store);
  const lastWriteAt = progress?.lastWriteAt ?? null;
  const nowTs = useNow(services.clock, lastWriteAt === null ? null : MS_PER_MIN).ts;

  return (
    <>
      <SectionHeader title={localizer.t('health.section')} />
      <ListGroup>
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
      </ListGroup>
      {problem !== null && <HealthNotice problem={problem} />}
    </>
  );
}
