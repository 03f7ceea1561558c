export const alertOptions = {
  title: 'Gentler alerts',
  summary: 'Quiet hours, nudges only and more.',
  sections: {
    quietHours: 'Overnight',
    escalation: 'Above your limit',
    statusVibrations: 'Soft vibrations',
  },
  quietHours: {
    title: 'Quiet hours',
    off: 'Pause alerts every night.',
    on: 'No alerts from {{startTime}} to {{endTime}} ({{duration}}).',
    startMin: 'Start time',
    endMin: 'End time',
    note: 'Recording and your budget carry on.',
  },
  alarmDisabled: {
    title: 'Nudges only',
    subtitle: 'No alarm. Nudges repeat while you’re above your limit.',
  },
  hysteresis: {
    title: 'Ignore brief dips',
    subtitle:
      'Fewer nudges when you hover around your limit. They start over only after 30 s under it, or 5 bpm below it.',
  },
  statusVibrations: {
    recovery: {
      title: 'Back under your limit',
      subtitle: 'One long pulse, once you’ve been under for a minute after a nudge.',
    },
    budget: {
      title: 'Budget running out',
      subtitle: 'Three short taps at 75% used. A tap and a long pulse at 100%.',
    },
    note: 'Softer than a nudge. Silent during quiet time and a snooze.',
  },
} as const;
