import { screen } from '@testing-library/react-native';
import type { TipBilling } from '~/services/tips/tipBilling';
import { createTestPair } from '../../support/createTestPair';
import { pressControl } from '../../support/phoneActions';
import { renderPhone } from '../../support/renderPhone';

const SMALL_TIP = 'Small tip, £1.99';

async function renderSupport(billingOverrides: Partial<TipBilling> = {}) {
  const { phone } = createTestPair();
  const tipBilling = Object.assign(phone.services.tipBilling, billingOverrides);
  await renderPhone(phone, { tab: 'Settings' });
  return tipBilling;
}

const createPendingPromise = () => new Promise<never>(() => undefined);

describe('SupportSection', () => {
  it('says that tips are loading', async () => {
    await renderSupport({ listTips: createPendingPromise });

    expect(screen.getByText('Loading tips from Google Play…')).toBeOnTheScreen();
  });

  it('says that tips are unavailable', async () => {
    await renderSupport({ listTips: async () => ({ status: 'unavailable' }) });

    expect(screen.getByText('Tips aren’t available on this phone right now.')).toBeOnTheScreen();
  });

  it('loads the tips again on request', async () => {
    const listTips = jest
      .fn()
      .mockResolvedValueOnce({ status: 'failed' })
      .mockResolvedValue({ status: 'listed', tips: [{ productId: 'tip_small', price: '£1.99' }] });
    await renderSupport({ listTips });

    await pressControl('button', 'Try loading tips again');

    expect(screen.getByRole('button', { name: SMALL_TIP })).toBeOnTheScreen();
  });

  it('disables the tips during a purchase', async () => {
    await renderSupport({ buy: createPendingPromise });

    await pressControl('button', SMALL_TIP);

    expect(screen.getByRole('button', { name: 'Large tip, £9.99' })).toBeDisabled();
  });

  it.each([
    ['success', 'Thank you'],
    ['pending', 'Your tip is pending'],
    ['error', 'The tip didn’t go through'],
  ] as const)('answers the outcome %s with "%s"', async (outcome, expectedText) => {
    const tipBilling = await renderSupport();
    tipBilling.setOutcome(outcome);

    await pressControl('button', SMALL_TIP);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('thanks the user when a pending payment arrives', async () => {
    const tipBilling = await renderSupport();
    tipBilling.setOutcome('pending');
    await pressControl('button', SMALL_TIP);

    tipBilling.payPendingPurchases();

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });
});
