import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MS_PER_SEC } from '~/domain/time';
import { PillButton } from '../../components/PillButton';
import { useWatchRuntime } from '../../state/watchContext';

const ENABLE_DELAY_MS = 3 * MS_PER_SEC;

/** Starts disabled, so that a late or double tap meant to snooze cannot end monitoring. */
export function StopButton() {
  const { t } = useTranslation();
  const { stopMonitoring } = useWatchRuntime();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <PillButton
      label={t('watch.live.stop')}
      icon="stop"
      variant="neutral"
      disabled={!isEnabled}
      onPress={stopMonitoring}
    />
  );
}
