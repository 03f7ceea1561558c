export const health = {
  section: 'Health data',
  toggle: 'Save to Health Connect',
  off: 'Share new heart rate readings with your other health apps.',
  requesting: 'Waiting for your permission…',
  waiting: 'New readings are saved about every {{interval}}.',
  lastSaved: 'Last saved {{age}}',
  openSettings: 'Open Health Connect',
  openStoreListing: 'Get Health Connect',
  openFailed: 'That didn’t open. Look for Health Connect in your phone’s settings or Google Play.',
  dismissSpoken: 'Dismiss the Health Connect message',
  problems: {
    refused: {
      title: 'Permission wasn’t given',
      body: 'To save readings, allow Lento in Health Connect and turn this on again. Monitoring isn’t affected.',
    },
    revoked: {
      title: 'Saving was turned off',
      body: 'Lento no longer has permission in Health Connect. Allow it there and turn this on again. Monitoring isn’t affected.',
    },
    unavailable: {
      title: 'Health Connect isn’t available',
      body: 'It needs Android 9 or later and doesn’t run in a work profile. You can still export your log.',
    },
    updateRequired: {
      title: 'Health Connect isn’t ready',
      body: 'Install or update it in Google Play to save your readings there.',
    },
    requestFailed: {
      title: 'Health Connect didn’t answer',
      body: 'Please try turning this on again in a moment.',
    },
    writeFailed: {
      title: 'Some readings aren’t saved yet',
      body: 'They are still in your log, and Lento will try again on its own. Monitoring isn’t affected.',
    },
  },
} as const;
