import { waitForDelayedMessage } from '../support/emails.js';
import { expect, test } from '../support/fixtures.js';
import { fillDetails, pickDateTime, shiftDate } from '../support/series-editor.js';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

test('a member sees a break live, gets one email, and is still in after its undo', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, members, group, series, occurrence } = await api.createOpenOccurrence({
    memberCount: 1,
    isVerified: true,
  });
  const [member] = members;
  await api.putRsvp(member, occurrence);
  const memberPage = await openApp(member, `/groups/${group.id}`);
  const adminPage = await openApp(admin, `/groups/${group.id}`);

  await pressButton(adminPage, 'More');
  await pressButton(adminPage, 'Take a break');
  await pickDateTime(adminPage, 'Last day', shiftDate(series.anchorDate, 15));
  await adminPage.getByRole('textbox', { name: 'Reason' }).fill('Pitch resurfacing');
  await expect(adminPage.getByText('3 dates are cancelled')).toBeVisible();
  await pressButton(adminPage, 'Save break');

  await expect(memberPage.getByText('Pitch resurfacing')).toHaveCount(1);
  await expect(memberPage.getByText('Cancelled')).toHaveCount(0);
  const message = await waitForDelayedMessage(mailbox, member, /^Break:/);
  expect(message.text).toContain('Back on');

  await pressButton(adminPage, /Pitch resurfacing/);
  await pressButton(adminPage, /Undo this break/);
  await pressButton(adminPage, 'Undo break');

  await expect(memberPage.getByText('Pitch resurfacing')).toHaveCount(0);
  await expect(memberPage.getByRole('button', { name: 'You’re in' })).toBeVisible();
  await waitForDelayedMessage(mailbox, member, /^Break called off:/);
  const subjects = (await mailbox.listMessages(member.email)).map(({ subject }) => subject);
  expect(subjects.filter((subject) => /^(Break|Cancelled|Back on)/.test(subject))).toHaveLength(2);
});

test('an admin creates two weekdays at once, and a member can add one guest', async ({
  api,
  openApp,
}) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const [member] = await api.addMembers(group, 1);
  const adminPage = await openApp(admin, `/groups/${group.id}/series/new`);

  await fillDetails(adminPage, { title: 'Five-a-side', venueName: 'Riverside Park' });
  await adminPage.getByRole('checkbox', { checked: false }).first().click();
  await pressButton(adminPage, 'More options');
  await adminPage.getByRole('textbox', { name: 'Guests' }).fill('1');
  await pressButton(adminPage, 'Save series');
  await adminPage.waitForURL((url) => url.pathname === `/groups/${group.id}`);

  const [first, second] = await api.listOccurrences(member, group);
  expect(first.seriesId).not.toBe(second.seriesId);
  await api.putRsvp(member, first);
  const memberPage = await openApp(member, `/events/${first.id}`);
  await pressButton(memberPage, 'Increase Guests');
  await expect(memberPage.getByText('Up to 1 each')).toBeVisible();
  await expect(memberPage.getByRole('button', { name: 'Increase Guests' })).toBeDisabled();
});
