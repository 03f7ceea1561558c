import { StyleSheet, View } from 'react-native';
import { InstallButton } from '~/components/banners/InstallButton';
import { Card } from '~/components/cards/Card';
import { Button } from '~/components/controls/Button';
import { AppText } from '~/components/primitives/AppText';
import { presentConnection } from '~/features/connection/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { RootScreenProps } from '~/navigation/routes';
import { usePhoneState } from '~/state/phoneContext';
import { spacing } from '~/theme/tokens';
import { StepLayout } from './StepLayout';
import { WatchIllustration } from './WatchIllustration';

export function WatchCheckScreen({ navigation, route }: RootScreenProps<'WatchCheck'>) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const status = usePhoneState((state) => state.connectionStatus);
  const { icon, tone, title, body } = presentConnection(status, null, localizer);
  const isConnected = status === 'connected';

  return (
    <StepLayout
      step={route.name}
      title={t('firstRun.watch.title')}
      body={t('firstRun.watch.body')}
      action={
        <Button
          label={t(isConnected ? 'firstRun.continue' : 'firstRun.watch.skip')}
          variant={isConnected ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('Permissions')}
        />
      }
    >
      <Card>
        <View accessible aria-live="polite" style={styles.status}>
          <WatchIllustration icon={icon} tone={tone} />
          <AppText variant="headline" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted" style={styles.body}>
            {body}
          </AppText>
        </View>
        {status === 'appMissing' && <InstallButton />}
      </Card>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  title: { paddingTop: spacing.md, textAlign: 'center' },
  body: { textAlign: 'center' },
});
