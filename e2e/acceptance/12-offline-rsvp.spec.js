import { expect, test } from '../support/fixtures.js';

const PENDING_TEXT = 'Pending · sends when you’re back online';
const RSVP_URL = '**/api/v1/occurrences/*/rsvp';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
// The Groups screen under the stack shows the same answer.
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

async function openOccurrence(openApp, user, occurrence) {
  const page = await openApp(user, `/events/${occurrence.id}`);
  await expect(getButton(page, 'Out')).toBeVisible();
  return page;
}

async function fetchAnswer(api, user, occurrence) {
  const { myRsvp } = await api.get(user, `/occurrences/${occurrence.id}`);
  return myRsvp?.answer;
}

test('Out tapped offline shows as pending and is synced after reconnecting', async ({
  api,
  openApp,
}) => {
  const { admin, occurrence } = await api.createOpenOccurrence();
  const page = await openOccurrence(openApp, admin, occurrence);
  await page.context().setOffline(true);

  await getButton(page, 'Out').click();

  await expect(getButton(page, 'You’re out')).toBeVisible();
  await expect(getVisibleText(page, PENDING_TEXT)).toBeVisible();
  expect(await fetchAnswer(api, admin, occurrence)).toBeUndefined();

  await page.context().setOffline(false);

  await expect.poll(() => fetchAnswer(api, admin, occurrence)).toBe('out');
  await expect(getVisibleText(page, PENDING_TEXT)).toBeHidden();
  await expect(getButton(page, 'You’re out')).toBeVisible();
});

test('an answer whose request is cut off by a restart is delivered afterwards', async ({
  api,
  openApp,
}) => {
  const { admin, occurrence } = await api.createOpenOccurrence();
  const page = await openOccurrence(openApp, admin, occurrence);
  await page.route(RSVP_URL, () => {}, { times: 1 });
  const pendingRequest = page.waitForRequest(RSVP_URL);
  await getButton(page, 'Out').click();
  await pendingRequest;
  expect(await fetchAnswer(api, admin, occurrence)).toBeUndefined();

  await page.reload();

  await expect.poll(() => fetchAnswer(api, admin, occurrence)).toBe('out');
  await expect(getButton(page, 'You’re out')).toBeVisible();
});

test('a refused queued answer is rolled back with a toast', async ({ api, openApp }) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({ memberCount: 1 });
  await api.putRsvp(members[0], occurrence, { answer: 'in' });
  const page = await openOccurrence(openApp, members[0], occurrence);
  await page.context().setOffline(true);
  await getButton(page, 'Out').click();
  await expect(getVisibleText(page, PENDING_TEXT)).toBeVisible();
  await api.post(admin, `/occurrences/${occurrence.id}/cancel`, {});

  await page.context().setOffline(false);

  await expect(page.getByRole('alert')).toContainText('This event is closed');
  await expect(getVisibleText(page, /You said In/)).toBeVisible();
  expect(await fetchAnswer(api, members[0], occurrence)).toBe('in');
});
