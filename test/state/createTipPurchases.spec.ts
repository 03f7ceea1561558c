import { z } from 'zod';
import { createValueStore } from '~/services/storage/valueStore';
import { createTipPurchases } from '~/state/createTipPurchases';
import { createFakePlatform } from '../../dev/platform-fake';
import { createTimeline } from '../../dev/timeline';
import { createFakeTipBilling, createFakeTokenHasher, type TipOutcome } from '../tip-fake';

const START_TS = 1_800_000_000_000;
const STORED_PURCHASE = {
  productId: 'tip_small',
  purchasedAt: START_TS,
  tokenHash: '1491154895',
};

function createTestTips(outcome: TipOutcome) {
  const timeline = createTimeline(START_TS);
  const services = {
    ...createFakePlatform(timeline),
    tipBilling: createFakeTipBilling(),
    tokenHasher: createFakeTokenHasher(),
  };
  services.tipBilling.setOutcome(outcome);
  const valueStore = createValueStore(services.storage, services.logger);
  const startApp = () => createTipPurchases({ valueStore }, services);
  const listStoredPurchases = () =>
    valueStore.listKeys('tips').map((key) => valueStore.readValue('tips', key, z.unknown()));
  return { ...services, timeline, tips: startApp(), startApp, listStoredPurchases };
}

describe('a paid tip', () => {
  it('is stored with the hash of its token', async () => {
    const { tips, listStoredPurchases } = createTestTips('success');

    await tips.buyTip('tip_small');

    expect(listStoredPurchases()).toEqual([STORED_PURCHASE]);
  });

  it('leaves its token out of storage', async () => {
    const { tips, storage } = createTestTips('success');

    await tips.buyTip('tip_small');

    expect(JSON.stringify(storage.getContents())).not.toContain('purchase-token');
  });

  it('can be bought again', async () => {
    const { tips, listStoredPurchases } = createTestTips('success');

    await tips.buyTip('tip_small');
    await tips.buyTip('tip_small');

    expect(listStoredPurchases()).toHaveLength(2);
  });

  it('is bought once by a double tap', async () => {
    const { tips, listStoredPurchases } = createTestTips('success');

    await Promise.all([tips.buyTip('tip_small'), tips.buyTip('tip_medium')]);

    expect(listStoredPurchases()).toEqual([STORED_PURCHASE]);
  });

  it('is remembered after a restart', async () => {
    const { tips, startApp } = createTestTips('success');

    await tips.buyTip('tip_small');

    expect(startApp().store.getState().hasTipped).toBe(true);
  });

  it('is not consumed while it cannot be stored', async () => {
    const { tips, storage, tipBilling } = createTestTips('success');
    storage.setWritesFailing(true);

    await tips.buyTip('tip_small');

    expect(await tipBilling.listUnfinishedPurchases()).toMatchObject({
      purchases: [{ productId: 'tip_small' }],
    });
  });

  it('is consumed later, and stored once, when consuming failed', async () => {
    const { tips, tipBilling, timeline, startApp, listStoredPurchases } = createTestTips('success');
    jest.spyOn(tipBilling, 'consumePurchase').mockResolvedValueOnce();
    await tips.buyTip('tip_small');
    timeline.advanceBy(60_000);

    await startApp().finishPurchases();

    expect(await tipBilling.listUnfinishedPurchases()).toEqual({ status: 'listed', purchases: [] });
    expect(listStoredPurchases()).toEqual([STORED_PURCHASE]);
  });
});

describe('an unpaid tip', () => {
  it.each(['cancel', 'error', 'unavailable', 'pending'] as const)(
    'stores nothing after the outcome %s',
    async (outcome) => {
      const { tips, storage } = createTestTips(outcome);

      await tips.buyTip('tip_small');

      expect(storage.getTotalBytes()).toBe(0);
    },
  );

  it('is still pending after a restart', async () => {
    const { tips, startApp } = createTestTips('pending');
    await tips.buyTip('tip_small');
    const restartedTips = startApp();

    await restartedTips.finishPurchases();

    expect(restartedTips.store.getState().hasPendingPurchase).toBe(true);
  });

  it('is reported as pending when it is bought again', async () => {
    const { tips, startApp } = createTestTips('pending');
    await tips.buyTip('tip_small');
    const restartedTips = startApp();

    await restartedTips.buyTip('tip_small');

    expect(restartedTips.store.getState()).toMatchObject({
      hasPendingPurchase: true,
      outcome: null,
    });
  });

  it('is finished when the app is opened after the payment', async () => {
    const { tips, tipBilling } = createTestTips('pending');
    await tips.buyTip('tip_small');
    tipBilling.payPendingPurchases();

    await tips.finishPurchases();

    expect(tips.store.getState()).toMatchObject({
      hasPendingPurchase: false,
      outcome: 'purchased',
    });
  });
});

describe('a background start', () => {
  it.each(['listTips', 'listUnfinishedPurchases'] as const)('does not call %s', (name) => {
    const { tipBilling, startApp } = createTestTips('success');
    const billingCall = jest.spyOn(tipBilling, name);

    startApp();

    expect(billingCall).not.toHaveBeenCalled();
  });
});
