import { useTranslation } from 'react-i18next';
import { ListSection } from '~/components/lists/ListSection';
import { usePhoneState } from '~/state/phoneContext';
import { OutputRow } from './OutputRow';

export function OutputSection() {
  const { t } = useTranslation();
  const isAlarmEnabled = usePhoneState((state) => state.settings.isAlarmEnabled);
  const note = t(isAlarmEnabled ? 'settings.output.note' : 'settings.output.noteWithoutAlarm');
  return (
    <ListSection title={t('settings.sections.output')} note={note}>
      <OutputRow kind="nudge" />
      {isAlarmEnabled && <OutputRow kind="alarm" />}
    </ListSection>
  );
}
