import { moveOccurrence, runServerCommand } from '../support/commands.js';
import { waitForDelayedMessage } from '../support/emails.js';
import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';

const SIX_HOURS_MIN = 360;

test('a late dropout alerts the admin, who asks for a substitute', async ({
  api,
  openApp,
  mailbox,
}) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({
    memberCount: 2,
    isVerified: true,
    threshold: 2,
  });
  const [dropout, substitute] = members;
  await api.putRsvp(admin, occurrence);
  await api.putRsvp(dropout, occurrence);
  await moveOccurrence(occurrence, SIX_HOURS_MIN);
  const adminPage = await openApp(admin);
  const dropoutPage = await openApp(dropout);
  await expect(adminPage.getByText(/all caught up/)).toBeVisible();

  await pressButton(dropoutPage, 'Out');

  await expect(adminPage.getByText(/needs one more\.$/)).toBeVisible();
  await expect(adminPage.getByText('Ana Ruiz dropped out')).toBeVisible();
  await waitForDelayedMessage(mailbox, admin, /^Ana Ruiz dropped out/);

  await pressButton(adminPage, 'Ask 1 person');

  await expect(adminPage.getByText('Asked 1 person')).toBeVisible();
  await mailbox.waitForMessage(substitute.email, /^Can you step in/);

  await api.putRsvp(substitute, occurrence);

  await expect(adminPage.getByText(/all caught up/)).toBeVisible();
});

test('an event that is short at its decision time is cancelled, and the admin undoes that', async ({
  api,
  openApp,
  mailbox,
}) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({
    memberCount: 1,
    isVerified: true,
    threshold: 4,
    decisionLeadHours: 3,
  });
  const [member] = members;
  await api.putRsvp(member, occurrence);
  const adminPage = await openApp(admin, `/events/${occurrence.id}`);
  const memberPage = await openApp(member, `/events/${occurrence.id}`);
  await expect(memberPage.getByText('Decides at 16:00').filter({ visible: true })).toBeVisible();

  await runServerCommand('decide', occurrence.id);

  await expect(memberPage.getByText('Not enough people by the decision time (1 of 4)')).toBeVisible(
    { timeout: 30_000 },
  );
  await mailbox.waitForMessage(member.email, /^Cancelled/);

  await pressButton(adminPage, 'Undo cancellation');
  await pressButton(adminPage, 'Put it back on');

  await expect(memberPage.getByRole('button', { name: /You’re in/ })).toBeVisible();
  await expect(memberPage.getByText(/^Decides/)).toHaveCount(0);
});
