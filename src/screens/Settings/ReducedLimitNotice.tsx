import { useTranslation } from 'react-i18next';
import { InfoRow } from '~/components/lists/InfoRow';

/** States today's value above the controls, which show the usual one. */
export function ReducedLimitNotice({ valueText }: { valueText: string }) {
  const { t } = useTranslation();
  return (
    <InfoRow
      icon="cloud"
      title={t('settings.reducedLimit.title', { value: valueText })}
      body={t('settings.reducedLimit.body')}
    />
  );
}
