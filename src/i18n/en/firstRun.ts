export const firstRun = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  continue: 'Continue',
  welcome: {
    title: 'A quiet nudge when it’s time to rest',
    body: 'Your watch lets you know when your heart rate stays above the limit you choose.',
    wellness: {
      title: 'A wellness aid',
      body: 'Lento is not a medical device or a supervised alarm.',
    },
    accuracy: {
      title: 'Wrist readings are approximate',
      body: 'Trust how you feel over any number.',
    },
    privacy: {
      title: 'Yours alone',
      body: 'No account. Your data stays on your watch and phone.',
    },
  },
  watch: {
    title: 'Connect your watch',
    body: 'Your watch measures and nudges on its own, even when your phone is out of reach.',
    skip: 'Set up my watch later',
  },
  permissions: {
    title: 'Allow access',
    body: 'You answer these on your watch. Only heart rate is needed to start.',
    allGranted: 'Your watch has everything it needs.',
    unknown: 'You can allow these later, in Lento on your watch.',
    skip: 'Allow later',
  },
  limit: {
    title: 'Choose your limit',
    body: 'You’ll get a nudge when your heart rate stays above it. You can change it any time.',
    helpTitle: 'Not sure?',
    helpBody: 'If you were given a number, use it. Otherwise start here and adjust it later.',
    finish: 'Finish',
  },
} as const;
