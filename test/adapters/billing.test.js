import { unavailableBilling } from '../../src/adapters/billing';
import { createMemoryBilling } from '../support/fakes/billing';

describe.each([
  ['unavailable Billing', () => unavailableBilling, []],
  ['fake Billing', createMemoryBilling, ['monthly', 'yearly', 'lifetime']],
])('contract of the %s', (_name, createBilling, planIds) => {
  test('lists each plan with its price', async () => {
    expect(await createBilling().getPlans()).toEqual(
      planIds.map((id) => ({ id, price: expect.any(Number), localizedPrice: expect.any(String) })),
    );
  });

  test('has no entitlement before a purchase', async () => {
    expect(await createBilling().getEntitlement()).toBeNull();
  });

  test('restores nothing before a purchase', async () => {
    expect(await createBilling().restore()).toBeNull();
  });

  test('rejects a plan that it does not list', async () => {
    await expect(createBilling().purchase('weekly')).rejects.toThrow('got weekly');
  });
});

describe('fake Billing', () => {
  test.each(['monthly', 'yearly', 'lifetime'])('keeps a purchase of %s', async (planId) => {
    const billing = createMemoryBilling();

    await billing.purchase(planId);

    expect(await billing.getEntitlement()).toEqual({ planId, receipt: expect.any(String) });
  });

  test.each(['cancelled', 'pending', 'failed'])(
    'leaves the entitlement unchanged when a purchase is %s',
    async (outcome) => {
      const storeAccount = {};
      const billing = createMemoryBilling(storeAccount);
      const { entitlement } = await billing.purchase('monthly');
      storeAccount.outcome = outcome;

      await Promise.allSettled([billing.purchase('yearly')]);

      expect(await billing.getEntitlement()).toEqual(entitlement);
    },
  );

  test('issues a receipt that has already expired', async () => {
    const { entitlement } = await createMemoryBilling({ outcome: 'expired' }).purchase('yearly');

    expect(Date.parse(JSON.parse(entitlement.receipt).expires_at)).toBeLessThan(Date.now());
  });

  test('restores a purchase on a second device', async () => {
    const storeAccount = {};
    const { entitlement } = await createMemoryBilling(storeAccount).purchase('yearly');

    expect(await createMemoryBilling(storeAccount).restore()).toEqual(entitlement);
  });
});
