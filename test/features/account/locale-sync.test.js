import { getCalendars, getLocales } from 'expo-localization';

import { NETWORK_ERROR, renderApp } from '../../support';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const listReports = (app) => app.server.getRequests('PUT /me/locale').map(({ body }) => body);

async function reconnect(app) {
  await app.setOnline(false);
  await app.setOnline(true);
}

beforeEach(() => {
  getLocales.mockReturnValue([{ languageTag: 'en-US' }]);
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
});

test('reports an unchanged locale and clock once', async () => {
  const app = await renderApp();

  await reconnect(app);

  expect(listReports(app)).toEqual([{ languageTag: 'en-US', uses24HourClock: false }]);
});

test('reports a changed clock setting', async () => {
  const app = await renderApp();
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  await reconnect(app);

  expect(listReports(app).at(-1).uses24HourClock).toBe(true);
});

test('repeats a report that failed', async () => {
  const app = await renderApp({ handlers: { 'PUT /me/locale': NETWORK_ERROR } });
  app.server.on('PUT /me/locale', null);

  await reconnect(app);

  expect(listReports(app)).toHaveLength(2);
});
