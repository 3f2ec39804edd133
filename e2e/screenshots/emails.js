import { runServerCommand } from '../support/commands.js';
import { test as base, expect } from '../support/fixtures.js';

const test = base.extend({
  captureEmail: async ({ mailbox, openApp, capture }, use) => {
    const page = await openApp(null, 'about:blank');
    await use(async (name, user, subjectPattern, options = {}) => {
      const message = await mailbox.waitForMessage(user.email, subjectPattern);
      await page.setContent(message.html);
      await capture(`email-${name}`, { page, fullPage: true, ...options });
    });
  },

  /** A digest's row exists only once the worker has expanded its event, hence the polling. */
  skipDelaysUntil: async ({ mailbox }, use) =>
    use((user, subjectPattern) =>
      expect
        .poll(
          async () => {
            await runServerCommand('skip-delays');
            const messages = await mailbox.listMessages(user.email);
            return messages.some(({ subject }) => subjectPattern.test(subject));
          },
          { timeout: 60_000 },
        )
        .toBe(true),
    ),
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
  await captureEmail('shortage-warning', admin, /^Still short/);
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

test('changes to one date', async ({ api, captureEmail }) => {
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
  await captureEmail('edited', members[0], /^Changed/);

  await api.post(admin, `${path}/cancel`, { reason: 'The pitch is frozen.' });
  await captureEmail('cancelled', members[0], /^Cancelled/);

  await api.post(admin, `${path}/restore`);
  await captureEmail('restored', members[0], /^Back on/);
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
