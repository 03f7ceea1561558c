import type { RecoveryEpisode } from '~/domain/records';
import { getLocalDate, type ZonedTime } from '~/domain/time';

export function getEpisodeStartTime({ startAbove, utcOffsetMin }: RecoveryEpisode): ZonedTime {
  return { ts: startAbove, utcOffsetMin };
}

export function getEpisodeEndTime({ backUnder, utcOffsetMin }: RecoveryEpisode): ZonedTime {
  return { ts: backUnder, utcOffsetMin };
}

/** Such an episode may have had its nudges on the previous day. */
export function isAcrossMidnight(episode: RecoveryEpisode): boolean {
  return getLocalDate(getEpisodeStartTime(episode)) !== getLocalDate(getEpisodeEndTime(episode));
}
