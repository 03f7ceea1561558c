import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { ListSection } from '~/components/lists/ListSection';
import { PermissionRow } from '~/components/permissions/PermissionRow';
import { listMissingPermissions } from '~/domain/permissions';
import type { PermissionName } from '~/domain/status';
import { usePhoneState } from '~/state/phoneContext';
import type { PhoneState } from '~/state/phoneCore';

/** Leaves out `steps`, which is shown beside the switch that needs it. */
function selectMissingPermissions({ watchStatus, settings }: PhoneState): PermissionName[] {
  if (watchStatus === null) return [];
  return listMissingPermissions(watchStatus.permissions, settings).filter(
    (name) => name !== 'steps',
  );
}

export function PermissionsSection() {
  const { t } = useTranslation();
  const missingNames = usePhoneState(useShallow(selectMissingPermissions));
  if (missingNames.length === 0) return null;

  return (
    <ListSection title={t('settings.sections.permissions')}>
      {missingNames.map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
    </ListSection>
  );
}
