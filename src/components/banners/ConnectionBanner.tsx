import { MS_PER_SEC } from '~/domain/time';
import { presentConnection } from '~/features/connection/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNow } from '~/hooks/useNow';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import type { PhoneState } from '~/state/phoneCore';
import { Banner } from '../cards/Banner';
import { InstallButton } from './InstallButton';

const AGE_REFRESH_INTERVAL_MS = 5 * MS_PER_SEC;

function isDisconnected({ connectionStatus }: PhoneState): boolean {
  return connectionStatus !== 'connected' && connectionStatus !== 'checking';
}

/** Says why the watch cannot be reached. Renders nothing while it can. */
export function ConnectionBanner() {
  const localizer = useLocalizer();
  const { clock } = usePhoneRuntime().services;
  const status = usePhoneState((state) => state.connectionStatus);
  const isVisible = usePhoneState(isDisconnected);
  // `lastSyncAt` changes with every message, so it is selected only while it is shown.
  const lastSyncAt = usePhoneState((state) => (isVisible ? state.lastSyncAt : null));
  const now = useNow(clock, lastSyncAt === null ? null : AGE_REFRESH_INTERVAL_MS);
  if (!isVisible) return null;

  const lastSyncAgeMs = lastSyncAt === null ? null : now.ts - lastSyncAt;
  const { title, body } = presentConnection(status, lastSyncAgeMs, localizer);
  return (
    <Banner icon="watch-outline" title={title} body={body}>
      {status === 'appMissing' && <InstallButton />}
    </Banner>
  );
}
