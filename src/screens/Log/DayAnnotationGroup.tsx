import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMessage } from '~/components/controls/ActionMessage';
import { SwitchRow } from '~/components/controls/SwitchRow';
import { IconBadge } from '~/components/lists/IconBadge';
import { LinkRow } from '~/components/lists/LinkRow';
import { ListGroup } from '~/components/lists/ListGroup';
import { hasNote } from '~/domain/annotations';
import type { LocalDate } from '~/domain/time';
import { usePhoneRuntime } from '~/state/phoneContext';
import { useDayAnnotation } from '~/state/useAnnotations';

interface DayAnnotationGroupProps {
  date: LocalDate;
  onEditNote: () => void;
}

/** The crash mark and the note of a day. */
export function DayAnnotationGroup({ date, onEditNote }: DayAnnotationGroupProps) {
  const { t } = useTranslation();
  const { setHasPem } = usePhoneRuntime().annotations;
  const annotation = useDayAnnotation(date);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('annotations.crashDay')}
          titleWeight="semibold"
          subtitle={t('annotations.crashDayDetail')}
          leading={<IconBadge icon="battery-dead-outline" />}
          value={annotation.hasPem}
          onChange={(hasPem) => setHasFailed(!setHasPem(date, hasPem))}
        />
        <LinkRow
          icon="create-outline"
          title={t(hasNote(annotation) ? 'annotations.note.title' : 'annotations.note.add')}
          subtitle={hasNote(annotation) ? annotation.note.trim() : undefined}
          onPress={onEditNote}
        />
      </ListGroup>
      {hasFailed && <ActionMessage text={t('annotations.saveFailed')} isFailure />}
      {!annotation.isNoteSaved && <ActionMessage text={t('annotations.note.unsaved')} isFailure />}
    </>
  );
}
