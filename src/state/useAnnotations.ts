import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { DayAnnotation } from '~/domain/annotations';
import type { LocalDate } from '~/domain/time';
import type { AnnotationReader } from '~/services/storage/annotationStore';
import { usePhoneRuntime } from './phoneContext';

/** Returns the annotations as a memo dependency: its identity changes whenever one of them does. */
export function useAnnotations(): AnnotationReader {
  const { reader, store } = usePhoneRuntime().annotations;
  const revision = useStore(store, (state) => state.revision);
  return useMemo(() => ({ ...reader, revision }), [reader, revision]);
}

/** Returns the annotation of `date`. Its note is the text last typed, even if that is unsaved. */
export function useDayAnnotation(date: LocalDate) {
  const annotations = useAnnotations();
  const { store } = usePhoneRuntime().annotations;
  const unsavedNote = useStore(store, (state) => state.unsavedNotes[date]);
  const annotation = useMemo(() => annotations.loadAnnotation(date), [annotations, date]);
  return {
    ...annotation,
    note: unsavedNote ?? annotation.note,
    isNoteSaved: unsavedNote === undefined,
  };
}

/** Returns the tags of `date`. They keep their identity while a note is typed. */
export function useDayTags(date: LocalDate): DayAnnotation['tags'] {
  const { reader, store } = usePhoneRuntime().annotations;
  const selectTags = useShallow(() => reader.loadAnnotation(date).tags);
  return useStore(store, selectTags);
}
