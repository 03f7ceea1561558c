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
  allow: 'Allow',
  allowSpoken: 'Allow on watch: {{title}}',
  request: {
    pending: 'Reaching your watch…',
    sent: 'Continue on your watch.',
    failed: 'Couldn’t reach your watch. Bring it closer and try again.',
  },
  banner: {
    heartRate: {
      title: 'Your watch needs heart rate access',
      body: 'Monitoring can’t start without it.',
    },
    steps: {
      title: 'Your watch needs physical activity access',
      body: 'Without it, Lento can’t tell when you’re moving.',
    },
    noSensor: {
      title: 'No heart rate sensor',
      body: 'Lento needs a watch that can measure heart rate.',
    },
    action: 'Grant access',
  },
} as const;
