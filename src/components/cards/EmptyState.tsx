import { StyleSheet, View } from 'react-native';
import type { Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { spacing } from '~/theme/tokens';
import { IconBadge } from '../lists/IconBadge';
import { AppText } from '../primitives/AppText';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next, or what will appear here. */
  body: string;
  tone?: Tone;
}

export function EmptyState({ icon, title, body, tone = 'neutral' }: EmptyStateProps) {
  return (
    <View accessible style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={48} />
      <AppText weight="semibold" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  text: { textAlign: 'center' },
});
