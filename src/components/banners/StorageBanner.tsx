import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { spacing } from '~/theme/tokens';
import { Banner } from '../cards/Banner';
import { TextButton } from '../controls/TextButton';
import { contentStyles } from '../layout/contentStyles';

/** Reports unreadable data or a failed write until it is dismissed. It blocks no screen. */
export function StorageBanner() {
  const { t } = useTranslation();
  const { dismissStorageProblem } = usePhoneRuntime();
  const problem = usePhoneState((state) => state.storageProblem);
  if (problem === null) return null;

  return (
    <View style={[contentStyles.column, styles.container]}>
      <Banner
        icon="warning-outline"
        title={t(`app.storage.${problem}.title`)}
        body={t(`app.storage.${problem}.body`)}
      >
        <View style={styles.action}>
          <TextButton label={t('app.storage.dismiss')} onPress={dismissStorageProblem} />
        </View>
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  action: { alignSelf: 'flex-end', marginVertical: -spacing.sm, paddingRight: spacing.xs },
});
