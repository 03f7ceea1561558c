import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '~/components/cards/Banner';
import { ActionMessage } from '~/components/controls/ActionMessage';
import { Button } from '~/components/controls/Button';
import { SwitchRow } from '~/components/controls/SwitchRow';
import { usePermissionRequest } from '~/features/permissions/usePermissionRequest';
import { usePhoneState } from '~/state/phoneContext';
import { spacing } from '~/theme/tokens';

interface StepsSwitchRowProps {
  title: string;
  subtitle: string;
  /** States what the setting loses without the permission. */
  permissionReason: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The switch of a setting that needs the watch's steps permission. Turning it on requests that. */
export function StepsSwitchRow({
  permissionReason,
  onChange,
  ...switchProps
}: StepsSwitchRowProps) {
  const { t } = useTranslation();
  const isGranted = usePhoneState((state) => state.watchStatus?.permissions.steps === 'granted');
  const { requestPermission, isPending, message } = usePermissionRequest('steps');

  function changeValue(isOn: boolean): void {
    onChange(isOn);
    if (isOn && !isGranted) requestPermission();
  }

  return (
    <>
      <SwitchRow {...switchProps} onChange={changeValue} />
      {switchProps.value && !isGranted && (
        <View style={styles.notice}>
          <Banner
            icon="walk-outline"
            title={t('permissions.banner.stepsTitle')}
            body={permissionReason}
          >
            <Button
              label={t('permissions.allow')}
              disabled={isPending}
              onPress={requestPermission}
            />
            {message && <ActionMessage {...message} />}
          </Banner>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});
