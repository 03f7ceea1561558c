import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '~/components/controls/Button';
import { MAX_TITLE_SCALE } from '~/components/layout/ScreenHeader';
import { ScrollScreen } from '~/components/layout/ScrollScreen';
import { IconBadge } from '~/components/lists/IconBadge';
import { AppText } from '~/components/primitives/AppText';
import { spacing } from '~/theme/tokens';

/** Replaces the app's screens after a rendering error. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <View style={styles.message}>
        <IconBadge icon="construct-outline" tone="warning" size={72} />
        <AppText
          variant="value"
          role="heading"
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.text}
        >
          {t('app.crash.title')}
        </AppText>
        <AppText color="textMuted" style={styles.text}>
          {t('app.crash.body')}
        </AppText>
      </View>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  text: { textAlign: 'center' },
});
