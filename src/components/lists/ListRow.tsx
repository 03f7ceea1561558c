import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FontWeight } from '~/theme/typography';
import { spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';

export interface ListRowProps {
  title: string;
  titleWeight?: FontWeight;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout of one row. `LinkRow`, `SwitchRow` and `RadioRow` make it a control. */
export function ListRow({ title, titleWeight, subtitle, leading, trailing }: ListRowProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        {/* The `simple` strategy hyphenates only a word that is wider than the row. */}
        <AppText
          weight={titleWeight}
          textBreakStrategy="simple"
          android_hyphenationFrequency="normal"
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
