import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '~/hooks/useColors';
import { MAX_CONTENT_WIDTH_DP, MIN_TOUCH_TARGET_DP, radii, spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';

interface SheetProps {
  title: string;
  /** Called for a tap outside the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** The body of a transparent modal route: a panel at the bottom over a scrim. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top }]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={styles.outside}
      />
      <View
        style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
      >
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <AppText variant="headline" role="heading" style={styles.title}>
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  outside: { flexGrow: 1, minHeight: MIN_TOUCH_TARGET_DP },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_DP,
    alignSelf: 'center',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  content: { padding: spacing.lg, paddingTop: spacing.xl, gap: spacing.sm },
  title: { fontSize: 22 },
});
