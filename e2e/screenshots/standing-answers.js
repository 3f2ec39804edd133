import { NARROW_VIEWPORT } from '../support/browser.js';
import { moveOccurrence } from '../support/commands.js';
import { expect, LOGINS } from '../support/fixtures.js';
import { emulateFontScale } from '../support/font-scale.js';
import { pressButton } from '../support/interactions.js';
import { pickDateTime, shiftDate } from '../support/series-editor.js';
import { test } from '../support/web-capture.js';
import { buildPageUrl, signInOnPage } from '../support/web-pages.js';

const MINUTES_PER_DAY = 24 * 60;

const getLocalDate = (occurrence) => occurrence.localStartsAt.split('T')[0];

test('away dates of the seeded group', async ({ api, openApp, capture }) => {
  const admin = await api.signIn(LOGINS.admin);
  const group = await api.findGroup(admin, 'Tuesday Football');
  const occurrences = await api.listOccurrences(admin, group);

  const page = await openApp(admin, `/groups/${group.id}/usual-answer`);
  await expect(page.getByText('Applied when those dates open')).toBeVisible();
  await capture('usual-answer', { includeNarrow: true });

  await page.goto(`/groups/${group.id}`);
  await page.getByText('Away', { exact: true }).first().scrollIntoViewIfNeeded();
  await capture('upcoming-own-answers', { includeNarrow: true });

  await page.goto(`/events/${occurrences.find(({ awayScope }) => awayScope).id}`);
  await expect(page.getByText('3 away')).toBeVisible();
  await capture('event-away', { includeNarrow: true });

  await page.goto(`/groups/${group.id}/away`);
  await expect(page.getByText('Omar Said')).toBeVisible();
  await capture('members-away', { includeNarrow: true });
});

test('always in, then away', async ({ api, openApp, capture }) => {
  const { admin, group, occurrence } = await api.createOpenOccurrence({ threshold: 4 });
  const page = await openApp(admin, `/groups/${group.id}/usual-answer`);
  await page.getByRole('radio', { name: /Always in/ }).click();
  await expect(page.getByText(/Answered In for you/)).toBeVisible();
  await capture('usual-answer-always-in');

  await pressButton(page, 'Add away dates');
  await pickDateTime(page, 'Last day away', shiftDate(getLocalDate(occurrence), 3));
  await capture('away-dates-form', { includeNarrow: true });
  await pressButton(page, 'Save');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('away-dates-out-offer');
  await pressButton(page, 'Stay in');

  await emulateFontScale(page, 2);
  await page.reload();
  await page.setViewportSize(NARROW_VIEWPORT);
  await page.getByRole('button', { name: 'Change to Out' }).scrollIntoViewIfNeeded();
  await capture('usual-answer-large-text');
});

test('an automatic In and an unopened date', async ({ api, openApp, capture }) => {
  const { admin, group, series, occurrence } = await api.createOpenOccurrence({ threshold: 4 });
  await api.put(admin, `/series/${series.id}/standing-answer`, { answer: 'in' });
  const [, nextOccurrence] = await api.listOccurrences(admin, group);

  const page = await openApp(admin, `/events/${occurrence.id}`);
  await expect(page.getByText(/from your usual answer/).filter({ visible: true })).toBeVisible();
  await capture('event-automatic-in');

  await page.goto(`/events/${nextOccurrence.id}`);
  await expect(page.getByRole('button', { name: 'Can’t make it' })).toBeVisible();
  await capture('event-cannot-attend');
});

test('the offer of Always in', async ({ api, openApp, capture }) => {
  const { admin, group } = await api.createOpenOccurrence({ rsvpLeadDays: 14, threshold: 4 });
  const [first, second, third] = await api.listOccurrences(admin, group);
  await api.putRsvp(admin, first);
  await api.putRsvp(admin, second);
  await moveOccurrence(first, -13 * MINUTES_PER_DAY);
  await moveOccurrence(second, -6 * MINUTES_PER_DAY);
  await moveOccurrence(third, 2 * MINUTES_PER_DAY);
  const page = await openApp(admin, `/events/${third.id}`);

  await pressButton(page, 'I’m in');

  await expect(page.getByText('Always in?')).toBeVisible();
  await capture('always-in-offer', { includeNarrow: true });
});

test('the usual-answer page', async ({ api, mailbox, openApp, captureWebPage }) => {
  const { admin, group, occurrence } = await api.createOpenOccurrence({ isVerified: true });
  const page = await openApp(null, buildPageUrl(`/groups/${group.id}/usual-answer`));
  await signInOnPage(page, mailbox, admin);
  await page.getByRole('button', { name: /^Always in/ }).click();
  await page.getByLabel('First day away').fill(getLocalDate(occurrence));
  await page.getByLabel('Last day away').fill(shiftDate(getLocalDate(occurrence), 3));
  await pressButton(page, 'Add away dates');
  await captureWebPage(page, 'usual-answer', 'My usual answer');

  const [, nextOccurrence] = await api.listOccurrences(admin, group);
  await page.goto(buildPageUrl(`/events/${nextOccurrence.id}`));
  await pressButton(page, 'Can’t make it');
  await captureWebPage(page, 'event-away', 'Five-a-side');
});
