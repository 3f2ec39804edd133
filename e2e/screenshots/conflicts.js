import { moveOccurrence } from '../support/commands.js';
import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';
import { pickDateTime } from '../support/series-editor.js';
import { createGroupWithTwoAdmins } from '../support/two-admins.js';

test.use({ expectedConsoleError: /status of 409/ });

const expectNotice = (page) =>
  expect(page.getByText('Changed while you were editing')).toBeVisible();

test('a conflict of the group form', async ({ api, openApp, capture }) => {
  const { admin, otherAdmin, group } = await createGroupWithTwoAdmins(api);
  const page = await openApp(admin, `/groups/${group.id}/edit`);
  await page.getByRole('textbox', { name: 'Name' }).fill('Riverside Football');
  await api.put(otherAdmin, `/groups/${group.id}`, { ...group, name: 'Thursday Football' });

  await pressButton(page, 'Save');

  await expectNotice(page);
  await capture('conflict-group', { includeNarrow: true });
});

test('a conflict of the series form', async ({ api, openApp, capture }) => {
  const { admin, otherAdmin, series } = await createGroupWithTwoAdmins(api);
  const page = await openApp(admin, `/series/${series.id}`);
  await page.getByRole('textbox', { name: 'Title' }).fill('Seven-a-side');
  await pickDateTime(page, 'Start time', '18:30');
  await api.put(otherAdmin, `/series/${series.id}`, {
    ...series,
    title: 'Winter league',
    startLocal: '20:00',
  });

  await pressButton(page, 'Review changes');

  await expectNotice(page);
  await capture('conflict-series');
});

test('a conflict of the answer sheet', async ({ api, openApp, capture }) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({ memberCount: 1 });
  await api.putRsvp(members[0], occurrence);
  const page = await openApp(admin, `/events/${occurrence.id}`);
  await page.getByRole('button', { name: members[0].displayName }).click();
  await api.putRsvp(members[0], occurrence, { guests: 1 });

  await pressButton(page, 'Mark as in');

  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await capture('conflict-answer');
});

test('a conflict of the attendance sheet', async ({ api, openApp, capture }) => {
  const { admin, otherAdmin, occurrence } = await createGroupWithTwoAdmins(api);
  await api.putRsvp(admin, occurrence);
  await api.putRsvp(otherAdmin, occurrence);
  await moveOccurrence(occurrence, -24 * 60);
  const page = await openApp(admin, `/events/${occurrence.id}/attendance`);
  await page.getByRole('checkbox', { name: otherAdmin.displayName }).click();
  const records = [admin, otherAdmin].map(({ id }) => ({ userId: id, attended: true }));
  await api.put(otherAdmin, `/occurrences/${occurrence.id}/attendance`, { records });

  await pressButton(page, 'Save attendance');

  await expectNotice(page);
  await capture('conflict-attendance');
});
