import { buildSession, validateSchema } from '../../support';

export const REDEEM_ROUTE = 'POST /auth/sign-in-links/redeem';

export const buildRedemption = (overrides) =>
  validateSchema('LinkRedemptionView', {
    email: 'sam@example.com',
    session: buildSession(),
    isOtherAccount: false,
    wasPasswordRemoved: false,
    ...overrides,
  });
