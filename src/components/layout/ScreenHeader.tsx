import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';

/** A title is large already; at twice its size it would fill a small screen. */
export const MAX_TITLE_SCALE = 1.4;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls beside the title. They wrap under it when the text is large. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
    paddingHorizontal: spacing.xxs,
  },
  // With `flexShrink` as well, Yoga would give this a basis of 0 and never wrap the row.
  titles: { flexGrow: 1, maxWidth: '100%' },
});
