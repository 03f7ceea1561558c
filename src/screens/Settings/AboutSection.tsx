import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '~/components/brand/BrandMark';
import { InfoRow } from '~/components/lists/InfoRow';
import { LinkRow } from '~/components/lists/LinkRow';
import { ListSection } from '~/components/lists/ListSection';
import { AppText } from '~/components/primitives/AppText';
import type { TabScreenProps } from '~/navigation/routes';
import { usePhoneRuntime } from '~/state/phoneContext';
import { spacing } from '~/theme/tokens';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Settings'>['navigation']>();
  const { appVersion } = usePhoneRuntime().services;

  return (
    <>
      <ListSection title={t('settings.sections.about')}>
        <InfoRow
          icon="leaf-outline"
          title={t('settings.about.disclaimerTitle')}
          body={t('common.disclaimer')}
        />
        <LinkRow
          icon="lock-closed-outline"
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.summary')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListSection>
      <View style={styles.version}>
        <BrandMark size={40} />
        <AppText variant="secondary" color="textMuted">
          {t('settings.about.version', { version: appVersion })}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md },
});
