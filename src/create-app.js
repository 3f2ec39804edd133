import { ExpoRoot } from 'expo-router';

import { AdaptersContext } from './contexts/adapters';
import { RootOverlayContext } from './contexts/root-overlay';
import { PushHandler, PushHandlerContext } from './features/notifications/push-handler';

/**
 * Returns the root component of an app that reaches the device only through `adapters`.
 * `overlay` is an element drawn over every screen, inside all root providers.
 * `routeContext` is the set of route modules; outside Metro the caller has to supply it.
 * Call it at the top level of the entry module: it defines the task for notification actions.
 */
export function createApp(adapters, { overlay, routeContext = require.context('../app') } = {}) {
  const pushHandler = new PushHandler(adapters.notifications);
  pushHandler.start();

  return function App({ location }) {
    return (
      <AdaptersContext value={adapters}>
        <RootOverlayContext value={overlay}>
          <PushHandlerContext value={pushHandler}>
            <ExpoRoot context={routeContext} location={location} />
          </PushHandlerContext>
        </RootOverlayContext>
      </AdaptersContext>
    );
  };
}
