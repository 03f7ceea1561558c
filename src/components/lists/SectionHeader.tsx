import { StyleSheet } from 'react-native';
import { spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';

export function SectionHeader({ title }: { title: string }) {
  return (
    <AppText
      variant="caption"
      weight="semibold"
      color="textMuted"
      role="heading"
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    textTransform: 'uppercase',
    letterSpacing: 0.5,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
});
