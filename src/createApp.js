import { ExpoRoot } from 'expo-router';

import { AdaptersContext } from './contexts/AdaptersContext';

/**
 * Returns the root component of an app that reaches the device only through `adapters`.
 * `routeContext` is the set of route modules; outside Metro the caller has to supply it.
 */
export function createApp(adapters, routeContext = require.context('../app')) {
  return function App({ location }) {
    return (
      <AdaptersContext value={adapters}>
        <ExpoRoot context={routeContext} location={location} />
      </AdaptersContext>
    );
  };
}
