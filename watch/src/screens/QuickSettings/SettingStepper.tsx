import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { StepperButton } from '~/components/primitives/StepperButton';
import { NUMERIC_SETTINGS } from '~/domain/settings';
import { useLocalizer } from '~/hooks/useLocalizer';
import { MIN_TOUCH_TARGET_DP } from '~/theme/tokens';
import { WatchText } from '../../components/WatchText';
import {
  presentStepper,
  selectDayLimitSource,
  type QuickSettingName,
} from '../../features/quickSettings/presentation';
import { useScreenScale } from '../../hooks/useDiameter';
import { useVisibleState } from '../../state/useVisibleState';
import { useWatchRuntime } from '../../state/watchContext';

const ROW_HEIGHT_DP = 51;

/** Saves on release, so that the values passed during a hold neither alert nor sync. */
export function SettingStepper({ name }: { name: QuickSettingName }) {
  const localizer = useLocalizer();
  const height = ROW_HEIGHT_DP * useScreenScale();
  const { updateSettings } = useWatchRuntime();
  const source = useVisibleState(useShallow(selectDayLimitSource));
  const [draftValue, setDraftValue] = useState<number | null>(null);
  const value = draftValue ?? source.settings[name];
  const { title, shownValue, unit, detail, spokenLabel } = presentStepper(
    name,
    { ...source, settings: { ...source.settings, [name]: value } },
    localizer,
  );

  function saveValue(finalValue: number): void {
    updateSettings({ [name]: finalValue });
    setDraftValue(null);
  }

  const buttonProps = {
    name: title,
    value,
    range: NUMERIC_SETTINGS[name],
    onChange: setDraftValue,
    onRelease: saveValue,
  };

  return (
    <View style={[styles.row, { height }]}>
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
  // The limit's third line overflows upward, into the free top of the screen.
  texts: { flex: 1, maxHeight: MIN_TOUCH_TARGET_DP, justifyContent: 'flex-end' },
});
