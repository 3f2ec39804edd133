import { add } from 'date-fns';
import { randomUUID } from 'expo-crypto';

const ENTITLEMENT_KEY = 'fakeStoreEntitlement';
const PRICES = { monthly: 2.49, yearly: 19.99, lifetime: 49.99 };
const DURATIONS = { monthly: { months: 1 }, yearly: { years: 1 } };

const formatPrice = (price) =>
  new Intl.NumberFormat(undefined, { style: 'currency', currency: 'GBP' }).format(price);

/** The receipt has the format that FakeReceiptVerifier in server/dev/fake_store.py reads. */
function buildEntitlement(planId, userId, isExpired) {
  const expiresAt = planId in DURATIONS ? add(new Date(), DURATIONS[planId]) : null;
  const receipt = JSON.stringify({
    purchase_id: randomUUID(),
    plan: planId,
    expires_at: isExpired ? add(new Date(), { days: -1 }) : expiresAt,
    buyer_id: userId,
  });
  return { planId, receipt };
}

/**
 * Returns a Billing for one device. `storeAccount` is shared between devices, and holds the
 * last `entitlement` and the `outcome` of the next purchase: purchased (the default),
 * cancelled, pending, failed, expired or unavailable.
 * @returns {import('../../src/adapters/billing').Billing}
 */
export function createFakeBilling({ storeAccount, deviceStorage }) {
  const saveOnDevice = (entitlement) =>
    deviceStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));

  return {
    async getPlans() {
      const { outcome } = await storeAccount.read();
      if (outcome === 'unavailable') return [];
      return Object.entries(PRICES).map(([id, price]) => ({
        id,
        price,
        localizedPrice: formatPrice(price),
      }));
    },

    async purchase(planId, { userId } = {}) {
      if (!(planId in PRICES)) throw new Error(`planId must be one of getPlans(), got ${planId}`);
      const { outcome } = await storeAccount.read();
      if (outcome === 'failed') throw new Error('The fake store declined the payment');
      if (outcome === 'cancelled' || outcome === 'pending') return { status: outcome };
      const entitlement = buildEntitlement(planId, userId, outcome === 'expired');
      await storeAccount.update({ entitlement });
      await saveOnDevice(entitlement);
      return { status: 'purchased', entitlement };
    },

    async restore() {
      const { entitlement = null } = await storeAccount.read();
      await saveOnDevice(entitlement);
      return entitlement;
    },

    getEntitlement: async () => JSON.parse(await deviceStorage.getItem(ENTITLEMENT_KEY)),
  };
}
