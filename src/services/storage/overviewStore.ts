import { extent, group, median } from 'd3-array';
import { z } from 'zod';
import type { DayOverview } from '~/domain/dayLog';
import type { DailySummary, RecoveryEpisode, Stored } from '~/domain/records';
import { addSummaries } from '~/domain/summaries';
import { addDays, listDatesBetween, MS_PER_DAY, type LocalDate } from '~/domain/time';
import type { Partition } from './chunkStore';
import { episodeSchema, versionedSummarySchema, type VersionedSummary } from './recordSchemas';
import type { ValueStore } from './valueStore';

const MS_PER_WEEK = 7 * MS_PER_DAY;
const MEDIAN_DAY_COUNT = 30;
const MAX_CACHED_DAY_COUNT = 3 * MEDIAN_DAY_COUNT;

const episodesSchema = z.array(episodeSchema.extend({ id: z.string() }));
const medianSchema = z.number().nullable();

const getStoreId = (date: LocalDate) => `week-${Math.floor(Date.parse(date) / MS_PER_WEEK)}`;
const getSummaryKey = ({ date, installId }: Partition) => `${date}/summary/${installId}`;
const getEpisodesKey = (date: LocalDate) => `${date}/episodes`;
const getMedianKey = (date: LocalDate) => `${date}/median`;

/** Keeps what Trends shows in one store per week, apart from the readings. */
export function createOverviewStore(valueStore: ValueStore) {
  /** A cache, so that the median after a new episode does not read 30 days again. */
  const episodesByDate = new Map<LocalDate, Stored<RecoveryEpisode>[]>();

  const readSummary = (partition: Partition) =>
    valueStore.readValue(
      getStoreId(partition.date),
      getSummaryKey(partition),
      versionedSummarySchema,
    );
  const writeSummary = (partition: Partition, summary: VersionedSummary) =>
    valueStore.writeValue(getStoreId(partition.date), getSummaryKey(partition), summary);
  const readEpisodes = (date: LocalDate) =>
    valueStore.readValue(getStoreId(date), getEpisodesKey(date), episodesSchema) ?? [];
  const readMedian = (date: LocalDate) =>
    valueStore.readValue(getStoreId(date), getMedianKey(date), medianSchema);

  function listKeys(date: LocalDate, prefix: string): string[] {
    return valueStore.listKeys(getStoreId(date)).filter((key) => key.startsWith(prefix));
  }

  /** Returns the sum of every install's summary of `date`. */
  function loadSummary(date: LocalDate): DailySummary | null {
    const summaries = listKeys(date, getSummaryKey({ date, installId: '' }))
      .flatMap((key) => valueStore.readValue(getStoreId(date), key, versionedSummarySchema) ?? [])
      .sort((first, second) => first.revision - second.revision)
      .map(({ value }) => value);
    return summaries.length === 0 ? null : summaries.reduce(addSummaries);
  }

  function loadOverviews(firstDate: LocalDate, lastDate: LocalDate): DayOverview[] {
    return listDatesBetween(firstDate, lastDate).flatMap((date) => {
      const summary = loadSummary(date);
      if (summary === null) return [];
      return { summary, episodes: readEpisodes(date), rollingMedianSec: readMedian(date) ?? null };
    });
  }

  function getEpisodes(date: LocalDate): Stored<RecoveryEpisode>[] {
    if (episodesByDate.size > MAX_CACHED_DAY_COUNT) episodesByDate.clear();
    const episodes = episodesByDate.get(date) ?? readEpisodes(date);
    episodesByDate.set(date, episodes);
    return episodes;
  }

  function writeMedian(date: LocalDate): boolean {
    const dates = listDatesBetween(addDays(date, 1 - MEDIAN_DAY_COUNT), date);
    const medianSec = median(dates.flatMap(getEpisodes), (episode) => episode.peakRecoverySec);
    return valueStore.writeValue(getStoreId(date), getMedianKey(date), medianSec ?? null);
  }

  /** Recomputes each median that depends on the episodes from `firstDate` to `lastDate`. */
  function updateMedians(firstDate: LocalDate, lastDate: LocalDate): boolean {
    return listDatesBetween(firstDate, addDays(lastDate, MEDIAN_DAY_COUNT - 1))
      .filter((date) => listKeys(date, date).length > 0)
      .every(writeMedian);
  }

  /** An episode replaces a stored one with the same id. */
  function addEpisodes(date: LocalDate, episodes: Stored<RecoveryEpisode>[]): boolean {
    const others = getEpisodes(date).filter((other) => episodes.every(({ id }) => id !== other.id));
    const dayEpisodes = [...others, ...episodes];
    if (!valueStore.writeValue(getStoreId(date), getEpisodesKey(date), dayEpisodes)) return false;
    episodesByDate.set(date, dayEpisodes);
    return updateMedians(date, date);
  }

  /** Erases the date's previous summary and episodes from the store's file. */
  function replaceDay(
    partition: Partition,
    summary: VersionedSummary | undefined,
    episodes: Stored<RecoveryEpisode>[],
  ): boolean {
    const { date } = partition;
    episodesByDate.delete(date);
    const newValues: Record<string, unknown> = {};
    if (summary) newValues[getSummaryKey(partition)] = summary;
    newValues[getEpisodesKey(date)] = episodes;
    return (
      valueStore.rewriteStore(getStoreId(date), (key) => !key.includes(date), newValues) &&
      updateMedians(date, date)
    );
  }

  function eraseDates(dates: Iterable<LocalDate>): boolean {
    const [firstDate, lastDate] = extent(dates);
    if (firstDate === undefined) return true;
    episodesByDate.clear();
    for (const [storeId, weekDates] of group(dates, getStoreId)) {
      const shouldKeep = (key: string) => !weekDates.some((date) => key.includes(date));
      if (!valueStore.rewriteStore(storeId, shouldKeep)) return false;
    }
    return updateMedians(firstDate, lastDate);
  }

  return {
    readSummary,
    writeSummary,
    loadSummary,
    loadOverviews,
    writeMedian,
    addEpisodes,
    replaceDay,
    eraseDates,
  };
}

export type OverviewStore = ReturnType<typeof createOverviewStore>;
