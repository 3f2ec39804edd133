import { getChatPath } from '../support/chat.js';
import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';
import { chooseComposerAction, postPoll } from '../support/polls.js';
import { findEmailedLink } from '../support/web-pages.js';

test('a member posts a date poll, two people vote live, and the admin uses the date', async ({
  api,
  openApp,
}) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const [ana] = await api.addMembers(group, 1);
  const adminPage = await openApp(admin, getChatPath(group));
  const anaPage = await openApp(ana, getChatPath(group));

  await chooseComposerAction(anaPage, 'Start a poll');
  await anaPage.getByRole('textbox', { name: 'Question' }).fill('Team dinner');
  await anaPage.getByRole('radio', { name: 'Dates' }).click();
  await pressButton(anaPage, 'Post poll');
  await anaPage
    .getByRole('radio', { name: /0 votes/ })
    .first()
    .click();
  await expect(adminPage.getByText('1 of 2 voted')).toBeVisible();
  await adminPage.getByRole('radio', { name: /0 votes/ }).click();
  await expect(adminPage.getByRole('button', { name: /a tie/ })).toBeVisible();
  await anaPage.getByRole('radio', { checked: false, name: /1 vote/ }).click();

  await adminPage.getByRole('radio', { name: /2 votes/ }).waitFor();
  await adminPage.getByRole('button', { name: /See who voted/ }).click();
  await expect(adminPage.getByRole('dialog').getByText('Ana Ruiz')).toBeVisible();
  await pressButton(adminPage, 'Use this date');
  await expect(adminPage.getByRole('textbox', { name: 'Title' })).toHaveValue('Team dinner');
  const { items } = await api.get(admin, `/groups/${group.id}/messages`);
  const day = Number(items[0].poll.options[1].localStartsAt.slice(8, 10));
  await expect(adminPage.getByRole('button', { name: /^Date, / })).toContainText(String(day));
});

test('a member without the app votes from the email', async ({ api, openApp, mailbox }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const [ana] = await api.addMembers(group, 1, { isVerified: true });
  const adminPage = await openApp(admin, getChatPath(group));
  await postPoll(api, admin, group, { textOptions: [{ text: 'Pizza' }, { text: 'Curry' }] });

  const page = await openApp(null, await findEmailedLink(mailbox, ana.email, /New poll/));
  await page.getByRole('radio', { name: /Curry/ }).check();
  await pressButton(page, 'Vote');

  await expect(page.getByText('Your vote is saved')).toBeVisible();
  await expect(adminPage.getByRole('radio', { name: 'Curry, 1 vote' })).toBeVisible();
});
