import { NARROW_VIEWPORT } from '../support/browser.js';
import { moveOccurrence, runServerCommand } from '../support/commands.js';
import { waitForDelayedMessage } from '../support/emails.js';
import { expect, LOGINS, test } from '../support/fixtures.js';
import { emulateFontScale } from '../support/font-scale.js';
import { pressButton } from '../support/interactions.js';

const SIX_HOURS_MIN = 360;
const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley of Upper Wharfend';

/** Creates an occurrence that one dropout has left short, and a past one without attendance. */
async function createShortOccurrence(api, dropoutName = 'Cleo Barnes') {
  const content = await api.createOpenOccurrence({
    memberCount: 3,
    isVerified: true,
    threshold: 6,
    rsvpLeadDays: 14,
    decisionLeadHours: 3,
  });
  const { admin, group, occurrence } = content;
  const dropout = await api.createUser({ displayName: dropoutName });
  await api.joinGroup(dropout, group);
  const [, pastOccurrence] = await api.listOccurrences(admin, group);
  await api.putRsvp(admin, pastOccurrence);
  await moveOccurrence(pastOccurrence, -7 * 24 * 60);
  await api.putRsvp(admin, occurrence, { guests: 4 });
  await api.putRsvp(dropout, occurrence);
  await moveOccurrence(occurrence, SIX_HOURS_MIN);
  await api.putRsvp(dropout, occurrence, { answer: 'out' });
  return content;
}

test('a short night', async ({ api, openApp, capture, mailbox }) => {
  const { admin, members, occurrence } = await createShortOccurrence(api);
  const page = await openApp(admin);
  await expect(page.getByRole('button', { name: 'Ask 3 people' })).toBeVisible();
  await capture('groups-short', { includeNarrow: true });

  await page.getByRole('button', { name: /Cleo Barnes dropped out/ }).click();
  await expect(page.getByText('Ask for players')).toBeVisible();
  await capture('event-short', { includeNarrow: true });

  await page.getByRole('button', { name: /Ask for players/ }).click();
  await expect(page.getByText('Ask 3 people?')).toBeVisible();
  await capture('event-ask-for-players');

  await pressButton(page, 'Ask');
  await page.goBack();
  await expect(page.getByText(/You can ask again/)).toBeVisible();
  await capture('groups-short-asked');

  const alert = await waitForDelayedMessage(mailbox, admin, /dropped out/);
  const request = await mailbox.waitForMessage(members[0].email, /^Can you step in/);
  await runServerCommand('decide', occurrence.id);
  await page.goto(`/events/${occurrence.id}`);
  await expect(page.getByText(/^Not enough people/)).toBeVisible({ timeout: 30_000 });
  await capture('event-cancelled-automatically');

  const emailPage = await openApp(null, 'about:blank');
  for (const [name, message] of Object.entries({ dropout: alert, 'substitute-request': request })) {
    await emailPage.setContent(message.html);
    await capture(`email-${name}`, { page: emailPage, fullPage: true });
  }
});

test('a short night with large text and a long name', async ({ api, openApp, capture }) => {
  const { admin } = await createShortOccurrence(api, LONG_NAME);
  const page = await openApp(admin);
  await page.setViewportSize(NARROW_VIEWPORT);
  await emulateFontScale(page, 2);
  await page.reload();
  await page.getByRole('button', { name: 'Ask 3 people' }).scrollIntoViewIfNeeded();
  await capture('groups-short-large-text');
});

test('the decision time in the series editor', async ({ api, openApp, capture }) => {
  const admin = await api.signIn(LOGINS.admin);
  const { nextOccurrence } = await api.findGroup(admin, 'Court 4 Badminton');
  const page = await openApp(admin, `/series/${nextOccurrence.seriesId}`);
  await page.getByRole('switch', { name: 'End date' }).scrollIntoViewIfNeeded();
  await capture('series-decision-time', { includeNarrow: true });
});
