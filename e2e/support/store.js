// The fake app store of the dev entries.
import { randomUUID } from 'node:crypto';

import { buildSignedInState } from './browser.js';

/**
 * Creates a store account that no other test shares. `outcome` decides how its purchases end.
 * Returns a function that builds the `openApp` options of a device signed in to that account.
 */
export async function createStoreAccount(request, outcome = 'purchased') {
  const accountName = randomUUID();
  await request.patch(`${process.env.E2E_SERVER_URL}/dev/store/${accountName}`, {
    data: { outcome },
    failOnStatusCode: true,
  });

  return function buildDeviceOptions(user) {
    const storageState = buildSignedInState(user);
    storageState.origins[0].localStorage.push({ name: 'fakeStoreAccount', value: accountName });
    return { storageState };
  };
}

/** Makes the requests of `page` to redeem a receipt fail without a response. */
export const refuseReceipts = (page) => page.route('**/me/receipts', (route) => route.abort());
