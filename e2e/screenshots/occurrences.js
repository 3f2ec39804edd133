import { moveOccurrence } from '../support/commands.js';
import { expect, LOGINS, test } from '../support/fixtures.js';

const DETAIL_URL = '**/api/v1/occurrences/*';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function openOccurrence(openApp, user, occurrence, contextOptions) {
  const page = await openApp(user, `/events/${occurrence.id}`, contextOptions);
  await expect(page.getByRole('tab', { name: /^No reply/ })).toBeVisible();
  return page;
}

async function openSeededOccurrence({ api, openApp }, login, groupName, predicate = () => true) {
  const user = await api.signIn(login);
  const occurrences = await api.listOccurrences(user, await api.findGroup(user, groupName));
  return openOccurrence(openApp, user, occurrences.find(predicate));
}

/** Three of five members are in, one with a guest, and one is out. */
async function createAnsweredOccurrence(api, seriesFields) {
  const arranged = await api.createOpenOccurrence({ memberCount: 5, ...seriesFields });
  const { members, occurrence } = arranged;
  await api.putRsvp(members[0], occurrence, { note: 'Bringing the bibs' });
  await api.putRsvp(members[1], occurrence, { guests: 1 });
  await api.putRsvp(members[2], occurrence, { answer: 'out', note: 'Working late' });
  await api.putRsvp(members[3], occurrence);
  return arranged;
}

test('reminder with unreachable members', async ({ api, openApp, capture }) => {
  const { admin, group, occurrence } = await api.createOpenOccurrence({ memberCount: 5 });
  await api.joinGroup(await api.createUser({ displayName: 'Ada Lowe', isVerified: true }), group);
  const page = await openApp(admin, `/events/${occurrence.id}`);
  await page.getByRole('tab', { name: /^No reply/ }).click();
  await capture('event-reminder-unreachable');

  await page.getByRole('button', { name: /^Remind/ }).click();
  await capture('event-reminder-unreachable-dialog');
});

test('event for an admin', async ({ api, openApp, capture }) => {
  const page = await openSeededOccurrence({ api, openApp }, LOGINS.admin, 'Tuesday Football');
  await capture('event-unanswered');

  await page.getByRole('tab', { name: /^No reply/ }).click();
  await capture('event-no-reply');

  await page.getByRole('button', { name: /^Remind/ }).click();
  await capture('event-reminder-dialog');

  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).click();
  await getButton(page, 'More options').click();
  await capture('event-menu');

  await getButton(page, 'Cancel event').click();
  await expect(page.getByLabel('Reason (optional)')).toBeVisible();
  await capture('event-cancel-sheet');
});

test('event confirmed', async ({ api, openApp, capture }) => {
  const { admin, occurrence } = await createAnsweredOccurrence(api, { threshold: 6, capacity: 10 });
  await api.putRsvp(admin, occurrence, { guests: 1 });
  const page = await openOccurrence(openApp, admin, occurrence);
  await capture('event-confirmed', { includeNarrow: true });

  await page.getByRole('button', { name: /Leo Kim/ }).click();
  await capture('event-member-answer-sheet');

  await getButton(page, 'Close').last().click();
  await getButton(page, 'Add a note').click();
  await capture('event-note-sheet');
});

test('event offline', async ({ api, openApp, capture }) => {
  const { members, occurrence } = await createAnsweredOccurrence(api, { threshold: 6 });
  const page = await openOccurrence(openApp, members[4], occurrence);
  await page.context().setOffline(true);
  await getButton(page, 'Out').click();
  await page.getByRole('tab', { name: /^Out/ }).click();
  await capture('event-offline');
});

test('event waitlist', async ({ api, openApp, capture }) => {
  const { members, occurrence } = await createAnsweredOccurrence(api, {
    threshold: 4,
    capacity: 4,
  });
  const page = await openOccurrence(openApp, members[4], occurrence);
  await capture('event-full');

  await getButton(page, 'Join waitlist').click();
  await page.getByRole('tab', { name: /^Waitlist/ }).click();
  await capture('event-waitlisted', { includeNarrow: true });
});

test('event cancelled', async ({ api, openApp, capture }) => {
  const { admin, occurrence } = await createAnsweredOccurrence(api, { threshold: 6 });
  await api.post(admin, `/occurrences/${occurrence.id}/cancel`, { reason: 'The pitch is flooded' });
  await openOccurrence(openApp, admin, occurrence);
  await capture('event-cancelled');
});

test('event completed', async ({ api, openApp, capture }) => {
  const { admin, occurrence } = await createAnsweredOccurrence(api, { threshold: 4 });
  await moveOccurrence(occurrence, -1440);
  await openOccurrence(openApp, admin, occurrence);
  await capture('event-completed');
});

test('event not yet open', async ({ api, openApp, capture }) => {
  const isScheduled = ({ status }) => status === 'scheduled';
  await openSeededOccurrence({ api, openApp }, LOGINS.free, 'Tuesday Football', isScheduled);
  await capture('event-scheduled');
});

test('event happening now', async ({ api, openApp, capture }) => {
  const { admin, occurrence } = await createAnsweredOccurrence(api, { threshold: 4 });
  await moveOccurrence(occurrence, -10);
  const page = await openOccurrence(openApp, admin, occurrence, { permissions: ['geolocation'] });
  await expect(page.getByText('Share my location')).toBeVisible();
  await capture('event-live');
});

test('event read-only', async ({ api, openApp, capture }) => {
  await openSeededOccurrence({ api, openApp }, LOGINS.lapsed, 'Chapter One Book Club');
  await capture('event-read-only');
});

test('event with 300 members', async ({ api, openApp, capture }) => {
  const isFull = ({ waitlistCount }) => waitlistCount > 0;
  const page = await openSeededOccurrence({ api, openApp }, LOGINS.admin, 'Canal Run Club', isFull);
  await expect(page.getByRole('button', { name: /directions/i })).toBeInViewport();
  await capture('event-large-roster');
});

test('event with long text, seen from another zone', async ({ api, openApp, capture }) => {
  const { admin, occurrence } = await createAnsweredOccurrence(api);
  await api.put(admin, `/occurrences/${occurrence.id}`, {
    title: 'Midwinter five-a-side tournament against the Riverside Rovers',
    venueName: 'Riverside Park Community Sports Centre, all-weather pitch 2',
    note: 'The main gate is shut, so come in by the café. Bring a dark and a light shirt.',
    localDate: occurrence.localStartsAt.split('T')[0],
    startLocal: '19:00',
    durationMin: 90,
    threshold: 0,
  });
  await openOccurrence(openApp, admin, occurrence, { timezoneId: 'America/New_York' });
  await capture('event-long-text', { includeNarrow: true });
});

test('event loading, failed and missing', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createUser(), `/events/${crypto.randomUUID()}`);
  await expect(page.getByText('This event isn’t available')).toBeVisible();
  await capture('event-not-found');

  await page.route(DETAIL_URL, (route) => route.abort());
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('event-error');

  await page.route(DETAIL_URL, () => {});
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('event-loading');
});
