import { findAnswerUrl } from '../support/emails.js';
import { expect, test } from '../support/fixtures.js';
import { buildEmail } from '../support/interactions.js';
import { buildPageUrl, fillJoinForm, findEmailedLink, signInOnPage } from '../support/web-pages.js';

const WITHOUT_JAVASCRIPT = { javaScriptEnabled: false };

test('a person goes from the invite link to In in four taps, and later drops out', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, group, occurrence } = await api.createOpenOccurrence();
  const email = buildEmail();
  const getAnswer = async () => {
    const { roster } = await api.get(admin, `/occurrences/${occurrence.id}`);
    return roster.find(({ displayName }) => displayName === 'Noor Haddad').answer;
  };
  const page = await openApp(null, group.inviteUrl, WITHOUT_JAVASCRIPT);
  await fillJoinForm(page, 'Noor Haddad', email);

  // Each of these four lines is one tap.
  await page.getByRole('button', { name: 'Join the group' }).tap();
  await page.goto(await findEmailedLink(mailbox, email, /^Join Tuesday Football/));
  await page.getByRole('button', { name: 'Confirm and join' }).tap();
  await page.getByRole('button', { name: 'I’m in' }).tap();

  await expect(page.getByRole('button', { name: 'You’re in' })).toBeVisible();
  expect(await getAnswer()).toBe('in');

  const laterPage = await page.context().newPage();
  await laterPage.goto(buildPageUrl(`/events/${occurrence.id}`));
  await laterPage.getByRole('button', { name: 'Out', exact: true }).tap();

  await expect(laterPage.getByRole('button', { name: 'You’re out' })).toBeVisible();
  expect(await getAnswer()).toBe('out');
});

test('a member drops out from another browser, and the waitlist moves up', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({
    memberCount: 1,
    isVerified: true,
    capacity: 1,
  });
  await api.putRsvp(members[0], occurrence);
  await api.putRsvp(admin, occurrence);
  const page = await openApp(null, buildPageUrl(`/events/${occurrence.id}`), WITHOUT_JAVASCRIPT);

  await signInOnPage(page, mailbox, members[0]);
  await page.getByRole('button', { name: 'Out', exact: true }).tap();
  await page.getByRole('button', { name: 'Give it up' }).tap();

  await expect(page.getByRole('button', { name: 'You’re out' })).toBeVisible();
  const { myRsvp } = await api.get(admin, `/occurrences/${occurrence.id}`);
  expect(myRsvp.waitlistPosition).toBeNull();
});

test('a member who answered by email drops out from the used link', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, occurrence } = await api.createOpenOccurrence({ isVerified: true });
  const inUrl = findAnswerUrl(await mailbox.waitForMessage(admin.email, /^Are you in/), 'in');
  const page = await openApp(null, inUrl, WITHOUT_JAVASCRIPT);
  await page.getByRole('button', { name: 'I’m in' }).tap();
  await expect(page.getByRole('heading', { name: 'You’re in' })).toBeVisible();

  await page.goto(inUrl);
  await page.getByRole('button', { name: 'Change to Out' }).tap();
  await page.getByRole('button', { name: 'I’m out' }).tap();

  await expect(page.getByRole('heading', { name: 'You’re out' })).toBeVisible();
  expect((await api.get(admin, `/occurrences/${occurrence.id}`)).myRsvp.answer).toBe('out');
});
