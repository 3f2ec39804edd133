// Standing answers, breaks and attendance at 320 wide, with the phone's 200% font size emulated.
import { NARROW_VIEWPORT } from '../support/browser.js';
import { moveOccurrence } from '../support/commands.js';
import { expect, test } from '../support/fixtures.js';
import { emulateFontScale } from '../support/font-scale.js';
import { pressButton, waitForContent } from '../support/interactions.js';
import { shiftDate } from '../support/series-editor.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley of Upper Wharfend';

async function openWithLargeText(openApp, user, path) {
  const page = await openApp(user, path);
  await page.setViewportSize(NARROW_VIEWPORT);
  await emulateFontScale(page, 2);
  await page.reload();
  await waitForContent(page);
  return page;
}

async function scrollToText(page, text) {
  const element = page.getByText(text).filter({ visible: true }).first();
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
}

test('a break with large text', async ({ api, openApp, capture }) => {
  const { admin, group, series, occurrence } = await api.createOpenOccurrence({ memberCount: 1 });
  await api.delete(admin, `/groups/${group.id}/setup-guide`);
  const page = await openWithLargeText(
    openApp,
    admin,
    `/groups/${group.id}/break?seriesId=${series.id}`,
  );
  await page.getByRole('textbox', { name: 'Reason' }).fill('Winter break');
  await capture('break-new-large-text');
  await scrollToText(page, /^Back on/);
  await capture('break-preview-large-text');

  await pressButton(page, 'Save break');
  await scrollToText(page, /back on/);
  await expect(page.getByText('Break saved')).toBeHidden();
  await capture('break-upcoming-large-text');

  await page.goto(`/events/${occurrence.id}`);
  await scrollToText(page, /back on/);
  await capture('break-event-large-text');

  await page.goto(`/groups/${group.id}/series/new`);
  await page
    .getByRole('checkbox')
    .nth(3)
    .evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await capture('series-weekdays-large-text');
});

test('away dates with large text', async ({ api, openApp, capture }) => {
  const { admin, group, series, occurrence } = await api.createOpenOccurrence();
  const member = await api.createUser({ displayName: LONG_NAME });
  await api.joinGroup(member, group);
  await api.putRsvp(member, occurrence);
  await api.post(admin, `/groups/${group.id}/away-periods`, {
    userId: member.id,
    startDate: series.anchorDate,
    endDate: shiftDate(series.anchorDate, 8),
  });
  const page = await openWithLargeText(openApp, admin, `/groups/${group.id}/away`);
  await capture('members-away-large-text');

  await pressButton(page, 'Add away dates');
  await pressButton(page, LONG_NAME);
  await expect(page.getByText('First day away')).toBeVisible();
  await capture('away-dates-form-large-text');

  const [, nextOccurrence] = await api.listOccurrences(admin, group);
  await page.goto(`/events/${nextOccurrence.id}`);
  await scrollToText(page, 'Can’t make it');
  await capture('event-away-large-text');
});

test('unlisted attendance with large text', async ({ api, openApp, capture }) => {
  const { admin, occurrence } = await api.createOpenOccurrence({ memberCount: 1 });
  await moveOccurrence(occurrence, -10);
  const page = await openWithLargeText(openApp, admin, `/events/${occurrence.id}/attendance`);
  await capture('attendance-empty-large-text');

  await pressButton(page, 'Add someone');
  await pressButton(page, 'Ana Ruiz');
  await expect(page.getByRole('dialog')).toBeHidden();
  await scrollToText(page, 'Ana Ruiz');
  await capture('attendance-unlisted-large-text');
});
