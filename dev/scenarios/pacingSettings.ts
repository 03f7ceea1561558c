import type { Settings } from '~/domain/settings';

/** Settings that are in force when a scenario runs, at 19:40 UTC on 2027-01-09. */
export const PACING_SETTINGS = {
  mute: { alertsMutedUntil: Date.parse('2027-01-09T22:40:00Z') },
  quietHours: { quietHours: { startMin: 19 * 60, endMin: 7 * 60 } },
  reducedLimit: { reducedLimitDate: '2027-01-09' },
} satisfies Record<string, Partial<Settings>>;
