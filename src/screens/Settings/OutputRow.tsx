import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionMessage } from '~/components/controls/ActionMessage';
import { SegmentedControl } from '~/components/controls/SegmentedControl';
import { TextButton } from '~/components/controls/TextButton';
import { AppText } from '~/components/primitives/AppText';
import type { AlertKind } from '~/domain/monitor/output';
import { OUTPUT_MODES } from '~/domain/settings';
import { previewAlert } from '~/features/settings/previewAlert';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { spacing } from '~/theme/tokens';

export function OutputRow({ kind }: { kind: AlertKind }) {
  const { t } = useTranslation();
  const runtime = usePhoneRuntime();
  const settingName = `${kind}Output` as const;
  const outputMode = usePhoneState((state) => state.settings[settingName]);
  const { status, runAction } = useAsyncAction(() => previewAlert(runtime, kind));
  const title = t(`settings.output.${kind}.title`);

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <AppText style={styles.title}>{title}</AppText>
        <TextButton
          icon="play"
          label={t('settings.output.tryIt')}
          spokenLabel={t(`settings.output.${kind}.tryIt`)}
          disabled={status === 'pending'}
          onPress={runAction}
        />
      </View>
      <SegmentedControl
        label={title}
        options={OUTPUT_MODES.map((value) => ({
          value,
          label: t(`settings.output.modes.${value}`),
        }))}
        value={outputMode}
        onChange={(mode) => runtime.updateSettings({ [settingName]: mode })}
      />
      {status && (
        <ActionMessage
          text={t(`settings.output.preview.${status}`)}
          isFailure={status === 'watchFailed' || status === 'bothFailed'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
});
