import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';
import { loseNextResponse } from '../support/lost-responses.js';
import { fillDetails, pickDateTime, shiftDate } from '../support/series-editor.js';

test.use({ expectedConsoleError: /Failed to load resource/ });

async function submitWithoutResponse(page, path, label, method) {
  await loseNextResponse(page, path, method);
  await pressButton(page, label);
  await expect(page.getByText(/We can’t reach Regulars/)).toBeVisible();
}

test('a free user who retries Create group gets one group', async ({ api, openApp }) => {
  const user = await api.createUser();
  const page = await openApp(user, '/groups/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('Sunday Padel');
  await submitWithoutResponse(page, '/groups', 'Create group');

  await pressButton(page, 'Create group');

  await expect(page).toHaveURL(/\/series\/new$/);
  expect((await api.get(user, '/groups')).items).toHaveLength(1);
});

test('a series that is edited before the retry is saved once, with the edit', async ({
  api,
  openApp,
}) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const [member] = await api.addMembers(group, 1);
  const page = await openApp(admin, `/groups/${group.id}/series/new`);
  await fillDetails(page, { title: 'Five-a-side', venueName: 'Riverside Park' });
  await submitWithoutResponse(page, `/groups/${group.id}/series`, 'Save series');

  await pickDateTime(page, 'Start time', '20:00');
  await pressButton(page, 'Save series');

  await page.waitForURL((url) => url.pathname === `/groups/${group.id}`);
  const { series, occurrences } = await api.get(member, `/groups/${group.id}`);
  expect(series).toMatchObject([{ startLocal: '20:00' }]);
  expect(occurrences.filter(({ localStartsAt }) => !localStartsAt.includes('T20:00'))).toEqual([]);
});

test('an edit that cancels an answered date can be retried', async ({ api, openApp }) => {
  const { admin, members, group, series } = await api.createOpenOccurrence({
    memberCount: 1,
    rsvpLeadDays: 14,
  });
  const [, second] = await api.listOccurrences(admin, group);
  await api.putRsvp(members[0], second);
  const page = await openApp(admin, `/series/${series.id}`);
  await pressButton(page, 'More options');
  await page.getByRole('switch', { name: 'End date' }).click();
  await pickDateTime(page, 'Last date', shiftDate(series.anchorDate, 1));
  await pressButton(page, 'Review changes');
  await page.getByRole('switch', { name: /^Cancel/ }).click();
  await submitWithoutResponse(page, `/series/${series.id}`, 'Save changes', 'PUT');

  await pressButton(page, 'Save changes');

  await page.waitForURL((url) => url.pathname === `/groups/${group.id}`);
  expect((await api.get(members[0], `/occurrences/${second.id}`)).status).toBe('cancelled');
});
