import { runServerCommand } from '../support/commands.js';
import { waitForDelayedMessage } from '../support/emails.js';
import { test as base } from '../support/fixtures.js';
import { buildLocalDateTime, postAnnouncement, postPoll } from '../support/polls.js';

const test = base.extend({
  captureEmail: async ({ mailbox, openApp, capture }, use) => {
    const page = await openApp(null, 'about:blank');
    await use(async (name, user, subjectPattern, options = {}) => {
      const message = await mailbox.waitForMessage(user.email, subjectPattern);
      await page.setContent(message.html);
      await capture(`email-${name}`, { page, fullPage: true, ...options });
    });
  },

  skipDelaysUntil: async ({ mailbox }, use) =>
    use((user, subjectPattern) => waitForDelayedMessage(mailbox, user, subjectPattern)),
});

test('account emails', async ({ api, captureEmail }) => {
  const user = await api.createUser();
  await api.post(null, '/auth/sign-in-links', { email: user.email });

  await captureEmail('verification-code', user, /verification code/);
  await captureEmail('sign-in-link', user, /sign-in link/);
});

test('invitation and reminders', async ({ api, captureEmail }) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({
    memberCount: 2,
    isVerified: true,
    threshold: 6,
    capacity: 10,
  });
  await captureEmail('invitation', members[1], /^Are you in/, { includeNarrow: true });

  await api.putRsvp(members[0], occurrence, { guests: 3 });
  await runServerCommand('remind', occurrence.id);

  await captureEmail('reminder-in', members[0], /^Coming up/);
  await captureEmail('reminder-no-reply', members[1], /^Can you make it/);
  await captureEmail('shortfall-warning', admin, /^Still short/);
});

test('announcement and poll emails', async ({ api, captureEmail }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const [member] = await api.addMembers(group, 1, { isVerified: true });
  await postAnnouncement(api, admin, group, 'The gate code changes this week. Ask me for it.');
  await postPoll(api, admin, group, {
    dateOptions: [buildLocalDateTime(11), buildLocalDateTime(12)],
    deadline: buildLocalDateTime(4),
  });

  await captureEmail('announcement', member, /^Announcement/);
  await captureEmail('poll', member, /^New poll/);
});

test('status emails', async ({ api, captureEmail, skipDelaysUntil }) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({
    memberCount: 2,
    isVerified: true,
    threshold: 4,
  });
  await api.putRsvp(members[0], occurrence);
  await api.putRsvp(members[1], occurrence, { guests: 2 });
  await skipDelaysUntil(members[0], /^It’s on/);
  await captureEmail('confirmed', members[0], /^It’s on/);

  await api.putRsvp(members[1], occurrence, { answer: 'out' });
  await skipDelaysUntil(admin, /^No longer confirmed/);
  await captureEmail('unconfirmed', admin, /^No longer confirmed/);
});

test('changes to one date', async ({ api, captureEmail, skipDelaysUntil }) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({
    memberCount: 1,
    isVerified: true,
    capacity: 4,
  });
  const path = `/occurrences/${occurrence.id}`;
  await api.putRsvp(admin, occurrence, { guests: 3 });
  await api.putRsvp(members[0], occurrence);
  await api.putRsvp(admin, occurrence, { guests: 2 });
  await captureEmail('promoted', members[0], /^You got a spot/);

  await api.put(admin, path, {
    ...occurrence,
    localDate: occurrence.localStartsAt.slice(0, 10),
    startLocal: '20:00',
    note: 'The main gate is shut, so use the side entrance.',
  });
  await skipDelaysUntil(members[0], /^Moved/);
  await captureEmail('moved', members[0], /^Moved/);

  await api.post(admin, `${path}/cancel`, { reason: 'The pitch is frozen.' });
  await skipDelaysUntil(members[0], /^Cancelled/);
  await captureEmail('cancelled', members[0], /^Cancelled/);

  await api.post(admin, `${path}/restore`);
  await skipDelaysUntil(members[0], /^Back on/);
  await captureEmail('restored', members[0], /^Back on/);
});

test('changes to a group', async ({ api, captureEmail, skipDelaysUntil }) => {
  const { admin, members, group, series, occurrence } = await api.createOpenOccurrence({
    memberCount: 1,
    isVerified: true,
    rsvpLeadDays: 14,
  });
  await api.put(admin, `/series/${series.id}`, { ...series, startLocal: '20:00' });
  await skipDelaysUntil(members[0], /^Moved/);
  await captureEmail('series-moved', members[0], /^Moved/);

  await api.put(admin, `/occurrences/${occurrence.id}/rsvps/${members[0].id}`, { answer: 'in' });
  await captureEmail('admin-answer', members[0], /answered for you/);

  await api.delete(admin, `/groups/${group.id}`);
  await captureEmail('group-deleted', members[0], /^Cancelled: all events/);
});

test('digests and reports', async ({ api, captureEmail, skipDelaysUntil }) => {
  const { admin, members, group, occurrence } = await api.createOpenOccurrence({
    memberCount: 3,
    isVerified: true,
    threshold: 10,
  });
  await api.patch(admin, '/me/notification-preferences/someone_rsvped', { email: true });
  const sendMessage = (user, text) =>
    api.post(user, `/groups/${group.id}/messages`, { clientId: crypto.randomUUID(), text });
  await api.putRsvp(members[0], occurrence, { guests: 1 });
  await api.putRsvp(members[1], occurrence);
  await api.putRsvp(members[2], occurrence, { answer: 'out' });
  await sendMessage(members[0], 'Who has the bibs this week?');
  await sendMessage(members[1], 'Washed and in the car. I can take two from the station.');
  const message = await sendMessage(members[2], 'Cheap boots, message me for the link');
  await api.post(members[0], `/messages/${message.id}/reports`);
  await skipDelaysUntil(admin, /new answers/);
  await skipDelaysUntil(admin, /new messages/);

  await captureEmail('rsvp-digest', admin, /new answers/);
  await captureEmail('chat-digest', admin, /new messages/);
  await captureEmail('report', admin, /reported/);
});
