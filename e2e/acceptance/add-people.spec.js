import { chooseListFile, importPeople, waitForInvitation } from '../support/add-people.js';
import { expect, test } from '../support/fixtures.js';
import { buildEmail, pressButton } from '../support/interactions.js';
import { findLinks } from '../support/mailbox.js';

const NO_JAVASCRIPT = { javaScriptEnabled: false };

test('an organiser pastes 200 rows and invites them in four taps', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, group } = await api.createOpenOccurrence({ isVerified: true });
  const emails = Array.from({ length: 200 }, buildEmail);
  const page = await openApp(admin, `/groups/${group.id}`);

  await page.getByRole('tab', { name: 'Members' }).click();
  await pressButton(page, 'Add people');
  await page.getByRole('textbox', { name: 'Names and emails' }).click();
  await page.keyboard.insertText(emails.map((email, i) => `Player ${i}\t${email}`).join('\n'));
  await pressButton(page, 'Add 200 people');

  await expect(page.getByRole('radio', { name: 'Invited 200' })).toBeVisible();
  await waitForInvitation(mailbox, emails.toSorted().at(-1));
});

test('a spreadsheet’s file adds a name-only member', async ({ api, openApp }) => {
  const { admin, group } = await api.createOpenOccurrence();
  const page = await openApp(admin, `/groups/${group.id}?tab=members`);

  await pressButton(page, 'Add people');
  await chooseListFile(page, 'squad.csv', Buffer.from('Surname;First\r\nMuñoz;Renée', 'latin1'));
  await pressButton(page, 'Add 1 person');

  await expect(page.getByRole('button', { name: /Renée Muñoz.*Name only/ })).toBeVisible();
});

test('an invitee joins without JavaScript, and the admin sees it at once', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, group, occurrence } = await api.createOpenOccurrence({ isVerified: true });
  const email = buildEmail();
  await importPeople(api, admin, group, [{ displayName: 'Uma Roy', email }]);
  const adminPage = await openApp(admin, `/groups/${group.id}?tab=members`);
  await expect(adminPage.getByRole('radio', { name: 'Invited 1' })).toBeVisible();
  const { invitationUrl } = await waitForInvitation(mailbox, email);
  const page = await openApp(null, invitationUrl, NO_JAVASCRIPT);

  await pressButton(page, 'Join the group');

  await expect(page).toHaveURL(new RegExp(`/events/${occurrence.id}$`));
  await expect(adminPage.getByRole('button', { name: /Uma Roy.*Joined/ })).toBeVisible();
  await expect(adminPage.getByRole('radio', { name: 'Invited 1' })).toBeHidden();
});

test('a name-only member takes over the spot that an admin gave them', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, group, occurrence } = await api.createOpenOccurrence();
  const { items } = await importPeople(api, admin, group, [{ displayName: 'Ola Reed' }]);
  const { userId } = items.at(-1);
  await api.put(admin, `/occurrences/${occurrence.id}/rsvps/${userId}`, { answer: 'in' });
  const { url } = await api.post(admin, `/groups/${group.id}/members/${userId}/claim-link`);
  const adminPage = await openApp(admin, `/events/${occurrence.id}`);
  await expect(adminPage.getByText('Ola Reed')).toBeVisible();
  const page = await openApp(null, url, NO_JAVASCRIPT);
  const email = buildEmail();

  await page.getByLabel('Your name').fill('Olamide Reed');
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Email me a link');
  await page.goto(findLinks(await mailbox.waitForMessage(email, /link/))[0]);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Yes, that’s me');

  await expect(page.getByRole('button', { name: 'You’re in' })).toBeVisible();
  await expect(adminPage.getByText('Olamide Reed')).toBeVisible();
  await expect(adminPage.getByText('Ola Reed')).toBeHidden();
});
