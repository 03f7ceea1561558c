import { useState } from 'react';
import { NUMERIC_SETTINGS, type NumericSettingName } from '~/domain/settings';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { formatSettingValue } from './presentation';

/**
 * Returns the slider props of a setting. A drag or a hold changes only a draft, and its release
 * saves and syncs the value once.
 */
export function useNumericSetting(name: NumericSettingName) {
  const localizer = useLocalizer();
  const { updateSettings } = usePhoneRuntime();
  const savedValue = usePhoneState((state) => state.settings[name]);
  const [draftValue, setDraftValue] = useState<number | null>(null);
  const value = draftValue ?? savedValue;
  const range = NUMERIC_SETTINGS[name];

  function saveValue(finalValue: number): void {
    if (finalValue !== savedValue) updateSettings({ [name]: finalValue });
    setDraftValue(null);
  }

  return {
    label: localizer.t(`settings.numeric.${name}`),
    value,
    valueText: formatSettingValue(name, value, localizer),
    // One under the maximum, a duration has both of its units: "9 min 59 s".
    widestValueText: formatSettingValue(name, range.max - 1, localizer),
    range,
    onChange: setDraftValue,
    onRelease: saveValue,
  };
}
