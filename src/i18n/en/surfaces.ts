export const surfaces = {
  readingTime: ' · {{time}}',
  tapToOpen: 'Tap to open',
  tapToResume: 'Tap to resume',
  quietDescription: 'Quiet until {{time}}. {{state}}',
  readingDescription: '{{status}}, {{bpm}} bpm at {{time}}',
  tileDescription: '{{state}}. {{footer}}.',
  complicationDescription: 'Lento: {{state}}',
} as const;
