export const events = {
  label: {
    nudge: 'Nudge',
    alarm: 'Alarm',
    snooze: 'Snoozed',
    resume: 'Snooze ended',
    start: 'Monitoring started',
    stop: 'Monitoring stopped',
    below: 'Back under your limit',
  },
  shortLabel: {
    nudge: 'Nudge',
    alarm: 'Alarm',
    snooze: 'Snoozed',
    resume: 'Resumed',
    start: 'Started',
    stop: 'Stopped',
    below: 'Under',
  },
} as const;
