import { createTipBilling } from '~/services/tips/tipBillingAdapter';
import { createFakeLogger } from '../../../dev/platform-fake';
import type { TipBillingModule } from '../../../modules/tip-billing';

const PURCHASE = { productId: 'tip_small', token: 'token-1' };

function createAdapter(nativeModule: Partial<TipBillingModule>, logger = createFakeLogger()) {
  return createTipBilling(nativeModule as TipBillingModule, logger);
}

const mockReply = (reply: unknown) => jest.fn().mockResolvedValue(reply);
const mockError = (code?: string) =>
  jest.fn().mockRejectedValue(Object.assign(new Error(), { code }));

describe('listTips', () => {
  it('orders the products by size', async () => {
    const listProducts = mockReply([
      { productId: 'tip_large', price: '9,99 €' },
      { productId: 'tip_small', price: '1,99 €' },
    ]);

    expect(await createAdapter({ listProducts }).listTips()).toEqual({
      status: 'listed',
      tips: [
        { productId: 'tip_small', price: '1,99 €' },
        { productId: 'tip_large', price: '9,99 €' },
      ],
    });
  });

  it.each([
    ['an empty reply', 'unavailable', mockReply([])],
    ['ERR_UNAVAILABLE', 'unavailable', mockError('ERR_UNAVAILABLE')],
    ['ERR_TRANSIENT', 'failed', mockError('ERR_TRANSIENT')],
  ])('maps %s to %s', async (_, status, listProducts) => {
    expect(await createAdapter({ listProducts }).listTips()).toEqual({ status });
  });
});

describe('buy', () => {
  it('returns a paid purchase', async () => {
    const buy = mockReply([{ ...PURCHASE, state: 'purchased' }]);

    expect(await createAdapter({ buy }).buy('tip_small')).toEqual({
      status: 'purchased',
      purchase: { ...PURCHASE, isPending: false },
    });
  });

  it.each([
    ['an unpaid purchase', 'pending', mockReply([{ ...PURCHASE, state: 'pending' }])],
    ['an unspecified state', 'failed', mockReply([{ ...PURCHASE, state: 'unspecified' }])],
    ['an empty reply', 'failed', mockReply([])],
    ['ERR_CANCELLED', 'cancelled', mockError('ERR_CANCELLED')],
    ['ERR_ALREADY_OWNED', 'alreadyOwned', mockError('ERR_ALREADY_OWNED')],
    ['ERR_UNAVAILABLE', 'unavailable', mockError('ERR_UNAVAILABLE')],
    ['ERR_TRANSIENT', 'failed', mockError('ERR_TRANSIENT')],
    ['an error without a code', 'failed', mockError()],
  ])('maps %s to %s', async (_, status, buy) => {
    expect(await createAdapter({ buy }).buy('tip_small')).toEqual({ status });
  });
});

describe('listUnfinishedPurchases', () => {
  it.each([
    ['an empty reply', mockReply([]), { status: 'listed', purchases: [] }],
    [
      'an unpaid purchase',
      mockReply([{ ...PURCHASE, state: 'pending' }]),
      { status: 'listed', purchases: [{ ...PURCHASE, isPending: true }] },
    ],
    ['an error', mockError('ERR_TRANSIENT'), { status: 'failed' }],
  ])('maps %s', async (_, listPurchases, expected) => {
    expect(await createAdapter({ listPurchases }).listUnfinishedPurchases()).toEqual(expected);
  });
});

describe('consumePurchase', () => {
  it.each([
    ['ERR_TRANSIENT', ['TipBilling.consumePurchase failed']],
    ['ERR_NOT_OWNED', []],
  ])('resolves after %s and logs %j', async (code, expectedMessages) => {
    const logger = createFakeLogger();

    await createAdapter({ consumePurchase: mockError(code) }, logger).consumePurchase('token-1');

    expect(logger.messages).toEqual(expectedMessages);
  });
});

describe('onPurchasesChange', () => {
  it('listens to the native event until it is unsubscribed', () => {
    const handler = jest.fn();
    const remove = jest.fn();
    const addListener = jest.fn(() => ({ remove }));

    const unsubscribe = createAdapter({ addListener }).onPurchasesChange(handler);
    unsubscribe();

    expect(addListener).toHaveBeenCalledWith('onPurchasesChange', handler);
    expect(remove).toHaveBeenCalledTimes(1);
  });
});
