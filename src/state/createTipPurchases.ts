import { createStore } from 'zustand/vanilla';
import type { StorePurchase, TipListing, TipProductId } from '~/services/tips/tipBilling';
import type { PhoneCore } from './phoneCore';
import type { PhoneServices } from './phoneServices';

/** Holds each `TipPurchase` under its `tokenHash`. */
const TIP_STORE_ID = 'tips';

interface TipPurchase {
  productId: string;
  purchasedAt: number;
  tokenHash: string;
}

export interface TipState {
  listing: TipListing | { status: 'loading' };
  isBuying: boolean;
  /** How the latest purchase ended. A cancelled or pending one has no outcome. */
  outcome: 'purchased' | 'failed' | null;
  hasPendingPurchase: boolean;
  hasTipped: boolean;
}

/** Sells tips. It contacts the store only when one of its functions is called. */
export function createTipPurchases(
  { valueStore }: Pick<PhoneCore, 'valueStore'>,
  { tipBilling, tokenHasher, clock }: Pick<PhoneServices, 'tipBilling' | 'tokenHasher' | 'clock'>,
) {
  const store = createStore<TipState>(() => ({
    listing: { status: 'loading' },
    isBuying: false,
    outcome: null,
    hasPendingPurchase: false,
    hasTipped: valueStore.listKeys(TIP_STORE_ID).length > 0,
  }));

  async function finishPurchase({ productId, token }: StorePurchase): Promise<void> {
    const tokenHash = await tokenHasher.hashToken(token);
    const purchase: TipPurchase = { productId, purchasedAt: clock.getNow().ts, tokenHash };
    const isStored =
      valueStore.listKeys(TIP_STORE_ID).includes(tokenHash) ||
      valueStore.writeValue(TIP_STORE_ID, tokenHash, purchase);
    store.setState({ outcome: 'purchased', hasTipped: true });
    // The store forgets a consumed purchase, so one that could not be stored stays unfinished.
    if (isStored) await tipBilling.consumePurchase(token);
  }

  /** Finishes each purchase that was paid later or interrupted. Runs when the app is opened. */
  async function finishPurchases(): Promise<void> {
    const listing = await tipBilling.listUnfinishedPurchases();
    if (listing.status !== 'listed') return;
    store.setState({ hasPendingPurchase: listing.purchases.some(({ isPending }) => isPending) });
    await Promise.all(listing.purchases.filter(({ isPending }) => !isPending).map(finishPurchase));
  }

  async function loadTips(): Promise<void> {
    store.setState({ listing: { status: 'loading' } });
    store.setState({ listing: await tipBilling.listTips() });
  }

  async function buyTip(productId: TipProductId): Promise<void> {
    if (store.getState().isBuying) return;
    store.setState({ isBuying: true, outcome: null });
    const result = await tipBilling.buy(productId);
    store.setState({ isBuying: false });

    switch (result.status) {
      case 'purchased':
        await finishPurchase(result.purchase);
        break;
      case 'alreadyOwned':
        await finishPurchases();
        break;
      case 'pending':
        store.setState({ hasPendingPurchase: true });
        break;
      case 'unavailable':
      case 'failed':
        store.setState({ outcome: 'failed' });
        break;
      case 'cancelled':
        break;
    }
  }

  tipBilling.onPurchasesChange(() => void finishPurchases());

  return { store, loadTips, buyTip, finishPurchases };
}
