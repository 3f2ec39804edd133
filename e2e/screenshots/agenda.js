import { expect, LOGINS, test } from '../support/fixtures.js';

const AGENDA_URL = '**/api/v1/agenda*';

test('agenda', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signIn(LOGINS.admin), '/agenda');
  await expect(page.getByRole('tab', { name: /^Needs answer/ })).toBeVisible();
  await capture('agenda', { includeNarrow: true });

  await page.getByRole('tab', { name: /^Needs answer/ }).click();
  await page.context().setOffline(true);
  await capture('agenda-filtered-offline');
});

test('agenda with nothing to answer', async ({ api, openApp, capture }) => {
  const { admin, occurrence } = await api.createOpenOccurrence({ frequency: 'biweekly' });
  await api.putRsvp(admin, occurrence);
  const page = await openApp(admin, '/agenda');
  await page.getByRole('tab', { name: 'Needs answer' }).click();
  await capture('agenda-caught-up');
});

test('agenda empty', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createUser(), '/agenda');
  await expect(page.getByText('Nothing coming up')).toBeVisible();
  await capture('agenda-empty');
});

test('agenda loading and failed', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createUser());
  await page.route(AGENDA_URL, () => {});
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('agenda-loading');

  await page.route(AGENDA_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('agenda-error');
});
