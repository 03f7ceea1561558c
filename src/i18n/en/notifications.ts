export const notifications = {
  nudging: { title: 'Time for a rest' },
  alarm: { title: 'Still above your limit' },
  alertBody: '{{bpm}} bpm · limit {{limit}}. Tap to snooze.',
  snooze: 'Snooze',
  stop: 'Stop',
  noReading: {
    title: 'No reading for 10 minutes',
    body: 'Lento can’t alert you without one. Check that the strap is snug.',
  },
  noPermission: {
    title: 'Lento isn’t monitoring',
    body: 'It needs access to your heart rate. Tap to grant it.',
  },
} as const;
