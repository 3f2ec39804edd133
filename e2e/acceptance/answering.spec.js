import { createFullOccurrence, getButton, waitForStoredCache } from '../support/answering.js';
import { expect, test } from '../support/fixtures.js';

const API_URL = '**/api/v1/**';

async function openOccurrence(openApp, user, occurrence) {
  const page = await openApp(user, `/events/${occurrence.id}`);
  await expect(page.getByRole('tab', { name: /^No reply/ })).toBeVisible();
  return page;
}

const fetchRsvp = async (api, user, { id }) => (await api.get(user, `/occurrences/${id}`)).myRsvp;

test('an event from the agenda is answered after a restart without the server', async ({
  api,
  openApp,
}) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({ memberCount: 1 });
  const adminPage = await openOccurrence(openApp, admin, occurrence);
  const page = await openApp(members[0], '/agenda');
  await waitForStoredCache(page, occurrence.id);
  await page.route(API_URL, (route) => route.abort());
  await page.reload();
  await page
    .getByRole('button', { name: /Five-a-side/ })
    .first()
    .click();
  await expect(page.getByText('Who’s coming didn’t load')).toBeVisible();

  await getButton(page, 'I’m in').click();
  await page.unroute(API_URL);

  await expect(adminPage.getByRole('tab', { name: 'In 1' })).toBeVisible({ timeout: 15_000 });
});

test('a queued In that is waitlisted leaves a notice', async ({ api, openApp }) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({
    memberCount: 1,
    capacity: 1,
  });
  const page = await openOccurrence(openApp, members[0], occurrence);
  await page.context().setOffline(true);
  await getButton(page, 'I’m in').click();
  await api.putRsvp(admin, occurrence);

  await page.context().setOffline(false);

  await expect(page.getByRole('alert')).toContainText(/Five-a-side, .* was full/);
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('You’re on the waitlist');
});

test('Out and then In clears guests and note offline, as it does online', async ({
  api,
  openApp,
}) => {
  const { admin, occurrence } = await api.createOpenOccurrence();
  await api.putRsvp(admin, occurrence, { guests: 2, note: 'Late' });
  const page = await openOccurrence(openApp, admin, occurrence);
  await page.context().setOffline(true);
  await getButton(page, 'Out').click();
  await getButton(page, 'I’m in').click();

  await page.context().setOffline(false);

  await expect
    .poll(() => fetchRsvp(api, admin, occurrence))
    .toMatchObject({ answer: 'in', guests: 0, note: '' });
});

test('a note is saved although its guest no longer fits', async ({ api, openApp }) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({
    memberCount: 1,
    capacity: 2,
  });
  await api.putRsvp(admin, occurrence);
  const page = await openOccurrence(openApp, admin, occurrence);
  await page.context().setOffline(true);
  await getButton(page, 'Increase Guests').click();
  await getButton(page, 'Add a note').click();
  await page.getByLabel('Note', { exact: true }).fill('Late');
  await getButton(page, 'Save').click();
  await api.putRsvp(members[0], occurrence);

  await page.context().setOffline(false);

  await expect(page.getByRole('alert')).toContainText('Your extra guests weren’t added');
  await expect
    .poll(() => fetchRsvp(api, admin, occurrence))
    .toMatchObject({ guests: 0, note: 'Late' });
});

test('a confirmed Out gives the spot to the waitlist', async ({ api, openApp }) => {
  const { attendee, waitlisted, occurrence } = await createFullOccurrence(api);
  const waitlistedPage = await openOccurrence(openApp, waitlisted, occurrence);
  const page = await openOccurrence(openApp, attendee, occurrence);

  await getButton(page, 'Out').click();
  await getButton(page, 'Give it up').click();

  await expect(getButton(waitlistedPage, 'You’re in')).toBeVisible();
});

test('a lapsed member gives up their spot', async ({ api, openApp }) => {
  const { attendee, waitlisted, occurrence } = await createFullOccurrence(api, {
    isAttendeeLapsed: true,
  });
  const waitlistedPage = await openOccurrence(openApp, waitlisted, occurrence);
  const page = await openOccurrence(openApp, attendee, occurrence);

  await getButton(page, 'Give up my spot').click();
  await getButton(page, 'Give it up').click();

  await expect(getButton(waitlistedPage, 'You’re in')).toBeVisible();
  await expect(page.getByText(/You said Out/).filter({ visible: true })).toBeVisible();
});
