import { completeOccurrence, putAttendance } from '../support/attendance.js';
import { createGroupWithDebts } from '../support/costs.js';
import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';
import { findLinks } from '../support/mailbox.js';
import { signInOnPage } from '../support/web-pages.js';

const findText = (page, text) => page.getByText(text).filter({ visible: true });

test('a cost is shared, reported as paid and confirmed, live on both phones', async ({
  api,
  openApp,
}) => {
  const { admin, members, group, occurrence } = await api.createOpenOccurrence({ memberCount: 1 });
  const [member] = members;
  await api.putRsvp(member, occurrence, { guests: 1 });
  const memberPage = await openApp(member, `/events/${occurrence.id}`);
  await expect(findText(memberPage, 'You’re in')).toBeVisible();
  await expect(memberPage.getByText(/£/)).toHaveCount(0);

  const adminPage = await openApp(admin, `/events/${occurrence.id}/edit`);
  await pressButton(adminPage, 'More options');
  await adminPage.getByRole('button', { name: /^Cost/ }).click();
  await adminPage.getByRole('textbox', { name: 'Amount' }).fill('£16,50');
  await pressButton(adminPage, 'Done');
  await adminPage.getByRole('button', { name: /^Save/ }).click();
  await expect(findText(memberPage, '£8.25 each')).toBeVisible();
  await api.putRsvp(admin, occurrence);
  await findText(memberPage, '£5.50 each').click();
  await expect(findText(memberPage, 'You’re settled')).toBeVisible();

  await completeOccurrence(occurrence);
  await putAttendance(api, admin, occurrence, [admin, member], true);
  await expect(findText(memberPage, 'You owe')).toBeVisible();
  await adminPage.goto('/');
  await pressButton(memberPage, 'I’ve paid');
  await pressButton(memberPage, 'Tell the admins');
  await expect(findText(memberPage, 'You said you paid £11.00')).toBeVisible();

  await adminPage.getByRole('button', { name: /Confirm a payment/ }).click();
  await pressButton(adminPage, 'Confirm £11.00 from Ana Ruiz');
  await expect(findText(memberPage, 'You’re settled')).toBeVisible();
  const { items } = await api.get(admin, `/groups/${group.id}/balances`);
  expect(items).toMatchObject([
    { userId: admin.id, owedMinor: 550 },
    { userId: member.id, owedMinor: 0 },
  ]);
});

test('a member without the app is reminded, and reports a payment on the web', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, members, group } = await createGroupWithDebts(api, { isVerified: true });
  const adminPage = await openApp(admin, `/groups/${group.id}/balances`);
  await pressButton(adminPage, 'Remind 1 person');
  await pressButton(adminPage, 'Send reminder');

  const reminder = await mailbox.waitForMessage(members[0].email, /^£5.50 to pay/);
  const webPage = await openApp(null, findLinks(reminder)[0]);
  await signInOnPage(webPage, mailbox, members[0]);
  await expect(webPage.getByText(/04-00-04 12345678/)).toBeVisible();
  await webPage.getByRole('textbox', { name: /^Amount/ }).fill('£5,50');
  await pressButton(webPage, 'I’ve paid');

  await pressButton(adminPage, 'Confirm £5.50 from Ana Ruiz');
  await expect(findText(adminPage, 'Nobody owes anything')).toBeVisible();
  await webPage.reload();
  await expect(webPage.getByRole('heading', { name: 'You’re settled' })).toBeVisible();
});

test('a mistyped payment is corrected with an entry that the member sees', async ({
  api,
  openApp,
}) => {
  const { admin, members, group } = await createGroupWithDebts(api);
  const memberPage = await openApp(members[0], `/groups/${group.id}/balance`);
  const adminPage = await openApp(admin, `/groups/${group.id}/balances/${members[0].id}`);
  await pressButton(adminPage, 'Record a payment');
  await adminPage.getByRole('textbox', { name: 'Amount' }).fill('55');
  await pressButton(adminPage, 'Save');
  await expect(findText(memberPage, 'You’re in credit')).toBeVisible();

  await adminPage.getByRole('button', { name: /^Payment/ }).click();
  await adminPage.getByRole('textbox', { name: 'Amount' }).fill('5,5');
  await pressButton(adminPage, 'Save');

  await expect(findText(memberPage, 'You’re settled')).toBeVisible();
  await expect(findText(memberPage, /^Correction$/)).toBeVisible();
});
