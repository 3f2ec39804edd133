import { createFakeBilling } from '../../../dev/fakes/create-billing';
import { createFakeSecureStore } from './secure-store';

/** `state` is the store account; pass the same object again for a second device. */
export const createMemoryBilling = (state = {}) =>
  createFakeBilling({
    deviceStorage: createFakeSecureStore(),
    storeAccount: {
      read: async () => state,
      update: async (fields) => Object.assign(state, fields),
    },
  });
