export const exportLog = {
  title: 'Export log',
  body: 'Lento makes a file of your readings and events. You choose where it goes.',
  scopeLabel: 'What to export',
  formatLabel: 'File type',
  formats: {
    csv: { title: 'CSV', body: 'One table that opens in a spreadsheet' },
    zip: { title: 'Zip', body: 'Daily tables, totals, episodes, tags and notes' },
  },
  largeCsvNote: 'A table this long may not fit in a spreadsheet. Zip splits it by day.',
  confirm: { day: 'Export this day', all: 'Export everything' },
  writing: 'Making your file',
  writingBody: 'Keep Lento open until it is ready.',
  percent: '{{percent}}%',
  ready: 'Your file is ready',
  fileDetail: '{{fileName}}\n{{size}}',
  kilobytes: '{{size}} kB',
  megabytes: '{{size}} MB',
  shareAgain: 'Share again',
  failure: {
    write: {
      title: 'The file couldn’t be made',
      body: 'Your log is unchanged. Check that your phone has free space, then try again.',
    },
    share: {
      title: 'The file couldn’t be shared',
      body: 'Your log is unchanged. Please try again.',
    },
  },
} as const;
