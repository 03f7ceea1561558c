import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/primitives/AppText';
import { Icon } from '~/components/primitives/Icon';
import type { IconName } from '~/theme/icons';
import { spacing } from '~/theme/tokens';

/** One consequence of the deletion, to be read before confirming it. */
export function WarningRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color="textMuted" />
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
});
