import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';
import { pickDateTime, shiftDate } from '../support/series-editor.js';
import { buildPageUrl, signInOnPage } from '../support/web-pages.js';

const getLocalDate = (occurrence) => occurrence.localStartsAt.split('T')[0];

const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

test('a member is always in, then away, and the admin sees both at once', async ({
  api,
  openApp,
}) => {
  const { admin, members, group, occurrence } = await api.createOpenOccurrence({
    memberCount: 1,
    threshold: 4,
  });
  const adminPage = await openApp(admin, `/events/${occurrence.id}`);
  const page = await openApp(members[0], `/groups/${group.id}`);
  await pressButton(page, 'More options');
  await page.getByRole('button', { name: /My usual answer/ }).click();

  await page.getByRole('radio', { name: /Always in/ }).click();

  await expect(getVisibleText(adminPage, '1/4')).toBeVisible();
  await expect(getVisibleText(adminPage, 'Answered automatically')).toBeVisible();

  await pressButton(page, 'Add away dates');
  await pickDateTime(page, 'Last day away', shiftDate(getLocalDate(occurrence), 7));
  await pressButton(page, 'Save');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Change to Out' }).click();

  await expect(page.getByText('Out for 2 events')).toBeVisible();
  await expect(getVisibleText(adminPage, '0/4')).toBeVisible();

  const [, nextOccurrence] = await api.listOccurrences(admin, group);
  await adminPage.goto(`/events/${nextOccurrence.id}`);
  await expect(adminPage.getByRole('button', { name: /1 away.*Ana Ruiz/ })).toBeVisible();
});

test('an admin enters away dates, and the member removes them on the web', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, members, group, occurrence } = await api.createOpenOccurrence({
    memberCount: 1,
    isVerified: true,
  });
  const getAnswer = async () => (await api.get(members[0], `/occurrences/${occurrence.id}`)).myRsvp;
  const adminPage = await openApp(admin, `/groups/${group.id}/away`);
  await pressButton(adminPage, 'Add away dates');
  await pressButton(adminPage, 'Ana Ruiz');
  await pickDateTime(adminPage, 'First day away', getLocalDate(occurrence));
  await pressButton(adminPage, 'Save');

  await expect(adminPage.getByText(/Out for 1 event/)).toBeVisible();
  expect(await getAnswer()).toMatchObject({ answer: 'out', isAutomatic: true });

  const pageUrl = buildPageUrl(`/groups/${group.id}/usual-answer`);
  const page = await openApp(null, pageUrl, { javaScriptEnabled: false });
  await signInOnPage(page, mailbox, members[0]);
  await page.getByRole('button', { name: /^Remove/ }).click();

  await expect(page.getByText('Those away dates are removed')).toBeVisible();
  expect(await getAnswer()).toBeNull();
});
