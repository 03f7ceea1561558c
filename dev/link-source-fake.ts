import { createEmitter } from '~/services/platform/emitter';

/** A `LinkSource` whose links are opened by calling `openUrl`. */
export function createFakeLinkSource(initialUrl: string | null = null) {
  const urls = createEmitter<string>();
  return {
    getInitialUrl: () => Promise.resolve(initialUrl),
    onOpenUrl: urls.subscribe,
    openUrl: urls.emit,
  };
}
