import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '~/components/controls/SwitchRow';
import { PermissionBanner } from '~/components/permissions/PermissionBanner';
import { usePermissionRequest } from '~/features/permissions/usePermissionRequest';
import { usePhoneState } from '~/state/phoneContext';
import { spacing } from '~/theme/tokens';

interface StepsSwitchRowProps {
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The switch of a setting that needs the watch's steps permission. Turning it on requests that. */
export function StepsSwitchRow({ onChange, ...switchProps }: StepsSwitchRowProps) {
  const isGranted = usePhoneState((state) => state.watchStatus?.permissions.steps === 'granted');
  const request = usePermissionRequest('steps');

  function changeValue(isOn: boolean): void {
    onChange(isOn);
    if (isOn && !isGranted) request.requestPermission();
  }

  return (
    <>
      <SwitchRow {...switchProps} onChange={changeValue} />
      {switchProps.value && !isGranted && (
        <View style={styles.notice}>
          <PermissionBanner name="steps" request={request} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});
