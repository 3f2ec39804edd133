import path from 'node:path';

import { act, render } from '@testing-library/react-native';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { apiClient } from '../../src/api/client';
import { SESSION_TOKEN_KEY } from '../../src/contexts/session';
import { createApp } from '../../src/create-app';
import { createTestAdapters } from './adapters';
import { buildGroupList, buildPage, buildUser, NOW, SESSION_TOKEN } from './builders';
import { FakeServer } from './fakes/server';
import { FakeSocket } from './fakes/socket';

const APP_DIRECTORY = path.resolve(__dirname, '../../app');
const STARTUP_TICK_COUNT = 5;

const servers = [];

afterEach(() => {
  expect(servers.splice(0).flatMap((server) => server.contractErrors)).toEqual([]);
});

/** Advances the fake clock by `durationMs`, and lets the app react. */
export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function runAndSettle(action) {
  await act(async () => action());
  await advanceTime(0);
}

function createServer(handlers) {
  const server = new FakeServer();
  Object.entries(handlers).forEach(([route, handler]) => server.on(route, handler));
  apiClient.defaults.adapter = server.handleRequest;
  servers.push(server);
  return server;
}

async function launchApp({ adapters, route, routeOverrides }) {
  const routeContext = getMockContext({ appDir: APP_DIRECTORY, overrides: routeOverrides });
  const App = createApp(adapters, { routeContext });
  const view = await render(<App location={route} />);
  // Storage, the session, the user and the screen's data each load in a tick of their own.
  for (let tick = 0; tick < STARTUP_TICK_COUNT; tick += 1) await advanceTime(1);
  return view;
}

/**
 * Starts the real app at `route` on a fake clock, with a fake server, socket and adapters.
 * `user: null` starts signed out. `handlers` maps routes to results, as `FakeServer.on` does.
 * `routeOverrides` maps route files, such as '(app)/probe', to components.
 */
export async function renderApp({
  route = '/',
  user = buildUser(),
  handlers = {},
  adapters: adapterOverrides = {},
  isOnline = true,
  now = NOW,
  routeOverrides = {},
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const adapters = { ...createTestAdapters(), ...adapterOverrides };
  const server = createServer({
    'GET /me': user ?? buildUser(),
    'GET /groups': buildGroupList(),
    'GET /agenda': buildPage([]),
    'POST /auth/sign-out': null,
    ...handlers,
  });
  if (user) await adapters.secureStore.setItem(SESSION_TOKEN_KEY, SESSION_TOKEN);

  let view = await launchApp({ adapters, route, routeOverrides });
  const setOnline = (value) => runAndSettle(() => adapters.network.setConnected(value));
  if (!isOnline) await setOnline(false);

  return {
    adapters,
    server,
    setOnline,
    getSocket: () => FakeSocket.current,
    getPathname: () => routerStore.getRouteInfo().pathname,
    getSearchParams: () => routerStore.getRouteInfo().params,
    emitSocketEvent: (name, payload) => runAndSettle(() => FakeSocket.current.receive(name, payload)),
    /** Ends the app and starts it again with the same storage, server and adapters. */
    async restart({ route: nextRoute = route } = {}) {
      await view.unmount();
      view = await launchApp({ adapters, route: nextRoute, routeOverrides });
    },
  };
}
