export const chart = {
  notMonitored: 'Not monitored',
  day: {
    limit: 'Limit',
    summary:
      'Heart rate graph. From {{min}} to {{max}} bpm, with a limit of {{limitBpm}}. {{alerts}}.',
    emptySummary: 'Heart rate graph. No readings. The limit is {{limitBpm}} bpm.',
    noAlerts: 'No alerts',
    noReadings: 'No readings',
    bpmRange: '{{min}} to {{max}} bpm',
    timeRange: '{{start}} to {{end}}',
    marker: { nudge: 'Nudge', alarm: 'Alarm', snooze: 'Snooze' },
    count: {
      nudge_one: '{{count}} nudge',
      nudge_other: '{{count}} nudges',
      alarm_one: '{{count}} alarm',
      alarm_other: '{{count}} alarms',
      snooze_one: '{{count}} snooze',
      snooze_other: '{{count}} snoozes',
    },
  },
} as const;
