import { useTranslation } from 'react-i18next';
import type { PermissionName } from '~/domain/status';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { usePhoneRuntime } from '~/state/phoneContext';
import { requestWatchPermission } from './requestWatchPermission';

/** Returns the function that requests `name` on the watch, and the message about that request. */
export function usePermissionRequest(name: PermissionName) {
  const { t } = useTranslation();
  const runtime = usePhoneRuntime();
  const { status, runAction } = useAsyncAction(() => requestWatchPermission(runtime, name));
  return {
    requestPermission: runAction,
    isPending: status === 'pending',
    message: status && { text: t(`permissions.request.${status}`), isFailure: status === 'failed' },
  };
}

export type PermissionRequest = ReturnType<typeof usePermissionRequest>;
