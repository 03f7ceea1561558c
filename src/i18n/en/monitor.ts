export const monitor = {
  status: {
    off: 'Off',
    watching: 'Watching',
    above: 'Above',
    nudging: 'Nudging',
    alarm: 'Alarm',
    snoozed: 'Snoozed',
    acquiring: 'Measuring',
    noReading: 'No reading',
    stale: 'Out of date',
  },
  snoozedCountdown: 'Snoozed {{countdown}}',
  minutesLeft: '{{count}} min left',
} as const;
