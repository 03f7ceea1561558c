export const app = {
  tabs: { Today: 'Today', Log: 'Log', Trends: 'Trends', Settings: 'Settings' },
  connection: {
    checking: { title: 'Looking for your watch', body: 'This only takes a moment.' },
    connected: { title: 'Watch connected', body: 'Lento is on your watch.' },
    outOfRange: { title: 'Watch not connected', body: 'Bring it closer and check Bluetooth.' },
    noWatch: { title: 'Watch not connected', body: 'Pair a Wear OS watch with this phone.' },
    appMissing: { title: 'Lento isn’t on your watch yet', body: 'Your watch does the measuring.' },
    lastSync: 'Last synced {{age}}. Your watch works on its own.',
  },
  install: {
    action: 'Install on watch',
    pending: 'Reaching your watch…',
    openedOnWatch: 'Continue in the Play Store on your watch.',
    openedOnPhone: 'The Play Store opened on this phone. Choose your watch there.',
    failed: 'Couldn’t open the Play Store. Search for Lento on your watch.',
  },
  storage: {
    unreadable: {
      title: 'Some data couldn’t be read',
      body: 'It was set aside, not erased. Please check your limit.',
    },
    writeFailed: {
      title: 'Couldn’t save on this phone',
      body: 'Free up some space to keep your changes.',
    },
  },
  dismiss: 'Dismiss',
  crash: {
    title: 'Something went wrong',
    body: 'This screen couldn’t be shown. Your watch works on its own, and your log is still here.',
  },
} as const;
