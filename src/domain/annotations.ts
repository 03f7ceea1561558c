import { sum } from 'd3-array';
import type { RecoveryEpisode, Stored } from './records';

export const EPISODE_TAGS = [
  'shower',
  'meal',
  'stairs',
  'standing',
  'talking',
  'stress',
  'other',
] as const;
export type EpisodeTag = (typeof EPISODE_TAGS)[number];

export const MAX_NOTE_LENGTH = 200;

/** What the user has added to one date, whether or not it was monitored. */
export interface DayAnnotation {
  /** The user marked the day as a crash: post-exertional malaise. */
  hasPem: boolean;
  note: string;
  /** By episode id. */
  tags: Readonly<Record<string, EpisodeTag>>;
}

export interface TaggedEpisode extends RecoveryEpisode {
  tag: EpisodeTag | null;
}

export const EMPTY_ANNOTATION: DayAnnotation = { hasPem: false, note: '', tags: {} };

export function hasNote({ note }: Pick<DayAnnotation, 'note'>): boolean {
  return note.trim() !== '';
}

export function isAnnotationEmpty(annotation: DayAnnotation): boolean {
  return !annotation.hasPem && !hasNote(annotation) && Object.keys(annotation.tags).length === 0;
}

/** Gives the episode `tag` in place of any other, or removes `tag` if the episode has it. */
export function toggleEpisodeTag(
  annotation: DayAnnotation,
  episodeId: string,
  tag: EpisodeTag,
): DayAnnotation {
  const { [episodeId]: previousTag, ...otherTags } = annotation.tags;
  return {
    ...annotation,
    tags: previousTag === tag ? otherTags : { ...otherTags, [episodeId]: tag },
  };
}

export function attachTags(
  episodes: readonly Stored<RecoveryEpisode>[],
  { tags }: DayAnnotation,
): TaggedEpisode[] {
  return episodes.map((episode) => ({ ...episode, tag: tags[episode.id] ?? null }));
}

/** Adds up the episodes that have `tag`, or those without a tag when it is null. */
export function getTagTotal(episodes: readonly TaggedEpisode[], tag: EpisodeTag | null) {
  const matches = episodes.filter((episode) => episode.tag === tag);
  return { episodeCount: matches.length, aboveSec: sum(matches, (episode) => episode.aboveSec) };
}
