import { ExpoRoot } from 'expo-router';

import { AdaptersContext } from './contexts/adapters';
import { RootOverlayContext } from './contexts/root-overlay';

/**
 * Returns the root component of an app that reaches the device only through `adapters`.
 * `overlay` is an element drawn over every screen, inside all root providers.
 * `routeContext` is the set of route modules; outside Metro the caller has to supply it.
 */
export function createApp(adapters, { overlay, routeContext = require.context('../app') } = {}) {
  return function App({ location }) {
    return (
      <AdaptersContext value={adapters}>
        <RootOverlayContext value={overlay}>
          <ExpoRoot context={routeContext} location={location} />
        </RootOverlayContext>
      </AdaptersContext>
    );
  };
}
