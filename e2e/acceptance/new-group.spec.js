import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';

const getGuide = (page) => page.getByRole('heading', { name: 'Get your group going' });

test('a new group leads its organiser to the first share', async ({ api, openApp }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const page = await openApp(admin, `/groups/${group.id}`);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await expect(page.getByText('Step 1 of 3')).toBeVisible();

  await api.createSeries(admin, group);
  await expect(page.getByText('Step 2 of 3')).toBeVisible();

  const member = await api.createUser({ displayName: 'Noor Haddad' });
  await api.joinGroup(member, group);
  const memberPage = await openApp(member, `/groups/${group.id}`);
  await pressButton(memberPage, 'I’m in');
  await expect(getGuide(memberPage)).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Next up.*In so far/ })).toBeVisible();

  await pressButton(page, 'Share event');
  await expect(getGuide(page)).toHaveCount(0);
  const message = await page.evaluate(() => navigator.clipboard.readText());
  expect(message).toMatch(/Who’s in \(1\)\n1\. Noor Haddad\n\nIn or out\?.*\n.*\/events\//);
  expect(message).toContain(group.inviteUrl);
});
