import { ExpoRoot } from 'expo-router';

import { setDeviceConnected } from './api/connectivity';
import { AdaptersContext } from './contexts/adapters';
import { RootOverlayContext } from './contexts/root-overlay';
import { PushHandler, PushHandlerContext } from './features/notifications/push-handler';
import { RsvpQueue } from './features/occurrences/rsvp-queue';
import { RsvpQueueContext } from './features/occurrences/rsvp-queue-context';

/**
 * Returns the root component of an app that reaches the device only through `adapters`.
 * `overlay` is an element drawn over every screen, inside all root providers.
 * `routeContext` is the set of route modules; outside Metro the caller has to supply it.
 * Call it at the top level of the entry module: it defines the task for notification actions.
 */
export function createApp(adapters, { overlay, routeContext = require.context('../app') } = {}) {
  // Subscribed outside React, because Android also runs notification actions after an unmount.
  adapters.network.subscribe(setDeviceConnected);
  const rsvpQueue = new RsvpQueue();
  const pushHandler = new PushHandler(adapters, rsvpQueue);
  pushHandler.start();

  return function App({ location }) {
    return (
      <AdaptersContext value={adapters}>
        <RootOverlayContext value={overlay}>
          <PushHandlerContext value={pushHandler}>
            <RsvpQueueContext value={rsvpQueue}>
              <ExpoRoot context={routeContext} location={location} />
            </RsvpQueueContext>
          </PushHandlerContext>
        </RootOverlayContext>
      </AdaptersContext>
    );
  };
}
