import { expect } from '../support/fixtures.js';
import { fillDetails, pickDateTime, shiftDate } from '../support/series-editor.js';
import { test } from '../support/web-capture.js';
import { buildPageUrl, signInOnPage } from '../support/web-pages.js';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

const createBreak = (api, { admin, group, series }, [startOffset, endOffset], fields) =>
  api.post(admin, `/groups/${group.id}/breaks`, {
    startDate: shiftDate(series.anchorDate, startOffset),
    endDate: shiftDate(series.anchorDate, endOffset),
    reason: 'Winter break',
    ...fields,
  });

test('taking a break', async ({ api, openApp, capture }) => {
  const { admin, group, series } = await api.createOpenOccurrence({
    memberCount: 3,
    isVerified: true,
    threshold: 10,
  });
  await api.delete(admin, `/groups/${group.id}/setup-guide`);
  await api.createSeries(admin, group, { anchorDate: shiftDate(series.anchorDate, 30) });
  await api.post(admin, `/groups/${group.id}/occurrences`, {
    ...series,
    title: 'Club dinner',
    localDate: shiftDate(series.anchorDate, 17),
  });
  const page = await openApp(admin, `/groups/${group.id}/break`);
  await pickDateTime(page, 'First day', shiftDate(series.anchorDate, 13));
  await pickDateTime(page, 'Last day', shiftDate(series.anchorDate, 26));
  await page.getByRole('textbox', { name: 'Reason' }).fill('Winter break');
  await expect(page.getByText('3 dates are cancelled')).toBeVisible();
  await capture('break-new', { includeNarrow: true });

  await pressButton(page, 'Save break');
  await expect(page.getByText(/back on/)).toBeVisible();
  await expect(page.getByText('Break saved')).toBeHidden({ timeout: 10_000 });
  await capture('break-upcoming', { includeNarrow: true });

  await pressButton(page, /Winter break/);
  await capture('break-menu');

  await pressButton(page, /Undo this break/);
  await expect(page.getByText('Undo this break?')).toBeVisible();
  await capture('break-undo');
});

test('a long break with a long reason', async ({ api, openApp, capture }) => {
  const fixture = await api.createOpenOccurrence({ memberCount: 1 });
  await createBreak(api, fixture, [-2, 90], {
    reason: 'The leisure centre is resurfacing both pitches until the spring',
    seriesId: fixture.series.id,
  });
  const page = await openApp(fixture.members[0]);
  await expect(page.getByText(/^Back on/)).toBeVisible();
  await capture('break-groups', { includeNarrow: true });

  await page.goto('/agenda');
  await expect(page.getByText(/back on/)).toBeVisible();
  await capture('break-agenda', { includeNarrow: true });

  await page.goto(`/events/${fixture.occurrence.id}`);
  await expect(page.getByText(/back on/)).toBeVisible();
  await capture('break-event', { includeNarrow: true });
});

test('a break on the account page', async ({ api, mailbox, openApp, captureWebPage }) => {
  const fixture = await api.createOpenOccurrence({ memberCount: 1, isVerified: true });
  await createBreak(api, fixture, [6, 19]);
  const page = await openApp(null, buildPageUrl('/account'));
  await signInOnPage(page, mailbox, fixture.members[0]);
  await captureWebPage(page, 'account-break', 'Your account');
});

test('several weekdays and a duplicate', async ({ api, openApp, capture }) => {
  const { admin, group, series } = await api.createOpenOccurrence({ guestLimit: 2 });
  const page = await openApp(admin, `/groups/${group.id}/series/new`);
  await fillDetails(page, { title: 'Track session', venueName: 'Mile End Stadium' });
  await page.getByRole('checkbox', { checked: false }).nth(2).click();
  await pressButton(page, 'More options');
  await page.getByText(/^Next:/).evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await capture('series-weekdays', { includeNarrow: true });

  const editPage = await openApp(admin, `/series/${series.id}`);
  await editPage.getByRole('button', { name: 'End this series' }).scrollIntoViewIfNeeded();
  await capture('series-actions');

  await pressButton(editPage, /Duplicate/);
  await expect(editPage.getByText(/^A copy of/)).toBeVisible();
  await capture('series-duplicate');
});
