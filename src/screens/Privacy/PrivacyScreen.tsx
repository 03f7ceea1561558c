import { useTranslation } from 'react-i18next';
import { Card } from '~/components/cards/Card';
import { CardTitle } from '~/components/cards/CardTitle';
import { DetailScreen } from '~/components/layout/DetailScreen';
import { AppText } from '~/components/primitives/AppText';

const TOPICS = [
  { name: 'storage', icon: 'lock-closed-outline' },
  { name: 'link', icon: 'bluetooth-outline' },
  { name: 'health', icon: 'heart-outline' },
  { name: 'tips', icon: 'gift-outline' },
  { name: 'control', icon: 'share-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('settings.privacy.title')} subtitle={t('settings.privacy.summary')}>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name}>
          <CardTitle icon={icon} title={t(`settings.privacy.${name}.title`)} />
          <AppText>{t(`settings.privacy.${name}.body`)}</AppText>
        </Card>
      ))}
    </DetailScreen>
  );
}
