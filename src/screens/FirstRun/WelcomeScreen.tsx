import { useTranslation } from 'react-i18next';
import { BrandMark } from '~/components/brand/BrandMark';
import { Button } from '~/components/controls/Button';
import { InfoRow } from '~/components/lists/InfoRow';
import { ListGroup } from '~/components/lists/ListGroup';
import type { RootScreenProps } from '~/navigation/routes';
import { usePhoneRuntime } from '~/state/phoneContext';
import { StepLayout } from './StepLayout';

const STATEMENTS = [
  { name: 'wellness', icon: 'leaf-outline' },
  { name: 'accuracy', icon: 'watch-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function WelcomeScreen({ navigation, route }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { updateSettings, services } = usePhoneRuntime();

  function acceptDisclaimer(): void {
    updateSettings({ disclaimerAcceptedAt: services.clock.getNow().ts });
    navigation.navigate('WatchCheck');
  }

  return (
    <StepLayout
      step={route.name}
      logo={<BrandMark size={72} />}
      title={t('firstRun.welcome.title')}
      body={t('firstRun.welcome.body')}
      action={<Button label={t('common.acceptDisclaimer')} onPress={acceptDisclaimer} />}
    >
      <ListGroup>
        {STATEMENTS.map(({ name, icon }) => (
          <InfoRow
            key={name}
            icon={icon}
            title={t(`firstRun.welcome.${name}.title`)}
            body={t(`firstRun.welcome.${name}.body`)}
          />
        ))}
      </ListGroup>
    </StepLayout>
  );
}
