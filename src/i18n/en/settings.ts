export const settings = {
  sync: {
    current: 'Up to date on your watch',
    sending: 'Sending to your watch…',
    waiting: 'Changes waiting for your watch',
  },
  sections: {
    permissions: 'Watch permissions',
    limit: 'Your limit',
    escalation: 'Nudges and alarm',
    output: 'Vibration and sound',
    budget: 'Daily budget',
    activity: 'Activity awareness',
    sampling: 'Responsiveness',
    about: 'About',
  },
  numeric: {
    limitBpm: 'Heart rate limit',
    adaptiveOffsetBpm: 'Above resting rate',
    delaySec: 'Wait before the first nudge',
    nudgeIntervalSec: 'Time between nudges',
    nudgesBeforeAlarm: 'Nudges before the alarm',
    snoozeMin: 'Snooze length',
    dailyBudgetMin: 'Time above your limit',
    activityMarginBpm: 'Extra margin',
    activityExtraDelaySec: 'Extra wait',
  },
  addedValue: '+{{value}}',
  adaptive: {
    title: 'Follow my resting rate',
    preview: 'Resting {{restingBpm}} + {{offsetBpm}} would be {{limitBpm}} bpm',
    active: 'Resting {{restingBpm}} + {{offsetBpm}} is {{limitBpm}} bpm today',
    activeReduced: 'Resting {{restingBpm}} + {{offsetBpm}} is {{limitBpm}} bpm on a usual day',
    fallbackReduced: 'No resting rate for today yet, so your fixed limit applies.',
    unknown: 'Uses your last 3 days. No resting rate for today yet.',
    fallback: 'No resting rate for today yet, so your limit of {{limitBpm}} bpm applies.',
    fixedLimitHint: 'Used only on days without a resting rate.',
  },
  reducedLimit: { title: 'Low day: {{value}}', body: 'Your usual setting returns at midnight.' },
  escalation: {
    firstNudge: 'Nudge',
    alarm: 'Alarm',
    noAlarm: 'Off',
    summaryWithoutAlarm:
      'Above {{limitBpm}} for {{delay}}, you get a nudge every {{interval}}, and no alarm.',
    summary_one:
      'Above {{limitBpm}} for {{delay}}, you get one nudge, then the alarm {{interval}} later.',
    summary_other:
      'Above {{limitBpm}} for {{delay}}, you get {{count}} nudges, {{interval}} apart, then the alarm.',
  },
  output: {
    nudge: { title: 'Nudge with', tryIt: 'Try it: nudge' },
    alarm: { title: 'Alarm with', tryIt: 'Try it: alarm' },
    modes: { vibrate: 'Vibration', sound: 'Sound', both: 'Both' },
    tryIt: 'Try it',
    preview: {
      pending: 'Playing…',
      bothPlayed: 'Played on your phone and watch.',
      watchDisconnected: 'Played on your phone. Your watch isn’t connected.',
      watchFailed: 'Played on your phone, but your watch didn’t answer.',
      phoneFailed: 'Played on your watch, but not on your phone.',
      bothFailed: 'Couldn’t play it. Please try again.',
    },
    noteWithoutAlarm:
      'When your watch is muted, nudges vibrate instead. The alarm is off in Gentler alerts.',
    note: 'When your watch is muted, nudges vibrate instead. The alarm plays as chosen and also vibrates.',
  },
  budgetNote: 'Starts again at midnight. Snoozed time counts too.',
  activity: {
    title: 'Allow more when I’m moving',
    subtitle: 'A higher limit and a longer wait while you walk.',
  },
  sampling: {
    saver: { title: 'Battery saver', battery: 'Uses the least battery.' },
    balanced: { title: 'Balanced', battery: 'Uses more battery.' },
    fastest: { title: 'Fastest', battery: 'Uses the most battery.' },
    subtitle: 'Up to {{wait}} between checks.\n{{battery}}',
    triggered: {
      title: 'Check sooner when I move',
      subtitle: 'Adds short checks when you take steps or get closer to your limit.',
    },
    note: 'Near or above your limit, your watch measures continuously in every mode.',
  },
  about: { disclaimerTitle: 'Please keep in mind', version: 'Lento {{version}}' },
  privacy: {
    title: 'Privacy',
    summary: 'No account, ads or analytics.',
    storage: {
      title: 'On your two devices',
      body: 'Your readings and settings are kept on your watch and phone. Lento has no server, and stays out of Android backups.',
    },
    link: {
      title: 'From watch to phone',
      body: 'They sync when they’re near each other. If Bluetooth drops midway, Google Play services may pass a message on, end-to-end encrypted.',
    },
    health: {
      title: 'Health Connect',
      body: 'Lento writes your heart rate to Health Connect only while that switch is on in Settings. It writes nothing else, and never reads from it.',
    },
    tips: {
      title: 'Tips',
      body: 'Google Play handles the payment. Lento never sees your payment details.',
    },
    control: {
      title: 'Export and delete',
      body: 'You can do both in Log. An export goes only where you send it. Deleting clears both devices; Health Connect keeps its copies.',
    },
  },
} as const;
