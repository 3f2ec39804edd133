import { expect, LOGINS, test } from '../support/fixtures.js';
import { fillDetails, pickDateTime, shiftDate } from '../support/series-editor.js';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function openFootballEditor(api, openApp, path, login = LOGINS.admin) {
  const user = await api.signIn(login);
  const group = await api.findGroup(user, 'Tuesday Football');
  return openApp(user, `/groups/${group.id}/${path}`);
}

test('new series', async ({ api, openApp, capture }) => {
  const page = await openFootballEditor(api, openApp, 'series/new');
  await expect(page.getByText(/^Next:/)).toBeVisible();
  await pressButton(page, 'Save series');
  await expect(page.getByText('Enter a title')).toBeVisible();
  await capture('series-errors');

  await page.getByRole('textbox', { name: 'Title' }).fill('Five-a-side');
  await pressButton(page, /^Venue,/);
  await pressButton(page, /Pinned on the map/);
  await expect(page.getByRole('searchbox')).toBeHidden();
  await capture('series-new', { includeNarrow: true });

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('textbox', { name: 'Reminder' }).fill('200');
  await capture('series-monthly');

  await pressButton(page, 'More options');
  await page.getByRole('switch', { name: 'Limit spots' }).click();
  await page.getByRole('switch', { name: 'End date' }).click();
  await page.getByRole('button', { name: 'Last date' }).scrollIntoViewIfNeeded();
  await capture('series-options');
});

test('series pickers', async ({ api, openApp, capture }) => {
  const page = await openFootballEditor(api, openApp, 'series/new');
  await pressButton(page, 'Duration');
  await capture('series-duration');

  await pressButton(page, 'Done');
  await pressButton(page, 'First date');
  await capture('series-date');
});

test('date picker on a phone set to Persian', async ({ api, openApp, capture }) => {
  const user = await api.signIn(LOGINS.admin);
  const group = await api.findGroup(user, 'Tuesday Football');
  const page = await openApp(user, `/groups/${group.id}/series/new`, { locale: 'fa-IR' });
  await pressButton(page, 'First date');
  await expect(page.getByRole('button', { name: 'Next month' })).toBeVisible();
  await capture('series-date-persian', { includeNarrow: true });
});

test('venue sheet', async ({ api, openApp, capture }) => {
  const page = await openFootballEditor(api, openApp, 'series/new');
  await pressButton(page, /^Venue,/);
  await page.getByRole('searchbox').fill('Ri');
  await expect(page.getByText('Towns from GeoNames')).toBeAttached();
  await capture('venue-search');

  await page.getByRole('searchbox').fill('Roundhay Park, Leeds');
  await pressButton(page, /^Leeds England/);
  await expect(page.getByText('Near Leeds')).toBeVisible();
  await capture('venue-pin', { includeNarrow: true });

  await pressButton(page, 'Search for another venue');
  await page.getByRole('searchbox').fill('https://maps.app.goo.gl/Xy12');
  await capture('venue-short-link');

  await page.getByRole('searchbox').fill('54.6013° N, 3.1367° W');
  await expect(page.getByText('Near Keswick')).toBeVisible();
  await capture('venue-coordinates');
});

test('venue sheet of a new group', async ({ api, openApp, capture }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const page = await openApp(admin, `/groups/${group.id}/series/new`);
  await pressButton(page, /^Venue,/);
  await expect(page.getByText('Name the place')).toBeVisible();
  await capture('venue-empty');
});

test('edit series', async ({ api, openApp, capture }) => {
  const { admin, series } = await api.createOpenOccurrence({ threshold: 10 });
  const page = await openApp(admin, `/series/${series.id}`);
  await expect(page.getByRole('button', { name: 'Review changes' })).toBeVisible();
  await capture('series-edit');

  await pressButton(page, 'End this series');
  await capture('series-end');
});

/** Opens the editor of a series with two answered dates, one moved alone and one cancelled. */
async function openAnsweredSeries(api, openApp) {
  const { admin, members, group, series } = await api.createOpenOccurrence({
    memberCount: 5,
    isVerified: true,
    rsvpLeadDays: 14,
  });
  const [first, second, third, fourth] = await api.listOccurrences(admin, group);
  await Promise.all(members.map((member) => api.putRsvp(member, first)));
  await api.putRsvp(members[0], second);
  await api.put(admin, `/occurrences/${third.id}`, {
    ...third,
    title: 'Cup final',
    localDate: shiftDate(series.anchorDate, 18),
    startLocal: '14:00',
  });
  await api.post(admin, `/occurrences/${fourth.id}/cancel`, {});
  return { series, page: await openApp(admin, `/series/${series.id}`) };
}

test('review of a move', async ({ api, openApp, capture }) => {
  const { page, series } = await openAnsweredSeries(api, openApp);
  await pickDateTime(page, 'First date', shiftDate(series.anchorDate, 2));
  await pickDateTime(page, 'Start time', '20:00');
  await pressButton(page, 'Review changes');
  await expect(page.getByText('Cup final stays')).toBeVisible();
  await capture('series-review', { includeNarrow: true });

  await pressButton(page, 'Switch all');
  await expect(page.getByText('5 people are told')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeEnabled();
  await capture('series-review-switched');

  await pressButton(page, 'Change the date to start from');
  await capture('series-review-from');

  await page.route('**/api/v1/series/*/preview', (route) => route.abort());
  await page.getByRole('radio').nth(1).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('series-review-error');
});

test('review of a distant first date', async ({ api, openApp, capture }) => {
  const { page, series } = await openAnsweredSeries(api, openApp);
  await pickDateTime(page, 'First date', shiftDate(series.anchorDate, 114));
  await pressButton(page, 'Review changes');
  await expect(page.getByText(/^There are no dates between/)).toBeVisible();
  await capture('series-review-gap');
});

test('review of an end date', async ({ api, openApp, capture }) => {
  const { page, series } = await openAnsweredSeries(api, openApp);
  await pressButton(page, 'More options');
  await page.getByRole('switch', { name: 'End date' }).click();
  await pickDateTime(page, 'Last date', shiftDate(series.anchorDate, 1));
  await pressButton(page, 'Review changes');
  await page
    .getByRole('switch', { name: /^Cancel/ })
    .first()
    .click();
  await expect(page.getByText('5 people are told')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeEnabled();
  await capture('series-review-cancel');
});

test('one-off', async ({ api, openApp, capture }) => {
  const page = await openFootballEditor(api, openApp, 'one-off');
  await fillDetails(page, { title: 'End-of-season dinner', venueName: 'The Prince Albert' });
  await expect(page.getByRole('searchbox')).toBeHidden();
  await capture('one-off');
});

test('edit one date', async ({ api, openApp, capture }) => {
  const { admin, occurrence } = await api.createOpenOccurrence({ threshold: 10 });
  const page = await openApp(admin, `/events/${occurrence.id}/edit`);
  await page
    .getByRole('textbox', { name: 'Note', exact: true })
    .fill('The main gate is shut: use the side one.');
  await capture('occurrence-edit', { includeNarrow: true });

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).filter({ visible: true })).toBeVisible();
  await capture('occurrence-edit-offline');
});

test('editor as a member', async ({ api, openApp, capture }) => {
  const page = await openFootballEditor(api, openApp, 'series/new', LOGINS.free);
  await expect(page.getByText('Only admins can do this')).toBeVisible();
  await capture('series-not-admin');
});

test('editor while loading and after a failure', async ({ api, openApp, capture }) => {
  const { admin, series } = await api.createOpenOccurrence();
  const page = await openApp(admin);
  await page.route('**/api/v1/series/*', () => {});
  await page.goto(`/series/${series.id}`);
  await expect(page.getByRole('heading', { name: 'Edit series' })).toBeVisible();
  await capture('series-loading');

  await page.route('**/api/v1/series/*', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('series-load-error');
});
