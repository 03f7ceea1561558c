import { useTranslation } from 'react-i18next';
import { Banner } from '../cards/Banner';

export function ExportFailureBanner({ step }: { step: 'write' | 'share' }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="alert-circle-outline"
      title={t(`exportLog.failure.${step}.title`)}
      body={t(`exportLog.failure.${step}.body`)}
    />
  );
}
