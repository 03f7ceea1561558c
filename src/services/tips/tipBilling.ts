import type { Subscribe } from '../platform/emitter';

/** The one-time products of the store, cheapest first. */
export const TIP_PRODUCT_IDS = ['tip_small', 'tip_medium', 'tip_large'] as const;
export type TipProductId = (typeof TIP_PRODUCT_IDS)[number];

export interface Tip {
  productId: TipProductId;
  /** Formatted by the store, in the user's currency. */
  price: string;
}

/** `unavailable`: this device or account cannot buy tips. `failed`: a retry may succeed. */
export interface BillingFailure {
  status: 'unavailable' | 'failed';
}

export type TipListing = { status: 'listed'; tips: Tip[] } | BillingFailure;

/** A purchase that has not been consumed. The store refunds a paid one after three days. */
export interface StorePurchase {
  productId: string;
  token: string;
  /** The user has chosen a delayed payment, such as cash, and has not paid yet. */
  isPending: boolean;
}

export type PurchaseListing = { status: 'listed'; purchases: StorePurchase[] } | BillingFailure;

export type BuyResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' }
  | BillingFailure;

/** The app store's billing. No method rejects. */
export interface TipBilling {
  listTips: () => Promise<TipListing>;
  buy: (productId: TipProductId) => Promise<BuyResult>;
  listUnfinishedPurchases: () => Promise<PurchaseListing>;
  /** Finishes a purchase, so its product can be bought again. A failure leaves it unfinished. */
  consumePurchase: (token: string) => Promise<void>;
  /** Fires when a purchase changes outside `buy`, as when a pending payment completes. */
  onPurchasesChange: Subscribe;
}

export interface TokenHasher {
  /** Resolves to the SHA-256 digest of `token` in hexadecimal. */
  hashToken: (token: string) => Promise<string>;
}
