import { Button } from '~/components/controls/Button';
import { OutcomeMessage } from '~/components/sheets/OutcomeMessage';
import type { LogScope } from '~/domain/records';
import { presentDeleteResult } from '~/features/deleteLog/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneState } from '~/state/phoneContext';

export function DeleteResult({ scope, onClose }: { scope: LogScope; onClose: () => void }) {
  const localizer = useLocalizer();
  const hasPendingDelete = usePhoneState((state) => state.hasPendingDelete);
  const isConnected = usePhoneState((state) => state.connectionStatus === 'connected');
  const result = presentDeleteResult(scope, { hasPendingDelete, isConnected }, localizer);

  return (
    <>
      <OutcomeMessage {...result} />
      <Button label={localizer.t('common.done')} onPress={onClose} />
    </>
  );
}
