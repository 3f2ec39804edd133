import { completeOccurrence } from '../support/attendance.js';
import { setPremium } from '../support/commands.js';
import { buildEmail } from '../support/interactions.js';
import { test } from '../support/web-capture.js';
import { buildPageUrl, fillJoinForm, findEmailedLink, signInOnPage } from '../support/web-pages.js';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('joining and answering', async ({ api, mailbox, openApp, captureWebPage }) => {
  const { admin, members, group, occurrence } = await api.createOpenOccurrence({
    memberCount: 3,
    threshold: 4,
    capacity: 5,
  });
  await api.putRsvp(admin, occurrence, { guests: 1 });
  await api.putRsvp(members[0], occurrence, { note: 'Running 10 minutes late' });
  const email = buildEmail();

  const page = await openApp(null, group.inviteUrl);
  await captureWebPage(page, 'join', group.name);
  await fillJoinForm(page, 'Noor Haddad', 'noor@example');
  await pressButton(page, 'Join the group');
  await captureWebPage(page, 'join-invalid', group.name);
  await fillJoinForm(page, 'Noor Haddad', email);
  await pressButton(page, 'Join the group');
  await captureWebPage(page, 'link-sent', 'Check your email');
  const linkUrl = await findEmailedLink(mailbox, email, /^Join/);
  await page.goto(linkUrl);
  await captureWebPage(page, 'join-confirm', group.name);
  await pressButton(page, 'Confirm and join');
  await captureWebPage(page, 'event-unanswered', 'Five-a-side');
  await pressButton(page, 'I’m in');
  await captureWebPage(page, 'event-in', 'Five-a-side');

  await api.putRsvp(members[1], occurrence);
  await api.putRsvp(members[2], occurrence);
  await pressButton(page, 'Add a guest');
  await captureWebPage(page, 'event-refused', 'Five-a-side');
  await pressButton(page, 'Out');
  await captureWebPage(page, 'event-forfeit', 'Give up your spot?');
  await pressButton(page, 'Give it up');
  await captureWebPage(page, 'event-full', 'Five-a-side');
  await pressButton(page, 'Join the waitlist');
  await captureWebPage(page, 'event-waitlist', 'Five-a-side');

  await page.goto(linkUrl);
  await captureWebPage(page, 'link-expired', 'Link expired');
});

test('closed events and the account', async ({ api, mailbox, openApp, captureWebPage }) => {
  const { admin, members, group, occurrence } = await api.createOpenOccurrence({
    memberCount: 1,
    isVerified: true,
  });
  const [, scheduled, cancelled, notHeld] = await api.listOccurrences(admin, group);
  await completeOccurrence(notHeld);
  await api.put(admin, `/occurrences/${notHeld.id}/not-held`);
  await api.post(admin, `/occurrences/${cancelled.id}/cancel`, { reason: 'The pitch is flooded' });
  const otherGroup = await api.createGroup(await api.createUser(), { name: 'Sunday Padel' });

  const page = await openApp(null, buildPageUrl(`/events/${occurrence.id}`));
  await captureWebPage(page, 'event-signed-out', 'Sign in to see this event');
  await signInOnPage(page, mailbox, members[0]);
  for (const [name, path, heading] of [
    ['event-scheduled', `/events/${scheduled.id}`, 'Not open yet'],
    ['event-cancelled', `/events/${cancelled.id}`, 'This event is cancelled'],
    ['event-not-held', `/events/${notHeld.id}`, 'This event wasn’t held'],
    ['event-unavailable', `/events/${crypto.randomUUID()}`, 'This event isn’t available'],
    ['join-tier-limit', `/join/${otherGroup.inviteCode}`, 'The free plan includes one group'],
    ['account', '/account', 'Your account'],
    ['account-deletion', '/account/delete', 'Delete for good?'],
    ['leave', `/account/groups/${group.id}/leave`, 'Leave Tuesday Football?'],
  ]) {
    await page.goto(buildPageUrl(path));
    await captureWebPage(page, name, heading);
  }
  await pressButton(page, 'Leave the group');
  await captureWebPage(page, 'account-empty', 'Your account');
  await page.goto(otherGroup.inviteUrl);
  await captureWebPage(page, 'join-signed-in', 'Sunday Padel');

  await api.post(null, '/auth/sign-in-links', { email: admin.email });
  await page.goto(await findEmailedLink(mailbox, admin.email, /sign-in link/));
  await captureWebPage(page, 'sign-in-link', 'Finish signing in');
});

test('a lapsed member', async ({ api, mailbox, openApp, captureWebPage }) => {
  const { group, occurrence } = await api.createOpenOccurrence({ threshold: 20 });
  const user = await api.createUser({ displayName: 'Mia Lund', isVerified: true });
  const ownGroup = await api.createGroup(user, { name: 'Book Club' });
  await setPremium(user, 'active');
  await api.joinGroup(user, group);
  await api.putRsvp(user, occurrence);
  await setPremium(user, 'lapsed');

  const page = await openApp(null, buildPageUrl(`/events/${occurrence.id}`));
  await signInOnPage(page, mailbox, user);
  await captureWebPage(page, 'event-read-only', 'Five-a-side');
  await completeOccurrence(occurrence);
  await page.reload();
  await captureWebPage(page, 'event-completed', 'Five-a-side');
  await page.goto(buildPageUrl(`/account/groups/${ownGroup.id}/leave`));
  await captureWebPage(page, 'leave-last-admin', 'You can’t leave yet');
});

test('a new address and a removed member', async ({ api, mailbox, openApp, captureWebPage }) => {
  const { admin, group } = await api.createOpenOccurrence();
  const email = buildEmail();
  await api.post(null, '/auth/sign-in-links', { email });

  const page = await openApp(null, await findEmailedLink(mailbox, email, /sign-in link/));
  await captureWebPage(page, 'sign-in-link-new-address', 'Finish signing in');
  await page.getByLabel('Your name').fill('Noor Haddad');
  await pressButton(page, 'Continue in this browser');
  await page.goto(group.inviteUrl);
  await pressButton(page, 'Join the group');
  await page.waitForURL(/events/);
  const { items } = await api.get(admin, `/groups/${group.id}/members`);
  const { userId } = items.find(({ displayName }) => displayName === 'Noor Haddad');
  await api.delete(admin, `/groups/${group.id}/members/${userId}?keepInviteCode=true`);
  await page.goto(group.inviteUrl);
  await captureWebPage(page, 'join-removed', group.name);

  await page.goto(buildPageUrl('/account'));
  await page.context().clearCookies();
  await pressButton(page, 'Save name');
  await captureWebPage(page, 'form-expired', 'That didn’t work');
});
