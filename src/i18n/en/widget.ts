export const widget = {
  name: 'Heart rate',
  description: 'Your latest reading from the watch',
  quietUntil: 'Quiet till {{time}}',
  statusWithQuiet: '{{status}} · Quiet',
  readingTime: 'at {{time}}',
  lastReading: 'Last reading {{bpm}} bpm',
  lastReadingTime: '{{date}} at {{time}}',
  emptyTitle: 'No readings yet',
  emptyDetail: 'Tap to open Lento',
  readingLabel: 'Lento. {{status}}. {{bpm}} {{unit}} {{time}}.',
  messageLabel: 'Lento. {{status}}. {{title}}. {{detail}}.',
} as const;
