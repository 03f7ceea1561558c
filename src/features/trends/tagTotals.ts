import { EPISODE_TAGS, getTagTotal, type EpisodeTag } from '~/domain/annotations';
import { SEC_PER_MIN } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import { formatTotal } from '../log/totals';
import { listTaggedEpisodes, type Period } from './period';

interface TotalView {
  label: string;
  duration: string;
  episodeCount: number;
}

export interface TagTotalView extends TotalView {
  tag: EpisodeTag;
  /** The length of its bar: 1 for the tag with the most time. */
  fraction: number;
}

export interface TagTotalsView {
  /** The tags in use, longest time first. */
  rows: TagTotalView[];
  /** Null when every episode has a tag. */
  untagged: TotalView | null;
}

/** Returns null for a period without a tagged episode. */
export function presentTagTotals(period: Period, localizer: Localizer): TagTotalsView | null {
  const { t } = localizer;
  const episodes = listTaggedEpisodes(period);
  const totals = EPISODE_TAGS.map((tag) => ({ tag, ...getTagTotal(episodes, tag) }))
    .filter(({ episodeCount }) => episodeCount > 0)
    .sort((first, second) => second.aboveSec - first.aboveSec);
  const [longest] = totals;
  if (longest === undefined) return null;

  const untagged = getTagTotal(episodes, null);
  const presentTotal = (label: string, { aboveSec, episodeCount }: typeof untagged) => ({
    label,
    duration: formatTotal(aboveSec / SEC_PER_MIN, localizer),
    episodeCount,
  });
  return {
    rows: totals.map((total) => ({
      ...presentTotal(t(`annotations.tags.${total.tag}`), total),
      tag: total.tag,
      fraction: total.aboveSec / Math.max(1, longest.aboveSec),
    })),
    untagged: untagged.episodeCount > 0 ? presentTotal(t('annotations.noTag'), untagged) : null,
  };
}
