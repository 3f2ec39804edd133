import { expect, test } from '../support/fixtures.js';

const LIVE_UPDATE_TIMEOUT_MS = 2_000;

test('every viewer sees Confirmed and 4/4 within 2 seconds of the fourth In', async ({
  api,
  openApp,
}) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({
    memberCount: 4,
    threshold: 4,
  });
  const [fourthMember, ...otherMembers] = members;
  await Promise.all(otherMembers.map((member) => api.putRsvp(member, occurrence)));
  const viewerPage = await openApp(admin, `/events/${occurrence.id}`);
  const memberPage = await openApp(fourthMember, `/events/${occurrence.id}`);
  await expect(viewerPage.getByText('3/4').filter({ visible: true })).toBeVisible();
  await expect(memberPage.getByText('3/4').filter({ visible: true })).toBeVisible();

  await memberPage.getByRole('button', { name: 'I’m in' }).click();

  const expectText = (page, text) =>
    expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible({
      timeout: LIVE_UPDATE_TIMEOUT_MS,
    });
  await Promise.all(
    [viewerPage, memberPage].flatMap((page) => [
      expectText(page, 'Confirmed'),
      expectText(page, '4/4'),
    ]),
  );
});
