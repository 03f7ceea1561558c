import { StyleSheet, View } from 'react-native';
import { useColors } from '~/hooks/useColors';
import { radii, spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';

interface SegmentedControlProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** One choice of a few. The segments wrap when the text is large. */
export function SegmentedControl<T>({ label, options, value, onChange }: SegmentedControlProps<T>) {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.accent };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      collapsable={false}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <AppText
              variant="secondary"
              weight="semibold"
              color={isSelected ? 'text' : 'textMuted'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: radii.control + 2 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    // Yoga resolves this against the track's parent, so three segments of 33% would wrap.
    minWidth: '32%',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
});
