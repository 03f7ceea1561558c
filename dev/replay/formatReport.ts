import { median, sum } from 'd3-array';
import type { EventType } from '~/domain/records';
import { formatIsoTime, SEC_PER_MIN } from '~/domain/time';
import type { ReplayResult } from './replayTrace';

export function formatJsonReport({ days, sensorOnSec }: ReplayResult): string {
  const report = {
    events: days
      .flatMap((day) => day.events)
      .map((event) => ({
        ts: formatIsoTime(event),
        type: event.type,
        bpm: event.bpm,
        effectiveLimit: event.effectiveLimit,
      })),
    dailySummaries: days.flatMap((day) => day.summary ?? []),
    episodes: days
      .flatMap((day) => day.episodes)
      .map(({ utcOffsetMin, ...episode }) => ({
        ...episode,
        startAbove: formatIsoTime({ ts: episode.startAbove, utcOffsetMin }),
        backUnder: formatIsoTime({ ts: episode.backUnder, utcOffsetMin }),
      })),
    readingCount: sum(days, (day) => day.readingCount),
    sensorOnSec,
  };
  return JSON.stringify(report, null, 2);
}

function formatFields(title: string, fields: Record<string, string | number>): string {
  const lines = Object.entries(fields).map(([label, value]) => `  ${label.padEnd(18)}${value}`);
  return [title, ...lines].join('\n');
}

function formatDay({ date, summary, events, episodes }: ReplayResult['days'][number]): string {
  if (summary === null) return formatFields(date, { Monitored: '0 min' });

  const countEvents = (type: EventType) => events.filter((event) => event.type === type).length;
  const medianRecoverySec = median(episodes, (episode) => episode.peakRecoverySec);
  return formatFields(date, {
    Monitored: `${summary.minutesMonitored.toFixed(0)} min`,
    Limit: `${summary.limitBpm} bpm`,
    'Resting rate': summary.restingBpm === null ? 'not known yet' : `${summary.restingBpm} bpm`,
    'Above the limit': `${summary.minutesAbove.toFixed(1)} min of a ${summary.budgetMin} min budget`,
    Nudges: countEvents('nudge'),
    Alarms: countEvents('alarm'),
    Episodes: episodes.length,
    'Median recovery':
      medianRecoverySec === undefined ? 'none' : `${medianRecoverySec.toFixed(0)} s from the peak`,
  });
}

export function formatTextReport({ days, sensorOnSec }: ReplayResult): string {
  const totals = formatFields('Total', {
    Readings: sum(days, (day) => day.readingCount),
    'Sensor on': `${(sensorOnSec / SEC_PER_MIN).toFixed(0)} min`,
  });
  return [...days.map(formatDay), totals].join('\n\n');
}
