import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StepperButton } from '~/components/primitives/StepperButton';
import { NUMERIC_SETTINGS } from '~/domain/settings';
import { useLocalizer } from '~/hooks/useLocalizer';
import { MIN_TOUCH_TARGET_DP } from '~/theme/tokens';
import { WatchText } from '../../components/WatchText';
import { presentStepper, type QuickSetting } from '../../features/quickSettings/presentation';
import { useVisibleState } from '../../state/useVisibleState';
import { useWatchRuntime } from '../../state/watchContext';

/** Saves on release, so that the values passed during a hold neither alert nor sync. */
export function SettingStepper({ setting }: { setting: QuickSetting }) {
  const localizer = useLocalizer();
  const { updateSettings } = useWatchRuntime();
  const savedValue = useVisibleState((state) => state.settings[setting.name]);
  const [draftValue, setDraftValue] = useState<number | null>(null);
  const value = draftValue ?? savedValue;
  const { title, shownValue, unit, detail, spokenLabel } = presentStepper(
    setting,
    value,
    localizer,
  );

  function saveValue(finalValue: number): void {
    updateSettings({ [setting.name]: finalValue });
    setDraftValue(null);
  }

  const buttonProps = {
    name: title,
    value,
    range: NUMERIC_SETTINGS[setting.name],
    onChange: setDraftValue,
    onRelease: saveValue,
  };

  return (
    <View style={styles.row}>
      <StepperButton direction="decrease" {...buttonProps} />
      <View accessible aria-label={spokenLabel} aria-live="polite" style={styles.texts}>
        <WatchText variant="detail" color="textMuted">
          {title}
        </WatchText>
        {detail !== undefined && (
          <WatchText variant="detail" color="accent">
            {detail}
          </WatchText>
        )}
        <WatchText variant="value">
          {shownValue}
          {unit !== undefined && <WatchText variant="detail"> {unit}</WatchText>}
        </WatchText>
      </View>
      <StepperButton direction="increase" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The adaptive limit's third line overflows upward, into the free top of the screen.
  texts: { flex: 1, maxHeight: MIN_TOUCH_TARGET_DP, justifyContent: 'flex-end' },
});
