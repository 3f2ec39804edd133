import { chooseListFile, importPeople, waitForInvitation } from '../support/add-people.js';
import { expect, LOGINS, test } from '../support/fixtures.js';
import { buildEmail, pressButton } from '../support/interactions.js';

const LIST =
  'Noor Haddad, noor@example.com\nBen Shaw\nelena.voss@example.com\nIan Poe, ian@example';

async function openBookClub(api, openApp, pathSuffix) {
  const admin = await api.signIn(LOGINS.admin);
  const group = await api.findGroup(admin, 'Chapter One Book Club');
  return openApp(admin, `/groups/${group.id}${pathSuffix}`);
}

const fillList = (page, text) => page.getByRole('textbox', { name: 'Names and emails' }).fill(text);

test('add people', async ({ api, openApp, capture }) => {
  const page = await openBookClub(api, openApp, '/add-people');
  await expect(page.getByText('Paste the list you have')).toBeVisible();
  await capture('add-people-empty');

  await fillList(page, LIST);
  await expect(page.getByText('4 found')).toBeVisible();
  await capture('add-people', { includeNarrow: true });

  await chooseListFile(
    page,
    'Readers 2027.csv',
    Buffer.from('Name;Email\nUma Roy;uma@example.com'),
  );
  await expect(page.getByText('1 found')).toBeVisible();
  await capture('add-people-file');

  await page.context().setOffline(true);
  await pressButton(page, 'Add 1 person');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('add-people-offline');
});

test.describe(() => {
  test.use({ expectedConsoleError: /422/ });

  test('add people with limits', async ({ api, openApp, capture }) => {
    const admin = await api.createUser();
    const page = await openApp(admin, `/groups/${(await api.createGroup(admin)).id}/add-people`);
    await fillList(page, 'Noor Haddad, noor@example.com\nBen Shaw');
    await expect(page.getByText('2 found')).toBeVisible();
    await capture('add-people-unverified');

    await api.verifyEmail(admin);
    await page.reload();
    await fillList(page, Array.from({ length: 520 }, (_, i) => `r${i}@example.com`).join('\n'));
    await expect(page.getByText(/You can invite 500/)).toBeVisible();
    await capture('add-people-daily-limit');

    await chooseListFile(page, 'Squad.csv', Buffer.from('PK\u0003\u0004\0\0'));
    await expect(page.getByText(/can’t read this file/)).toBeVisible();
    await capture('add-people-unreadable');
  });
});

test('invited and name-only members', async ({ api, openApp, capture }) => {
  const page = await openBookClub(api, openApp, '?tab=members');
  await page.getByRole('radio', { name: /Invited/ }).click();
  await capture('members-invited', { includeNarrow: true });

  await page.getByRole('button', { name: /Elena Voss/ }).click();
  await capture('members-invitation-actions');

  await page.getByRole('button', { name: 'Close' }).last().click();
  await page.getByRole('radio', { name: /Gets no reminders/ }).click();
  await capture('members-no-reminders');

  await page.getByRole('button', { name: /Walter Finch/ }).click();
  await capture('members-name-only-actions');

  await page.getByRole('button', { name: 'Change their name' }).click();
  await capture('members-name-only-rename');
});

test('merging a name-only member', async ({ api, openApp, capture }) => {
  const { admin, group } = await api.createOpenOccurrence({ memberCount: 2 });
  await importPeople(api, admin, group, [{ displayName: 'Ben Shaw' }]);
  await api.joinGroup(await api.createUser({ displayName: 'Ben Shaw' }), group);
  const page = await openApp(admin, `/groups/${group.id}?tab=members`);
  await page.getByRole('button', { name: /Name only/ }).click();
  await page.getByRole('button', { name: /Merge with their account/ }).click();
  await expect(page.getByText('Who is Ben Shaw?')).toBeVisible();
  await capture('members-merge');

  await page.getByRole('dialog').getByRole('button', { name: 'Ben Shaw #2' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('members-merge-confirmation');

  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await expect(page.getByText('Ben Shaw was merged')).toBeVisible();
});

test('standing answer of a name-only member', async ({ api, openApp, capture }) => {
  const { admin, group } = await api.createOpenOccurrence();
  await importPeople(api, admin, group, [{ displayName: 'Ben Shaw' }]);
  const page = await openApp(admin, `/groups/${group.id}?tab=members`);
  await page.getByRole('button', { name: /Name only/ }).click();
  await page.getByRole('button', { name: 'Set their usual answer' }).click();
  await page.getByRole('radio', { name: /Always in/ }).click();
  await expect(page.getByText(/Answered In for them/)).toBeVisible();
  await capture('usual-answer-name-only');
});

test('received invitation', async ({ api, openApp, capture }) => {
  const { admin, group } = await api.createOpenOccurrence({ isVerified: true, memberCount: 3 });
  const invitee = await api.createUser({ displayName: 'Noor Haddad', isVerified: true });
  await importPeople(api, admin, group, [{ email: invitee.email }]);
  const page = await openApp(invitee);
  await expect(page.getByText(/invites you to/)).toBeVisible();
  await capture('groups-invitation', { includeNarrow: true });

  await page.getByRole('button', { name: 'Join group' }).click();
  await expect(page).toHaveURL(new RegExp(group.id));
});

test('personal link pages', async ({ api, mailbox, openApp, capture }) => {
  const { admin, group } = await api.createOpenOccurrence({ isVerified: true, memberCount: 3 });
  const [email, account] = [buildEmail(), await api.createUser()];
  const { items } = await importPeople(api, admin, group, [
    { displayName: 'Noor Haddad', email },
    { email: account.email },
    { displayName: 'Ben Shaw' },
  ]);
  const { userId } = items.find(({ isPlaceholder }) => isPlaceholder);
  const { url } = await api.post(admin, `/groups/${group.id}/members/${userId}/claim-link`);
  const { message, invitationUrl, optOutUrl } = await waitForInvitation(mailbox, email);
  const capturePage = (name) => capture(`page-${name}`, { fullPage: true });

  const page = await openApp(null, url);
  await capturePage('claim');
  await page.goto((await waitForInvitation(mailbox, account.email)).invitationUrl);
  await capturePage('email-invitation-with-account');
  await page.goto(invitationUrl);
  await capturePage('email-invitation');
  await pressButton(page, 'Join the group');
  await page.goto(url);
  await capturePage('claim-signed-in');
  await page.goto(optOutUrl);
  await capturePage('stop-invitations');
  await pressButton(page, 'Stop invitations');
  await capturePage('invitations-stopped');
  await page.goto(invitationUrl);
  await capturePage('personal-link-expired');
  await page.goto('about:blank');
  await page.setContent(message.html);
  await capture('email-group-invitation', { fullPage: true });
});
