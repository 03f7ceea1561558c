import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '~/hooks/useColors';
import { MAX_CONTENT_WIDTH_DP, MIN_TOUCH_TARGET_DP, radii, spacing } from '~/theme/tokens';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../primitives/AppText';
import { MAX_TITLE_SCALE } from './ScreenHeader';

interface SheetProps {
  title: string;
  /** Called for the close button and for a tap outside the sheet. */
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
      <Pressable accessible={false} focusable={false} onPress={onClose} style={styles.backdrop} />
      <View
        style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
      >
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <View style={styles.header}>
            <AppText
              variant="headline"
              role="heading"
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="close" tone="neutral" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  backdrop: { flexGrow: 1, minHeight: MIN_TOUCH_TARGET_DP },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_DP,
    alignSelf: 'center',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  content: { padding: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1, fontSize: 22 },
});
