import { ExpoRoot } from 'expo-router';

import { AdaptersContext } from './contexts/adapters';
import { RootOverlayContext } from './contexts/root-overlay';

/**
 * Returns the root component of an app that reaches the device only through `adapters`.
 * `Overlay` is a component drawn over every screen, inside all root providers.
 * `routeContext` is the set of route modules; outside Metro the caller has to supply it.
 */
export function createApp(adapters, { Overlay, routeContext = require.context('../app') } = {}) {
  return function App({ location }) {
    return (
      <AdaptersContext value={adapters}>
        <RootOverlayContext value={Overlay}>
          <ExpoRoot context={routeContext} location={location} />
        </RootOverlayContext>
      </AdaptersContext>
    );
  };
}
