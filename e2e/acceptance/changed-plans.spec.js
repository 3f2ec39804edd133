import { findAnswerUrl, waitForDelayedMessage } from '../support/emails.js';
import { setPremium } from '../support/commands.js';
import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';
import { getPushBanner, openAppWithPush } from '../support/push.js';

const createOccurrence = (api) => api.createOpenOccurrence({ memberCount: 1, isVerified: true });

const fetchAnswer = async (api, user, { id }) =>
  (await api.get(user, `/occurrences/${id}`)).myRsvp?.answer;

test('a cancellation is emailed, and shows on Groups until it is seen', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, members, occurrence } = await createOccurrence(api);
  const page = await openApp(members[0]);
  await expect(page.getByText('Your groups')).toBeVisible();

  await api.post(admin, `/occurrences/${occurrence.id}/cancel`, { reason: 'Flooded' });

  await expect(page.getByText('Cancelled: Five-a-side')).toBeVisible();
  const message = await waitForDelayedMessage(mailbox, members[0], /^Cancelled/);
  expect(message.text).toContain('Reason: Flooded');
  await page.reload();
  await page.getByRole('button', { name: /^Dismiss the changes/ }).click();
  await expect
    .poll(() => api.findGroup(members[0], 'Tuesday Football'))
    .toMatchObject({ unseenChanges: [] });
  await expect(page.getByText('Cancelled: Five-a-side')).toBeHidden();
});

test('In from an outdated email shows the change and asks again', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, members, occurrence } = await createOccurrence(api);
  const invitation = await mailbox.waitForMessage(members[0].email, /^Are you in/);
  await api.moveOccurrence(admin, occurrence);

  const page = await openApp(null, findAnswerUrl(invitation, 'in'));

  await expect(page.getByRole('heading', { name: 'This event has changed' })).toBeVisible();
  expect(await fetchAnswer(api, members[0], occurrence)).toBeUndefined();
  await pressButton(page, 'I’m in');
  await expect(page.getByRole('heading', { name: 'You’re in' })).toBeVisible();
});

test('In on an outdated push shows the change and asks again', async ({ api, openApp }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const [member] = await api.addMembers(group, 1);
  await setPremium(member, 'active');
  const page = await openAppWithPush({ api, openApp }, member, '/settings');
  await api.createSeries(admin, group);
  const [occurrence] = await api.listOccurrences(member, group);
  const banner = getPushBanner(page);
  await expect(banner).toContainText('Are you in');
  await page.context().setOffline(true);
  await banner.getByRole('button', { name: 'I’m in' }).click();
  await api.moveOccurrence(admin, occurrence);

  await page.context().setOffline(false);

  const notice = banner.getByRole('button', { name: /has changed/ });
  await expect(notice).toContainText(/Was: .*19:00.*Now: .*07:00/s);
  expect(await fetchAnswer(api, member, occurrence)).toBeUndefined();
  await notice.click();
  await expect(page).toHaveURL(`/events/${occurrence.id}`);
  await pressButton(page, 'I’m in');
  await expect.poll(() => fetchAnswer(api, member, occurrence)).toBe('in');
});

test('a member sees which admin answered for them', async ({ api, mailbox, openApp }) => {
  const { admin, members, occurrence } = await createOccurrence(api);
  const page = await openApp(members[0], `/events/${occurrence.id}`);

  await api.put(admin, `/occurrences/${occurrence.id}/rsvps/${members[0].id}`, { answer: 'in' });

  await expect(
    page.getByText('Sam Okafor answered for you').filter({ visible: true }),
  ).toBeVisible();
  await mailbox.waitForMessage(members[0].email, /^Sam Okafor answered for you/);
});

test('a member who mutes the group is not counted for a move', async ({ api, openApp }) => {
  const { admin, members, group, series } = await createOccurrence(api);
  const previewMove = () =>
    api.post(admin, `/series/${series.id}/preview`, { ...series, startLocal: '20:00' });
  expect(await previewMove()).toMatchObject({ notifiedCount: 1 });
  const page = await openApp(members[0], `/groups/${group.id}`);

  await pressButton(page, 'More options');
  await page.getByRole('button', { name: /^Mute group/ }).click();

  await expect(page.getByText('Tuesday Football is muted')).toBeVisible();
  expect(await previewMove()).toMatchObject({ notifiedCount: 0 });
});

test('a member who joins while RSVP is open is invited', async ({ api, mailbox }) => {
  const { admin, group } = await createOccurrence(api);
  await mailbox.waitForMessage(admin.email, /^Are you in/);

  const [member] = await api.addMembers(group, 1, { isVerified: true });

  const invitation = await mailbox.waitForMessage(member.email, /^Are you in/);
  expect(findAnswerUrl(invitation, 'in')).toBeDefined();
});
