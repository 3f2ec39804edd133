import { expect, test } from '../support/fixtures.js';
import { createLineup, findTeam } from '../support/teams.js';
import { buildPageUrl, signInOnPage } from '../support/web-pages.js';

async function createPair(api, fields) {
  const content = await api.createOpenOccurrence({ memberCount: 2, isVerified: true, ...fields });
  await api.putRsvp(content.admin, content.occurrence);
  await api.putRsvp(content.members[0], content.occurrence);
  return content;
}

test('a member sees their team once it is published, and sees a swap', async ({ api, openApp }) => {
  const { admin, members, occurrence } = await createPair(api);
  const memberPage = await openApp(members[0], `/events/${occurrence.id}`);
  const adminPage = await openApp(admin, `/events/${occurrence.id}`);
  await adminPage.getByRole('button', { name: 'More' }).click();
  await adminPage.getByRole('dialog').getByRole('button', { name: 'Make teams' }).click();
  await expect(adminPage.getByText('Split 2 people')).toBeVisible();

  await adminPage.getByRole('button', { name: 'Make teams' }).click();
  await expect(adminPage.getByRole('checkbox')).toHaveCount(2);
  const draft = await api.get(admin, `/occurrences/${occurrence.id}/lineup`);
  await adminPage
    .getByRole('button', { name: `Rename ${findTeam(draft, members[0]).name}` })
    .click();
  await adminPage.getByLabel('Team name').fill('Bibs');
  await adminPage.getByRole('button', { name: 'Save' }).click();
  await expect(adminPage.getByRole('checkbox', { name: 'Ana Ruiz, Bibs' })).toBeVisible();
  await expect(memberPage.getByText(/Teams/)).toBeHidden();

  await adminPage.getByRole('button', { name: 'Publish' }).click();
  await expect(memberPage.getByText('You’re in Bibs')).toBeVisible();

  await adminPage.getByRole('checkbox', { name: /^Ana Ruiz/ }).click();
  await adminPage.getByRole('checkbox', { name: /^Sam Okafor/ }).click();
  await expect(memberPage.getByText(`You’re in ${findTeam(draft, admin).name}`)).toBeVisible();
});

test('a member from the waitlist takes the vacated position', async ({ api, openApp }) => {
  const content = await createPair(api, { capacity: 2 });
  const { admin, members, occurrence } = content;
  await api.putRsvp(members[1], occurrence);
  const { name } = findTeam(await createLineup(api, content), members[0]);
  const adminPage = await openApp(admin, `/events/${occurrence.id}/teams`);
  const memberPage = await openApp(members[1], `/events/${occurrence.id}`);
  await expect(memberPage.getByText('Teams are out')).toBeVisible();

  await api.putRsvp(members[0], occurrence, { answer: 'out' });

  await expect(memberPage.getByText(`You’re in ${name}`)).toBeVisible();
  await expect(adminPage.getByRole('checkbox', { name: `Leo Kim, ${name}` })).toBeVisible();
});

test('a member without the app gets their team by email and on the page', async ({
  api,
  mailbox,
  openApp,
}) => {
  const content = await createPair(api);
  const [member] = content.members;
  const pageUrl = buildPageUrl(`/events/${content.occurrence.id}`);

  const { name } = findTeam(await createLineup(api, content), member);

  const message = await mailbox.waitForMessage(member.email, new RegExp(`^You’re in ${name}`));
  expect(message.text).toContain(pageUrl);
  const page = await openApp(null, pageUrl, { javaScriptEnabled: false });
  await signInOnPage(page, mailbox, member);
  await expect(page.getByRole('link', { name: `You’re in ${name}` })).toBeVisible();
});
