import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PermissionName } from '~/domain/status';
import { PERMISSION_ICONS, PERMISSION_STATUS_STYLES } from '~/features/permissions/presentation';
import { usePermissionRequest } from '~/features/permissions/usePermissionRequest';
import { usePhoneState } from '~/state/phoneContext';
import { spacing } from '~/theme/tokens';
import { StatusPill } from '../cards/StatusPill';
import { ActionMessage } from '../controls/ActionMessage';
import { Button } from '../controls/Button';
import { BADGE_SIZE_DP } from '../lists/IconBadge';
import { InfoRow } from '../lists/InfoRow';

/** A permission of the watch with its reason and, once the watch has reported it, its status. */
export function PermissionRow({ name }: { name: PermissionName }) {
  const { t } = useTranslation();
  const status = usePhoneState((state) => state.watchStatus?.permissions[name]);
  const { requestPermission, isPending, message } = usePermissionRequest(name);
  const title = t(`permissions.${name}.title`);
  const isMissing = status !== 'granted';

  return (
    <>
      <InfoRow icon={PERMISSION_ICONS[name]} title={title} body={t(`permissions.${name}.reason`)} />
      {status && (
        <View style={styles.details}>
          <View style={styles.status}>
            <StatusPill
              {...PERMISSION_STATUS_STYLES[status]}
              label={t(`permissions.status.${status}`)}
            />
            {isMissing && (
              <Button
                isCompact
                label={t('permissions.allow')}
                spokenLabel={t('permissions.allowSpoken', { title })}
                disabled={isPending}
                onPress={requestPermission}
              />
            )}
          </View>
          {isMissing && message && <ActionMessage {...message} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.xs,
    marginTop: -spacing.xxs,
    marginLeft: BADGE_SIZE_DP + spacing.sm,
    paddingBottom: spacing.sm,
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
