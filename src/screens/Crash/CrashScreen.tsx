import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '~/components/controls/Button';
import { contentStyles } from '~/components/layout/contentStyles';
import { Screen } from '~/components/layout/Screen';
import { IconBadge } from '~/components/lists/IconBadge';
import { AppText } from '~/components/primitives/AppText';
import { spacing } from '~/theme/tokens';

/** Replaces the app's screens after a rendering error. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerStyle={[contentStyles.column, styles.content]}>
        <View style={styles.message}>
          <IconBadge icon="construct-outline" tone="warning" size={72} />
          <AppText variant="value" role="heading" style={styles.text}>
            {t('app.crash.title')}
          </AppText>
          <AppText color="textMuted" style={styles.text}>
            {t('app.crash.body')}
          </AppText>
        </View>
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  text: { textAlign: 'center' },
});
