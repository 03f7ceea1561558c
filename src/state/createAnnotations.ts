import { createStore } from 'zustand/vanilla';
import { toggleEpisodeTag, type DayAnnotation, type EpisodeTag } from '~/domain/annotations';
import { isDateInScope } from '~/domain/logScope';
import type { LogScope } from '~/domain/records';
import type { LocalDate } from '~/domain/time';
import { createAnnotationStore } from '~/services/storage/annotationStore';
import type { ValueStore } from '~/services/storage/valueStore';

interface AnnotationState {
  /** Increases whenever a stored annotation may have changed. */
  revision: number;
  /** The text that storage refused, kept until it is saved or its day is deleted. */
  unsavedNotes: Readonly<Record<LocalDate, string>>;
}

/** Tags, crash marks and notes, which stay on the phone. Each action returns whether it succeeded. */
export function createAnnotations(valueStore: ValueStore) {
  const annotationStore = createAnnotationStore(valueStore);
  const store = createStore<AnnotationState>(() => ({ revision: 0, unsavedNotes: {} }));
  const publishChange = () => store.setState(({ revision }) => ({ revision: revision + 1 }));

  function updateDay(date: LocalDate, update: (day: DayAnnotation) => DayAnnotation): boolean {
    const isSaved = annotationStore.updateAnnotation(date, update);
    publishChange();
    return isSaved;
  }

  function discardUnsavedNotes(scope: LogScope): void {
    const entries = Object.entries(store.getState().unsavedNotes);
    const keptEntries = entries.filter(([date]) => !isDateInScope(date, scope));
    store.setState({ unsavedNotes: Object.fromEntries(keptEntries) });
  }

  function setNote(date: LocalDate, note: string): boolean {
    const isSaved = updateDay(date, (day) => ({ ...day, note }));
    if (isSaved) discardUnsavedNotes({ type: 'day', date });
    else store.setState({ unsavedNotes: { ...store.getState().unsavedNotes, [date]: note } });
    return isSaved;
  }

  function retryUnsavedNotes(): void {
    Object.entries(store.getState().unsavedNotes).forEach(([date, note]) => setNote(date, note));
  }

  function deleteScope(scope: LogScope): boolean {
    const isDeleted = annotationStore.deleteScope(scope);
    if (isDeleted) discardUnsavedNotes(scope);
    publishChange();
    return isDeleted;
  }

  return {
    store,
    reader: annotationStore.reader,
    setHasPem: (date: LocalDate, hasPem: boolean) => updateDay(date, (day) => ({ ...day, hasPem })),
    toggleTag: (date: LocalDate, episodeId: string, tag: EpisodeTag) =>
      updateDay(date, (day) => toggleEpisodeTag(day, episodeId, tag)),
    setNote,
    retryUnsavedNotes,
    deleteScope,
  };
}
