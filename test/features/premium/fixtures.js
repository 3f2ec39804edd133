import { buildUser } from '../../support';

export const PREMIUM_USER = buildUser({ premium: true, premiumUntil: '2028-01-10T12:00:00Z' });
export const LAPSED_USER = buildUser({ premium: false, premiumUntil: '2027-01-05T12:00:00Z' });

/** Returns handlers that respond with `initialUser`, and with PREMIUM_USER after any receipt. */
export function createUpgradeHandlers(initialUser = buildUser()) {
  let user = initialUser;
  return {
    'GET /me': () => user,
    'POST /me/receipts': () => {
      user = PREMIUM_USER;
      return user;
    },
  };
}
