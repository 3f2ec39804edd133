import { findAnswerUrl } from '../support/emails.js';
import { findLinks } from '../support/mailbox.js';
import { test } from '../support/web-capture.js';
import { buildPageUrl } from '../support/web-pages.js';

const INVITATION_SUBJECT = /^Are you in/;

test('RSVP pages', async ({ api, mailbox, openApp, captureWebPage }) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({
    memberCount: 4,
    isVerified: true,
    threshold: 4,
    capacity: 4,
  });
  const messages = await Promise.all(
    members.map(({ email }) => mailbox.waitForMessage(email, INVITATION_SUBJECT)),
  );
  await api.putRsvp(admin, occurrence, { guests: 2 });

  const page = await openApp(null, findAnswerUrl(messages[0], 'in'));
  await captureWebPage(page, 'rsvp-form', 'Count you in?');
  await page.getByRole('button').click();
  await captureWebPage(page, 'rsvp-in', 'You’re in');

  await page.goto(findAnswerUrl(messages[0], 'in'));
  await captureWebPage(page, 'rsvp-expired', 'Link expired');

  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  await captureWebPage(page, 'rsvp-link-sent', 'Check your email');

  await page.goto(findAnswerUrl(messages[1], 'in'));
  await page.getByRole('button').click();
  await captureWebPage(page, 'rsvp-waitlist', 'You’re on the waitlist');

  await page.goto(findAnswerUrl(messages[2], 'out'));
  await page.getByRole('button').click();
  await captureWebPage(page, 'rsvp-out', 'You’re out');

  await api.moveOccurrence(admin, occurrence);
  await page.goto(findAnswerUrl(messages[3], 'in'));
  await captureWebPage(page, 'rsvp-changed', 'This event has changed');

  await api.post(admin, `/occurrences/${occurrence.id}/cancel`);
  await page.goto(findAnswerUrl(messages[3], 'in'));
  await captureWebPage(page, 'rsvp-cancelled', 'This event was cancelled');
});

test('unsubscribe pages', async ({ api, mailbox, openApp, captureWebPage }) => {
  const { admin } = await api.createOpenOccurrence({ isVerified: true });
  const message = await mailbox.waitForMessage(admin.email, INVITATION_SUBJECT);

  const page = await openApp(null, findLinks(message).at(-1));
  await captureWebPage(page, 'unsubscribe-form', 'Stop these emails?');
  await page.getByRole('button').click();
  await captureWebPage(page, 'unsubscribed', 'You’re unsubscribed');
});

test('landing pages', async ({ openApp, captureWebPage }) => {
  const page = await openApp(null, 'about:blank');

  for (const [name, path, heading] of [
    ['unknown-invitation', '/join/UNKNOWN2', 'This invitation doesn’t work'],
    ['chat-link', `/groups/${crypto.randomUUID()}?tab=chat`, 'This chat is in the app'],
    ['sign-in', '/account', 'Sign in'],
    ['not-found', '/missing', 'Page not found'],
  ]) {
    await page.goto(buildPageUrl(path));
    await captureWebPage(page, name, heading);
  }
});
