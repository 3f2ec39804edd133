/**
 * @typedef {'monthly' | 'yearly' | 'lifetime'} PlanId
 * @typedef {{ id: PlanId, price: number, localizedPrice: string }} Plan
 * @typedef {{ planId: PlanId, receipt: string }} Entitlement
 *   The store's record of a purchase. Only the server determines whether `receipt` grants Premium.
 *
 * @typedef {object} Billing Each method rejects when the store fails.
 * @property {() => Promise<Plan[]>} getPlans Empty if no plan is for sale.
 * @property {(planId: PlanId, options: { userId: string }) => Promise<{
 *   status: 'purchased' | 'cancelled' | 'pending', entitlement?: Entitlement }>} purchase
 *   The store records `userId` (a UUID) as the buyer, which the server reads from the receipt.
 *   `pending` awaits an approval or a payment, after which `getEntitlement` has the result.
 * @property {() => Promise<Entitlement | null>} restore May prompt for a password.
 * @property {() => Promise<Entitlement | null>} getEntitlement Never prompts.
 */

/**
 * The Billing of a build without a store. A deployment passes its own to `createApp`.
 * @type {Billing}
 */
export const unavailableBilling = {
  getPlans: async () => [],
  async purchase(planId) {
    throw new Error(`planId must be one of getPlans(), got ${planId}`);
  },
  restore: async () => null,
  getEntitlement: async () => null,
};
