import { str as getCrc32 } from 'crc-32';
import { createEmitter } from '~/services/platform/emitter';
import type {
  BuyResult,
  StorePurchase,
  Tip,
  TipBilling,
  TokenHasher,
} from '~/services/tips/tipBilling';

const TIPS: Tip[] = [
  { productId: 'tip_small', price: '£1.99' },
  { productId: 'tip_medium', price: '£4.99' },
  { productId: 'tip_large', price: '£9.99' },
];

export type TipOutcome = 'success' | 'cancel' | 'error' | 'pending' | 'unavailable';

interface FakeTipBilling extends TipBilling {
  /** Decides each later purchase. `unavailable` also applies to the list of tips. */
  setOutcome: (outcome: TipOutcome) => void;
  payPendingPurchases: () => void;
}

/** Like Google Play, it sells a product again only after its last purchase is consumed. */
export function createFakeTipBilling(): FakeTipBilling {
  const purchaseChanges = createEmitter();
  let outcome: TipOutcome = 'success';
  let purchases: StorePurchase[] = [];
  let purchaseCount = 0;

  function buyProduct(productId: string): BuyResult {
    if (outcome === 'cancel') return { status: 'cancelled' };
    if (outcome === 'error') return { status: 'failed' };
    if (outcome === 'unavailable') return { status: 'unavailable' };
    if (purchases.some((owned) => owned.productId === productId)) return { status: 'alreadyOwned' };

    purchaseCount += 1;
    const token = `purchase-token-${purchaseCount}`;
    const purchase = { productId, token, isPending: outcome === 'pending' };
    purchases = [...purchases, purchase];
    return purchase.isPending ? { status: 'pending' } : { status: 'purchased', purchase };
  }

  return {
    listTips: () =>
      Promise.resolve(
        outcome === 'unavailable' ? { status: 'unavailable' } : { status: 'listed', tips: TIPS },
      ),
    buy: (productId) => Promise.resolve(buyProduct(productId)),
    listUnfinishedPurchases: () => Promise.resolve({ status: 'listed', purchases }),
    consumePurchase(token) {
      purchases = purchases.filter((purchase) => purchase.token !== token);
      return Promise.resolve();
    },
    onPurchasesChange: purchaseChanges.subscribe,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    payPendingPurchases() {
      purchases = purchases.map((purchase) => ({ ...purchase, isPending: false }));
      purchaseChanges.emit();
    },
  };
}

/** Uses CRC-32, because Web Crypto answers from another thread, which a fake clock cannot wait for. */
export function createFakeTokenHasher(): TokenHasher {
  return { hashToken: (token) => Promise.resolve(String(getCrc32(token))) };
}
