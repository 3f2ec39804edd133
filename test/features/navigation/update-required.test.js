import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { version as appVersion } from '../../../package.json';
import { setUpdateRequirement } from '../../../src/api/app-version';
import {
  buildGroupList,
  buildOccurrence,
  buildUpdateRequiredResponse,
  buildUser,
  pressButton,
  renderApp,
} from '../../support';
import { renderOccurrenceScreen, RSVP_ROUTE } from '../occurrences/render-occurrence';
import { signIn } from './support';

const STORE_URLS = { ios: 'https://ios.example/app', android: 'https://android.example/app' };
const REFUSAL = buildUpdateRequiredResponse(STORE_URLS);
const VERSION_HEADERS = { 'Regulars-App-Version': appVersion };

const queryTitle = () => screen.queryByRole('heading', { name: 'Update Regulars' });
const renderOutdatedApp = (refusal = REFUSAL) =>
  renderApp({ handlers: { 'GET /me': refusal, 'GET /groups': refusal } });

/** Starts the app again against a server that accepts it. */
async function installUpdate(app) {
  app.server.on('GET /me', buildUser());
  app.server.on('GET /groups', buildGroupList());
  await app.restart();
}

beforeEach(() => setUpdateRequirement(null));

test('sends its version with a request', async () => {
  const app = await renderApp();

  expect(app.server.getRequests('GET /me')[0].headers).toMatchObject(VERSION_HEADERS);
});

test('sends its version with the socket handshake', async () => {
  const app = await renderApp();

  expect(app.getSocket().options.extraHeaders).toMatchObject(VERSION_HEADERS);
});

test('opens the store of its platform', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderOutdatedApp();

  await pressButton(Platform.OS === 'ios' ? 'Open the App Store' : 'Open Google Play');

  expect(openUrl).toHaveBeenCalledWith(STORE_URLS[Platform.OS]);
});

test('shows no store button when the server names no store', async () => {
  await renderOutdatedApp(buildUpdateRequiredResponse());

  expect(queryTitle()).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('asks a signed-out user to update', async () => {
  await renderApp({ user: null, handlers: { 'POST /auth/sign-in': REFUSAL } });

  await signIn();

  expect(queryTitle()).toBeOnTheScreen();
});

test('asks to update after the server drops the socket', async () => {
  const app = await renderApp();
  app.server.on('GET /me', REFUSAL);

  await app.disconnectSocket();

  expect(queryTitle()).toBeOnTheScreen();
});

test('is still signed in after the update', async () => {
  const app = await renderOutdatedApp();

  await installUpdate(app);

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});

test('sends a queued answer after the update', async () => {
  const app = await renderOccurrenceScreen({}, { handlers: { [RSVP_ROUTE]: REFUSAL } });
  await pressButton('Out');
  app.server.on(RSVP_ROUTE, buildOccurrence({ version: 2 }));

  await installUpdate(app);

  const answers = app.server.getRequests(RSVP_ROUTE).map(({ body }) => body.answer);
  expect(answers).toEqual(['out', 'out']);
});
