import { z } from 'zod';
import type { NativePurchase, TipBillingModule } from '../../../modules/tip-billing';
import type { Logger } from '../platform/logger';
import {
  TIP_PRODUCT_IDS,
  type BillingFailure,
  type StorePurchase,
  type TipBilling,
} from './tipBilling';

const codedErrorSchema = z.object({ code: z.string() });

function getErrorCode(error: unknown): string | undefined {
  return codedErrorSchema.safeParse(error).data?.code;
}

function parsePurchases(purchases: NativePurchase[]): StorePurchase[] {
  return purchases
    .filter(({ state }) => state !== 'unspecified')
    .map(({ productId, token, state }) => ({ productId, token, isPending: state === 'pending' }));
}

/** Creating the adapter does not connect to Google Play; its first call does. */
export function createTipBilling(nativeModule: TipBillingModule, logger: Logger): TipBilling {
  function reportFailure(functionName: string, error: unknown): BillingFailure {
    logger.logWarning(`TipBilling.${functionName} failed`, error);
    return { status: getErrorCode(error) === 'ERR_UNAVAILABLE' ? 'unavailable' : 'failed' };
  }

  return {
    async listTips() {
      try {
        const products = await nativeModule.listProducts([...TIP_PRODUCT_IDS]);
        const tips = TIP_PRODUCT_IDS.flatMap((productId) => {
          const product = products.find((candidate) => candidate.productId === productId);
          return product ? [{ productId, price: product.price }] : [];
        });
        return tips.length > 0 ? { status: 'listed', tips } : { status: 'unavailable' };
      } catch (error) {
        return reportFailure('listProducts', error);
      }
    },
    async buy(productId) {
      try {
        const [purchase] = parsePurchases(await nativeModule.buy(productId));
        if (!purchase) return { status: 'failed' };
        return purchase.isPending ? { status: 'pending' } : { status: 'purchased', purchase };
      } catch (error) {
        if (getErrorCode(error) === 'ERR_CANCELLED') return { status: 'cancelled' };
        if (getErrorCode(error) === 'ERR_ALREADY_OWNED') return { status: 'alreadyOwned' };
        return reportFailure('buy', error);
      }
    },
    async listUnfinishedPurchases() {
      try {
        return { status: 'listed', purchases: parsePurchases(await nativeModule.listPurchases()) };
      } catch (error) {
        return reportFailure('listPurchases', error);
      }
    },
    async consumePurchase(token) {
      try {
        await nativeModule.consumePurchase(token);
      } catch (error) {
        // ERR_NOT_OWNED means that an earlier call consumed it.
        if (getErrorCode(error) !== 'ERR_NOT_OWNED') reportFailure('consumePurchase', error);
      }
    },
    onPurchasesChange(handler) {
      const subscription = nativeModule.addListener('onPurchasesChange', handler);
      return () => subscription.remove();
    },
  };
}
