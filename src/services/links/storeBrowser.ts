export interface StoreBrowser {
  /** Opens Lento's store listing in a browser on the phone. Resolves to whether it opened. */
  openStoreListing: () => Promise<boolean>;
}
