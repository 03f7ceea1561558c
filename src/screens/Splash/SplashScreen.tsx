import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '~/components/brand/BrandMark';
import { useColors } from '~/hooks/useColors';

/** Continues the system's splash while the fonts load, so it has no text. */
export function SplashScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <BrandMark size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
