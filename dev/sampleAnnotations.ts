import { EPISODE_TAGS } from '~/domain/annotations';
import { getDayDifference } from '~/domain/time';
import type { Simulation } from './simulation';

const CYCLE_DAY_COUNT = 19;
const MIN_TAGGED_SEC = 150;

/** By the number of days before today, within each cycle. */
const SAMPLE_DAYS: Record<number, { hasPem: boolean; note: string }> = {
  0: { hasPem: true, note: 'Heavy legs and a sore throat. Rested from lunch.' },
  2: { hasPem: false, note: 'Dentist in the morning, an hour on the bus.' },
  10: { hasPem: true, note: '' },
  11: { hasPem: true, note: 'In bed all day with the curtains closed.' },
};

/** Adds crash marks, notes and tags to the days in the phone's log. */
export function addSampleAnnotations({ phone }: Simulation): void {
  const { annotations, log, store } = phone.runtime;
  for (const date of log.listDates()) {
    const sample =
      SAMPLE_DAYS[getDayDifference(date, store.getState().today.date) % CYCLE_DAY_COUNT];
    if (sample) {
      annotations.setHasPem(date, sample.hasPem);
      annotations.setNote(date, sample.note);
    }
    const episodes = log.loadOverviews(date, date).flatMap((overview) => overview.episodes);
    for (const { id, aboveSec, peakBpm } of episodes) {
      const tag = EPISODE_TAGS[peakBpm % EPISODE_TAGS.length];
      if (tag && aboveSec >= MIN_TAGGED_SEC) annotations.toggleTag(date, id, tag);
    }
  }
}
