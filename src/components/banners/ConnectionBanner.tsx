import { MS_PER_SEC } from '~/domain/time';
import { presentConnection } from '~/features/connection/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneState } from '~/state/phoneContext';
import { usePhoneNow } from '~/state/usePhoneNow';
import { Banner } from '../cards/Banner';
import { InstallButton } from './InstallButton';

const AGE_REFRESH_INTERVAL_MS = 5 * MS_PER_SEC;

/** Says why the watch cannot be reached. Renders nothing while it can. */
export function ConnectionBanner() {
  const localizer = useLocalizer();
  const status = usePhoneState((state) => state.connectionStatus);
  const isVisible = status !== 'connected' && status !== 'checking';
  // `lastSyncAt` changes with every message, so it is selected only while it is shown.
  const lastSyncAt = usePhoneState((state) => (isVisible ? state.lastSyncAt : null));
  const now = usePhoneNow(isVisible ? AGE_REFRESH_INTERVAL_MS : null);
  if (!isVisible) return null;

  const lastSyncAgeMs = lastSyncAt === null ? null : now.ts - lastSyncAt;
  const { title, body } = presentConnection(status, lastSyncAgeMs, localizer);
  return (
    <Banner icon="watch-outline" title={title} body={body}>
      {status === 'appMissing' && <InstallButton />}
    </Banner>
  );
}
