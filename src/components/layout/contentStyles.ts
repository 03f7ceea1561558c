import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH_DP, spacing } from '~/theme/tokens';

export const contentStyles = StyleSheet.create({
  /** The centred column, with gutters, that holds the content of every screen. */
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_DP,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xl,
  },
  /** Turns `column` into the row that holds a back button. */
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 64,
    paddingBottom: 0,
  },
});
