import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PermissionName } from '~/domain/status';
import { PERMISSION_ICONS, PERMISSION_STATUS_STYLES } from '~/features/permissions/presentation';
import { usePermissionRequest } from '~/features/permissions/usePermissionRequest';
import { usePhoneState } from '~/state/phoneContext';
import { MIN_TOUCH_TARGET_DP, spacing } from '~/theme/tokens';
import { StatusPill } from '../cards/StatusPill';
import { ActionMessage } from '../controls/ActionMessage';
import { TextButton } from '../controls/TextButton';
import { IconBadge } from '../lists/IconBadge';
import { ListRow } from '../lists/ListRow';

const BADGE_SIZE_DP = 36;

/** A permission of the watch with its reason and, once the watch has reported it, its status. */
export function PermissionRow({ name }: { name: PermissionName }) {
  const { t } = useTranslation();
  const status = usePhoneState((state) => state.watchStatus?.permissions[name]);
  const { requestPermission, isPending, message } = usePermissionRequest(name);
  const title = t(`permissions.${name}.title`);
  const isMissing = status !== 'granted';

  return (
    <>
      <ListRow
        title={title}
        titleWeight="semibold"
        subtitle={t(`permissions.${name}.reason`)}
        leading={<IconBadge icon={PERMISSION_ICONS[name]} size={BADGE_SIZE_DP} />}
      />
      {status && (
        <View style={styles.details}>
          <View style={styles.status}>
            <StatusPill
              {...PERMISSION_STATUS_STYLES[status]}
              label={t(`permissions.status.${status}`)}
            />
            {isMissing && (
              <TextButton
                label={t('permissions.allow')}
                spokenLabel={t('permissions.allowNamed', { title })}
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
    marginTop: -spacing.xs,
    marginLeft: BADGE_SIZE_DP + spacing.sm,
    paddingBottom: spacing.xs,
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET_DP,
  },
});
