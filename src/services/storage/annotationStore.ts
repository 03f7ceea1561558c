import { z } from 'zod';
import {
  EMPTY_ANNOTATION,
  EPISODE_TAGS,
  isAnnotationEmpty,
  type DayAnnotation,
} from '~/domain/annotations';
import type { LogScope } from '~/domain/records';
import type { LocalDate } from '~/domain/time';
import { scopeSchema } from './recordSchemas';
import { APP_STORE_ID, type ValueStore } from './valueStore';

/** Its keys are the ids of the month stores. */
const INDEX_STORE_ID = 'annotations';
const DELETIONS_KEY = 'annotationDeletions';

const annotationSchema = z.object({
  hasPem: z.boolean(),
  note: z.string(),
  tags: z.record(z.string(), z.enum(EPISODE_TAGS)),
});

const getStoreId = (date: LocalDate) => `annotations-${date.slice(0, 'YYYY-MM'.length)}`;

export interface AnnotationReader {
  loadAnnotation: (date: LocalDate) => DayAnnotation;
  /** Returns every date that has an annotation, oldest first. */
  listDates: () => LocalDate[];
  isEmpty: () => boolean;
}

/** Keeps annotations in one store per month. Each write returns whether it succeeded. */
export function createAnnotationStore(valueStore: ValueStore) {
  let unerasedScopes =
    valueStore.readValue(APP_STORE_ID, DELETIONS_KEY, z.array(scopeSchema)) ?? [];

  const listStoreIds = () => valueStore.listKeys(INDEX_STORE_ID);
  const isStoreEmpty = (storeId: string) => valueStore.listKeys(storeId).length === 0;

  const reader: AnnotationReader = {
    loadAnnotation: (date) =>
      valueStore.readValue(getStoreId(date), date, annotationSchema) ?? EMPTY_ANNOTATION,
    listDates: () => listStoreIds().flatMap(valueStore.listKeys).sort(),
    isEmpty: () => listStoreIds().every(isStoreEmpty),
  };

  function eraseDate(date: LocalDate): boolean {
    return valueStore.rewriteStore(getStoreId(date), (key) => !key.endsWith(date));
  }

  /** The index is erased last, so that a repeated attempt still finds the stores. */
  function eraseScope(scope: LogScope): boolean {
    if (scope.type === 'day') return eraseDate(scope.date);
    return [...listStoreIds(), INDEX_STORE_ID].every(valueStore.eraseStore);
  }

  function saveUnerasedScopes(scopes: LogScope[]): boolean {
    if (!valueStore.writeValue(APP_STORE_ID, DELETIONS_KEY, scopes)) return false;
    unerasedScopes = scopes;
    return true;
  }

  function finishDeletions(): boolean {
    return (
      unerasedScopes.length === 0 || (unerasedScopes.every(eraseScope) && saveUnerasedScopes([]))
    );
  }

  /** Stores `scope` before erasing it, so that the next launch finishes an interrupted deletion. */
  function deleteScope(scope: LogScope): boolean {
    if (listStoreIds().length === 0) return true;
    return saveUnerasedScopes([...unerasedScopes, scope]) && finishDeletions();
  }

  function updateAnnotation(
    date: LocalDate,
    update: (annotation: DayAnnotation) => DayAnnotation,
  ): boolean {
    // An unfinished deletion would later erase this change too.
    if (!finishDeletions()) return false;
    const annotation = update(reader.loadAnnotation(date));
    if (isAnnotationEmpty(annotation)) return eraseDate(date);

    const storeId = getStoreId(date);
    const isIndexed =
      !isStoreEmpty(storeId) || valueStore.writeValue(INDEX_STORE_ID, storeId, true);
    return isIndexed && valueStore.writeValue(storeId, date, annotation);
  }

  finishDeletions();

  return { reader, updateAnnotation, deleteScope };
}
