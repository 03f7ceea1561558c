import { StyleSheet, View } from 'react-native';
import { spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

interface ActionMessageProps {
  text: string;
  isFailure: boolean;
}

/** The progress or outcome of the control above it. Screen readers announce each change. */
export function ActionMessage({ text, isFailure }: ActionMessageProps) {
  const color = isFailure ? 'alert' : 'textMuted';
  return (
    <View accessible aria-live="polite" style={styles.row}>
      <Icon
        name={isFailure ? 'alert-circle-outline' : 'information-circle-outline'}
        size={18}
        color={color}
      />
      <AppText variant="secondary" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
