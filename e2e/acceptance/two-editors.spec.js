import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';
import { createGroupWithTwoAdmins } from '../support/two-admins.js';

test.use({ expectedConsoleError: /status of 409/ });

const fillTitle = (page, title) => page.getByRole('textbox', { name: 'Title' }).fill(title);

test('the later of two edits of a title shows the earlier one first', async ({ api, openApp }) => {
  const { admin, otherAdmin, occurrence } = await createGroupWithTwoAdmins(api);
  const page = await openApp(admin, `/events/${occurrence.id}/edit`);
  const otherPage = await openApp(otherAdmin, `/events/${occurrence.id}/edit`);
  await fillTitle(page, 'Cup final');
  await fillTitle(otherPage, 'Friendly');
  await otherPage.getByRole('textbox', { name: 'Note', exact: true }).fill('Bring bibs');
  await pressButton(otherPage, 'Save changes');
  await expect(otherPage.getByText('Event updated')).toBeVisible();

  await pressButton(page, 'Save changes');
  await expect(page.getByText('Title: Friendly')).toBeVisible();
  await pressButton(page, 'Save changes');

  await expect(page.getByText('Event updated')).toBeVisible();
  expect(await api.get(admin, `/occurrences/${occurrence.id}`)).toMatchObject({
    title: 'Cup final',
    note: 'Bring bibs',
  });
});

test('a stale series form keeps another admin’s new time', async ({ api, openApp }) => {
  const { admin, otherAdmin, series } = await createGroupWithTwoAdmins(api);
  const page = await openApp(admin, `/series/${series.id}`);
  await fillTitle(page, 'Seven-a-side');
  await api.put(otherAdmin, `/series/${series.id}`, { ...series, startLocal: '20:00' });

  await pressButton(page, 'Review changes');
  await expect(page.getByText(/Title: Seven-a-side/)).toBeVisible();
  await pressButton(page, 'Save changes');

  await expect(page.getByText('Series updated')).toBeVisible();
  expect(await api.get(admin, `/series/${series.id}`)).toMatchObject({
    title: 'Seven-a-side',
    startLocal: '20:00',
  });
});

test('the answer sheet keeps a guest that the member added meanwhile', async ({ api, openApp }) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({ memberCount: 1 });
  await api.putRsvp(members[0], occurrence);
  const page = await openApp(admin, `/events/${occurrence.id}`);
  await page.getByRole('button', { name: members[0].displayName }).click();
  await api.putRsvp(members[0], occurrence, { guests: 1 });

  await pressButton(page, 'Mark as in');
  await expect(page.getByText(/changed to in, with 1 guest/)).toBeVisible();
  await pressButton(page, 'Mark as in');

  await expect(page.getByText(`${members[0].displayName} is in`)).toBeVisible();
  expect((await api.get(admin, `/occurrences/${occurrence.id}`)).rosterCount).toBe(2);
});
