import { createStore } from 'zustand/vanilla';
import type { WidgetContent, WidgetSnapshot } from '~/services/widget/homeWidget';

/** A `HomeWidget` that keeps the latest snapshot in a store. */
export function createFakeHomeWidget() {
  const store = createStore<{ snapshot: WidgetSnapshot | null }>(() => ({ snapshot: null }));

  return {
    store,
    showSnapshot: (snapshot: WidgetSnapshot): Promise<void> => {
      store.setState({ snapshot });
      return Promise.resolve();
    },
    /** Returns what the home screen shows at `ts`, in epoch milliseconds. */
    getContent: (ts: number): WidgetContent | null => {
      const { snapshot } = store.getState();
      if (snapshot === null) return null;
      const { content, expiry } = snapshot;
      if (expiry === null) return content;
      return ts >= expiry.validFromTs && ts <= expiry.expiryTs ? content : expiry.staleContent;
    },
  };
}
