export const tips = {
  section: 'Support development',
  title: 'Leave a tip',
  titleAfterTip: 'Leave another tip',
  body: 'Every feature is free. A one-off tip is optional and unlocks nothing.',
  names: { tip_small: 'Small', tip_medium: 'Medium', tip_large: 'Large' },
  choiceSpoken: '{{name}} tip, {{price}}',
  listing: {
    loading: 'Loading tips from Google Play…',
    unavailable: 'Tips aren’t available on this phone right now.',
    failed: 'Google Play couldn’t be reached.',
  },
  retrySpoken: 'Try loading tips again',
  notices: {
    purchased: { title: 'Thank you', body: 'Your tip helps to keep Lento free for everyone.' },
    pending: {
      title: 'Your tip is pending',
      body: 'Google Play will finish it once your payment arrives.',
    },
    failed: { title: 'The tip didn’t go through', body: 'You can try again whenever you like.' },
  },
} as const;
