import { NARROW_VIEWPORT } from '../support/browser.js';
import { setPremium } from '../support/commands.js';
import { createGroupWithDebts, putClaim } from '../support/costs.js';
import { expect, LOGINS } from '../support/fixtures.js';
import { emulateFontScale } from '../support/font-scale.js';
import { pressButton, waitForContent } from '../support/interactions.js';
import { test } from '../support/web-capture.js';
import { buildPageUrl, signInOnPage } from '../support/web-pages.js';

const NARROW = { includeNarrow: true };
const waitForText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
const pressRow = (page, name) => page.getByRole('button', { name }).first().click();

async function signInToFootball(api, login) {
  const user = await api.signIn(login);
  return { user, group: await api.findGroup(user, 'Tuesday Football') };
}

test('balances of an admin', async ({ api, openApp, capture }) => {
  const { user, group } = await signInToFootball(api, LOGINS.admin);
  const page = await openApp(user, `/groups/${group.id}/balances`);
  await waitForText(page, 'Still to collect');
  await capture('balances', NARROW);
  await pressRow(page, /^Remind/);
  await capture('balances-reminder');
  await pressButton(page, 'Cancel');

  await pressRow(page, /^Ana Ruiz/);
  await waitForText(page, /Says they paid/);
  await capture('balance-claim-review', NARROW);
  await pressButton(page, 'Not received');
  await capture('balance-claim-rejection');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Record a payment');
  await capture('balance-payment');
  await pressButton(page, 'Close');
  await pressRow(page, /^Payment \d/);
  await capture('balance-correction');
  await pressButton(page, 'Close');
  await pressButton(page, 'Adjust the balance');
  await page.getByRole('textbox', { name: 'Amount' }).fill('€5');
  await pressButton(page, 'Save');
  await capture('balance-adjustment-invalid', NARROW);
});

test('price and balance of a member', async ({ api, openApp, capture }) => {
  const { user, group } = await signInToFootball(api, LOGINS.free);
  const page = await openApp(user, `/groups/${group.id}`);
  await waitForText(page, /^You owe/);
  await capture('group-with-debt');
  await page.goto(`/events/${group.nextOccurrence.id}`);
  await waitForText(page, /each$/);
  await capture('event-price', NARROW);
  await pressRow(page, /£.* each/);
  await waitForText(page, 'How to pay');
  await capture('own-balance', NARROW);
  await pressButton(page, 'I’ve paid');
  await capture('own-balance-claim');
});

test('setting up costs', async ({ api, openApp, capture }) => {
  const { admin, group, series } = await api.createOpenOccurrence({ memberCount: 2 });
  const page = await openApp(admin, `/groups/${group.id}/balances`);
  await waitForText(page, 'Share the costs');
  await capture('balances-empty', NARROW);
  await pressButton(page, 'Say how to pay');
  await waitForText(page, 'No-shows pay too');
  await capture('cost-settings', NARROW);
  await pressRow(page, /^Currency/);
  await capture('cost-settings-currencies');

  await page.goto(`/groups/${group.id}/balance`);
  await waitForText(page, 'Nothing yet');
  await capture('own-balance-empty');

  await page.goto(`/series/${series.id}`);
  await pressButton(page, 'More options');
  await pressRow(page, /^Cost/);
  await page.getByRole('textbox', { name: 'Amount' }).fill('60');
  await capture('series-cost-sheet', NARROW);
  await pressButton(page, 'Done');
  await capture('series-cost');
});

test('a claim, its rejection and a credit', async ({ api, openApp, capture }) => {
  const { admin, members, group, occurrence } = await createGroupWithDebts(api, { memberCount: 3 });
  const [member, formerMember, deletedMember] = members;
  const path = `/groups/${group.id}/balances/${member.id}`;
  const { claim } = await putClaim(api, member, group, 550);
  const page = await openApp(member, `/groups/${group.id}/balance`);
  await waitForText(page, /You said you paid/);
  await capture('own-balance-pending', NARROW);
  await api.post(admin, `${path}/claims/${claim.id}/reject`);
  await waitForText(page, /couldn’t find/);
  await capture('own-balance-rejected');
  const { items } = await api.post(admin, `${path}/payments`, { amountMinor: 20000 });
  const correction = { amountMinor: 2000, note: 'One zero too many' };
  await api.post(admin, `${path}/payments/${items[0].id}/corrections`, correction);
  await waitForText(page, correction.note);
  await capture('own-balance-credit');

  await putClaim(api, member, group, 550);
  await page.goto(`/groups/${group.id}`);
  await pressButton(page, 'More options');
  await pressButton(page, 'Leave group');
  await waitForText(page, /stays in the group’s book/);
  await capture('leave-with-credit');

  await api.post(formerMember, `/groups/${group.id}/leave`);
  await api.delete(deletedMember, '/me');
  const adminPage = await openApp(admin, `/groups/${group.id}/balances`);
  await waitForText(adminPage, /Deleted accounts/);
  await capture('balances-departures');
  await adminPage.goto(`/events/${occurrence.id}`);
  await pressButton(adminPage, 'More options');
  await pressButton(adminPage, 'Change the cost');
  await waitForText(adminPage, /recalculated/);
  await capture('event-past-cost');
  await adminPage.goto(`/events/${occurrence.id}/attendance`);
  await waitForText(adminPage, /what people owe/);
  await capture('attendance-with-cost');
});

test('balances in every state', async ({ api, openApp, capture }) => {
  test.slow();
  const admin = await api.createUser();
  await setPremium(admin, 'active');
  await api.createGroup(admin, { name: 'Earlier group' });
  const group = await api.createGroup(admin);
  const adjustment = { amountMinor: 1200, note: 'From the old spreadsheet' };
  await api.post(admin, `/groups/${group.id}/balances/${admin.id}/adjustments`, adjustment);
  const page = await openApp(admin, '/join');
  await waitForContent(page);
  const suffixByName = {
    balances: 'balances',
    'own-balance': 'balance',
    'cost-settings': 'cost-settings',
  };
  async function captureScreens(state, enterState) {
    for (const [name, suffix] of Object.entries(suffixByName)) {
      await page.goto(`/groups/${group.id}/${suffix}`);
      await enterState();
      await capture(`${name}-${state}`);
      await page.context().setOffline(false);
    }
  }

  const dataUrl = /\/api\/v1\/groups\/.+\/(balances?|cost-settings)$/;
  await page.route(dataUrl, () => {});
  await captureScreens('loading', () => page.getByRole('button', { name: 'Back' }).waitFor());
  await page.route(dataUrl, (route) => route.abort());
  await captureScreens('error', () => waitForText(page, 'Retry'));
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await captureScreens('offline', async () => {
    await waitForText(page, group.name);
    await page.context().setOffline(true);
    await waitForText(page, /^Offline/);
  });
  await setPremium(admin, 'lapsed');
  await captureScreens('read-only', () => waitForText(page, /read-only/));
});

test('balance on the web', async ({ api, mailbox, openApp, captureWebPage }) => {
  const { admin, members, group } = await createGroupWithDebts(api, { isVerified: true });
  const page = await openApp(null, buildPageUrl(`/groups/${group.id}/balance`));
  await signInOnPage(page, mailbox, members[0]);
  await captureWebPage(page, 'balance', 'You owe £5.50');
  const amountField = page.getByRole('textbox', { name: /^Amount/ });
  await amountField.fill('€5');
  await pressButton(page, 'I’ve paid');
  await captureWebPage(page, 'balance-invalid', 'You owe £5.50');
  await amountField.fill('5,50');
  await pressButton(page, 'I’ve paid');
  await captureWebPage(page, 'balance-pending', 'You said you paid £5.50');
  await page.goto(buildPageUrl(`/account/groups/${group.id}/leave`));
  await captureWebPage(page, 'leave-with-debt', `Leave ${group.name}?`);
  const [nextOccurrence] = await api.listOccurrences(admin, group);
  await page.goto(buildPageUrl(`/events/${nextOccurrence.id}`));
  await captureWebPage(page, 'event-price', 'Five-a-side');
});

for (const [condition, { fontScale, displayName, viewport }] of Object.entries({
  'large-text': { fontScale: 2, displayName: 'Chloé Martin' },
  'long-names': {
    displayName: 'Maximiliana Featherstonehaugh-Cholmondeley of Upper Wharfend',
    viewport: NARROW_VIEWPORT,
  },
})) {
  test(`balances with ${condition}`, async ({ api, openApp, capture }) => {
    const { admin, members, group } = await createGroupWithDebts(api, { memberCount: 2 });
    const [member] = members;
    const path = `/groups/${group.id}/balances`;
    await api.patch(member, '/me', { displayName });
    const adjustment = { amountMinor: 125000, note: 'Season ticket' };
    await api.post(admin, `${path}/${member.id}/adjustments`, adjustment);
    await putClaim(api, member, group, 100000);
    for (const [name, user, screenPath] of [
      ['balances', admin, path],
      ['balance', admin, `${path}/${member.id}`],
      ['own-balance', member, `/groups/${group.id}/balance`],
    ]) {
      const page = await openApp(user, 'about:blank', viewport && { viewport });
      if (fontScale) await emulateFontScale(page, fontScale);
      await page.goto(screenPath);
      await waitForText(page, /£/);
      await capture(`${name}-${condition}`);
    }
  });
}
