export const watch = {
  pageIndicator: 'Page {{pageNumber}} of {{pageCount}}',
  live: {
    start: 'Start',
    stop: 'Stop',
    snooze: 'Snooze',
    snoozeHint: 'Tap to\nsnooze',
    bpmPlaceholder: '– –',
    noBpm: 'No heart rate shown',
    limit: 'bpm · limit {{limit}}',
    limitWithAge: '{{age}} · limit {{limit}}',
    startBlocked: 'Tap Start to continue',
  },
  setup: {
    permissionDenied: 'Lento needs to read your heart rate',
    permissionBlocked: 'Allow heart rate in your watch’s settings',
    grantAccess: 'Grant access',
    noSensorTitle: 'No sensor',
    noSensor: 'Lento needs a watch that can measure heart rate.',
  },
  dayLog: {
    empty: 'No events today',
  },
  quickSettings: {
    limit: 'Limit',
    adaptiveOffset: 'rest + {{offset}}',
    spokenLimit: 'Limit, {{limit}} bpm',
    spokenAdaptiveLimit: 'Limit, {{limit}} bpm, your resting rate plus {{offset}}',
    snooze: 'Snooze',
    minutesUnit: 'min',
    spokenSnooze: 'Snooze, {{count}} min',
    openPhone: 'More on phone',
    phoneOpened: 'Continue on your phone',
    phoneUnreachable: 'Can’t reach your phone. Bring it closer and try again.',
    missingPermissions: 'Tap to allow',
    allowPermission: 'Allow {{title}}. {{reason}}',
  },
  storage: {
    unreadable: {
      tag: 'Data issue',
      message: 'Some data couldn’t be read. Please check your limit.',
    },
    writeFailed: {
      tag: 'Not saving',
      message: 'Couldn’t save on this watch. Alerts still work.',
    },
  },
  crash: 'This screen couldn’t be shown. Alerts still work.',
} as const;
