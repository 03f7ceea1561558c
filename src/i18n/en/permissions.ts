export const permissions = {
  heartRate: { title: 'Heart rate', reason: 'Needed to measure your heart rate.' },
  notifications: { title: 'Notifications', reason: 'Lets you snooze from the watch face.' },
  backgroundHeartRate: {
    title: 'Background access',
    reason: 'Resumes monitoring after a restart.',
  },
  exactAlarms: { title: 'Alarms and reminders', reason: 'Saves battery between checks.' },
  steps: { title: 'Physical activity', reason: 'Tells Lento when you’re moving.' },
  status: { granted: 'Allowed', denied: 'Not allowed', blocked: 'Turned off' },
  allow: 'Allow on watch',
  allowNamed: 'Allow on watch: {{title}}',
  request: {
    pending: 'Reaching your watch…',
    sent: 'Continue on your watch.',
    failed: 'Couldn’t reach your watch. Bring it closer and try again.',
  },
  banner: {
    title: 'Your watch needs heart rate access',
    body: 'Monitoring can’t start without it.',
    action: 'Grant access',
    stepsTitle: 'Steps access needed',
    stepsBody: 'Without it, this has no effect.',
    noSensorTitle: 'No heart rate sensor',
    noSensorBody: 'Lento needs a watch that can measure heart rate.',
  },
} as const;
