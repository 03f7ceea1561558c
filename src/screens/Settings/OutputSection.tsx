import { useTranslation } from 'react-i18next';
import { ListSection } from '~/components/lists/ListSection';
import { OutputRow } from './OutputRow';

export function OutputSection() {
  const { t } = useTranslation();
  return (
    <ListSection title={t('settings.sections.output')} note={t('settings.output.note')}>
      <OutputRow kind="nudge" />
      <OutputRow kind="alarm" />
    </ListSection>
  );
}
