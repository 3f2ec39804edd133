import { findAnswerUrl } from '../support/emails.js';
import { expect, test } from '../support/fixtures.js';

const INVITATION_SUBJECT = /^Are you in\?/;

test('a used email link shows the expired message and leaves the RSVP unchanged', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, occurrence } = await api.createOpenOccurrence({ isVerified: true });
  const message = await mailbox.waitForMessage(admin.email, INVITATION_SUBJECT);
  const page = await openApp(null, findAnswerUrl(message, 'in'), { javaScriptEnabled: false });
  await page.getByRole('button', { name: 'I’m in' }).click();
  await expect(page.getByRole('heading', { name: 'You’re in' })).toBeVisible();

  for (const answer of ['in', 'out']) {
    await page.goto(findAnswerUrl(message, answer));
    await expect(page.getByRole('heading', { name: 'Link expired – open the app' })).toBeVisible();
  }

  const { myRsvp } = await api.get(admin, `/occurrences/${occurrence.id}`);
  expect(myRsvp.answer).toBe('in');
});

test('a scanner that runs scripts records nothing', async ({ api, mailbox, openApp }) => {
  const { admin, occurrence } = await api.createOpenOccurrence({ isVerified: true });
  const message = await mailbox.waitForMessage(admin.email, INVITATION_SUBJECT);

  const page = await openApp(null, findAnswerUrl(message, 'in'));
  await page.reload();

  await expect(page.getByRole('button', { name: 'I’m in' })).toBeVisible();
  const { myRsvp } = await api.get(admin, `/occurrences/${occurrence.id}`);
  expect(myRsvp).toBeNull();
});

test('after one press, a link submits automatically in that browser', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, group } = await api.createOpenOccurrence({ isVerified: true });
  await api.createSeries(admin, group, { title: 'Training' });
  const firstMessage = await mailbox.waitForMessage(admin.email, /Five-a-side/);
  const secondMessage = await mailbox.waitForMessage(admin.email, /Training/);
  const page = await openApp(null, findAnswerUrl(firstMessage, 'in'));
  await page.getByRole('button', { name: 'I’m in' }).click();
  await expect(page.getByRole('heading', { name: 'You’re in' })).toBeVisible();

  await page.goto(findAnswerUrl(secondMessage, 'out'), { waitUntil: 'commit' });

  await expect(page.getByRole('heading', { name: 'You’re out' })).toBeVisible();
});
