import { createFullOccurrence, getButton } from '../support/answering.js';
import { expect, test } from '../support/fixtures.js';

const UNAVAILABLE = { error: { code: 'unavailable', message: 'Try again', fieldErrors: {} } };

test('event from a list, offline and then refused', async ({ api, openApp, capture }) => {
  const { admin, occurrence } = await api.createOpenOccurrence({ threshold: 10 });
  const page = await openApp(admin, '/agenda');
  await expect(getButton(page, 'I’m in').first()).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'I’m in').first().click();
  await capture('agenda-answered', { includeNarrow: true });

  await page
    .getByRole('button', { name: /Five-a-side/ })
    .first()
    .click();
  await expect(page.getByText('Who’s coming didn’t load')).toBeVisible();
  await capture('event-from-list-offline');

  await api.post(admin, `/occurrences/${occurrence.id}/cancel`, {});
  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toContainText(/Five-a-side.*cancelled/);
  await capture('event-answer-refused', { includeNarrow: true });
});

test.describe(() => {
  test.use({ expectedConsoleError: /503/ });

  test('giving up a spot while the server is unavailable', async ({ api, openApp, capture }) => {
    const { attendee, occurrence } = await createFullOccurrence(api);
    const page = await openApp(attendee, `/events/${occurrence.id}`);
    await getButton(page, 'Out').click();
    await capture('event-give-up-dialog');

    await page.route('**/rsvp', (route) => route.fulfill({ status: 503, json: UNAVAILABLE }));
    await getButton(page, 'Give it up').click();
    await expect(page.getByText(/^Not saved yet/).filter({ visible: true })).toBeVisible();
    await capture('event-answer-delayed');
  });
});

test('a waitlisted party', async ({ api, openApp, capture }) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({
    memberCount: 1,
    capacity: 2,
  });
  await api.putRsvp(admin, occurrence);
  await api.putRsvp(members[0], occurrence, { guests: 1 });
  const page = await openApp(members[0], `/events/${occurrence.id}`);
  await expect(page.getByRole('tab', { name: 'Waitlist 1' })).toBeVisible();
  await capture('event-waitlisted-party');
});

test('a lapsed member with a spot', async ({ api, openApp, capture }) => {
  const { attendee, occurrence } = await createFullOccurrence(api, { isAttendeeLapsed: true });
  const page = await openApp(attendee, `/events/${occurrence.id}`);
  await expect(getButton(page, 'Give up my spot')).toBeVisible();
  await capture('event-read-only-with-spot');
});
