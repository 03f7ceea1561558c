/** Opens a screen on the other device. Each call resolves to whether the request was sent. */
export interface RemoteLauncher {
  /** Opens Lento's store listing. */
  openStoreListing: () => Promise<boolean>;
  /** Opens Lento at `lento://<path>`. */
  openApp: (path: 'live' | 'settings') => Promise<boolean>;
}
