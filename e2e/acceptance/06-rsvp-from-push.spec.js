import { setPremium } from '../support/commands.js';
import { expect, test } from '../support/fixtures.js';
import { getPushBanner, openAppWithPush } from '../support/push.js';

/** Opens Settings as a Premium member, and then opens an occurrence of that member's group. */
async function receiveRsvpPush({ api, openApp }) {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const [member] = await api.addMembers(group, 1);
  await setPremium(member, 'active');
  const page = await openAppWithPush({ api, openApp }, member, '/settings');
  await api.createSeries(admin, group, { title: 'Five-a-side' });
  const [occurrence] = await api.listOccurrences(member, group);
  const banner = getPushBanner(page);
  await expect(banner).toContainText('Five-a-side');
  return { member, occurrence, page, banner };
}

test('the In action of an RSVP push records the answer', async ({ api, openApp }) => {
  const { member, occurrence, page, banner } = await receiveRsvpPush({ api, openApp });

  await banner.getByRole('button', { name: 'I’m in' }).click();

  await expect
    .poll(() => api.get(member, `/occurrences/${occurrence.id}`))
    .toMatchObject({ rosterCount: 1, myRsvp: { answer: 'in' } });
  await expect(banner).toBeHidden();
  await expect(page).toHaveURL('/settings');
});

test('an action given offline is recorded after reconnecting', async ({ api, openApp }) => {
  const { member, occurrence, page, banner } = await receiveRsvpPush({ api, openApp });
  await page.context().setOffline(true);
  await banner.getByRole('button', { name: 'Out', exact: true }).click();
  await expect(banner).toContainText('Your answer hasn’t been sent yet');

  await page.context().setOffline(false);

  await expect(banner).toContainText('You’re out');
  const { myRsvp } = await api.get(member, `/occurrences/${occurrence.id}`);
  expect(myRsvp.answer).toBe('out');
});

test('an action older than the stored answer is refused', async ({ api, openApp }) => {
  const { member, occurrence, page, banner } = await receiveRsvpPush({ api, openApp });
  await page.context().setOffline(true);
  await banner.getByRole('button', { name: 'I’m in' }).click();
  await expect(banner).toContainText('Your answer hasn’t been sent yet');
  await api.putRsvp(member, occurrence, { answer: 'out' });
  // The server dates a tap by queueAgeMs, so two answers must be further apart than the latency.
  await page.clock.setFixedTime(Date.now() + 60_000);

  await page.context().setOffline(false);

  await expect(banner).toContainText('Your answer wasn’t saved');
});

test('a plain tap opens the event', async ({ api, openApp }) => {
  const { occurrence, page, banner } = await receiveRsvpPush({ api, openApp });

  await banner.getByRole('button', { name: /Five-a-side/ }).click();

  await expect(page).toHaveURL(`/events/${occurrence.id}`);
});
