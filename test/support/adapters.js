import { socketAuthentication } from '../../src/adapters/socket-authentication';
import { createFakeNetwork } from './fakes/network';
import { createFakeSecureStore } from './fakes/secure-store';

/** Returns a fresh set of the adapters that `renderApp` passes to the app. */
export const createTestAdapters = () => ({
  haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
  network: createFakeNetwork(),
  secureStore: createFakeSecureStore(),
  socketAuthentication,
});
