import path from 'node:path';

import { act, render } from '@testing-library/react-native';
import { router } from 'expo-router';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { apiClient } from '../../src/api/client';
import { SESSION_TOKEN_KEY } from '../../src/contexts/session';
import { createApp } from '../../src/create-app';
import { createTestAdapters } from './adapters';
import { buildGroupList, buildAgendaPage, buildUser, NOW, SESSION_TOKEN } from './builders';
import { FakeServer } from './fakes/server';
import { FakeSocket } from './fakes/socket';

const APP_DIRECTORY = path.resolve(__dirname, '../../app');
const SETTLE_TICK_COUNT = 6;

const servers = [];

afterEach(() => {
  expect(servers.splice(0).flatMap((server) => server.contractErrors)).toEqual([]);
});

/** Advances the fake clock by `durationMs`, and flushes the resulting renders. */
export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs chains such as storage, session, request and navigation, which take a tick per step. */
export async function settleApp() {
  for (let tick = 0; tick < SETTLE_TICK_COUNT; tick += 1) await advanceTime(1);
}

async function runAndSettle(action) {
  await act(async () => action());
  await settleApp();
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
  await settleApp();
  return view;
}

/**
 * Starts the real app at `route` on a fake clock, with a fake server, socket and adapters.
 * `user: null` starts signed out. `handlers` maps routes to results, as `FakeServer.on` does.
 * `routeOverrides` maps route files, such as '(app)/subject', to components.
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
    'GET /agenda': buildAgendaPage([]),
    'POST /auth/sign-out': null,
    'PUT /me/locale': null,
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
    navigate: (href) => runAndSettle(() => router.push(href)),
    goBack: () => runAndSettle(() => router.back()),
    getSocket: () => FakeSocket.current,
    getPathname: () => routerStore.getRouteInfo().pathname,
    getSearchParams: () => routerStore.getRouteInfo().params,
    emitSocketEvent: (name, payload) =>
      runAndSettle(() => FakeSocket.current.receive(name, payload)),
    disconnectSocket: () =>
      runAndSettle(() => FakeSocket.current.disconnect('io server disconnect')),
    /** Ends the app and starts it again with the same storage, server and adapters. */
    async restart({ route: nextRoute = route } = {}) {
      await view.unmount();
      view = await launchApp({ adapters, route: nextRoute, routeOverrides });
    },
  };
}

/** Renders `element` as a signed-in screen at /subject, with the options of `renderApp`. */
export const renderInApp = (element, options) =>
  renderApp({ route: '/subject', routeOverrides: { '(app)/subject': () => element }, ...options });
