import { readFile } from 'node:fs/promises';

import { createCompletedOccurrences } from '../support/attendance.js';
import { expect, test } from '../support/fixtures.js';

test('a removed member loses the open group at once', async ({ api, openApp }) => {
  const { admin, members, group } = await api.createOpenOccurrence({ memberCount: 1 });
  const memberPage = await openApp(members[0], `/groups/${group.id}?tab=members`);
  await expect(memberPage.getByText('Ana Ruiz (you)')).toBeVisible();
  const adminPage = await openApp(admin, `/groups/${group.id}?tab=members`);

  await adminPage.getByRole('button', { name: /Ana Ruiz/ }).click();
  await adminPage.getByRole('button', { name: 'Remove from group' }).click();
  await adminPage.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(memberPage.getByText('Ana Ruiz (you)')).toBeHidden();
});

test('the exported file has a byte order mark and intact accents', async ({ api, openApp }) => {
  const admin = await api.createUser({ displayName: 'Zoë Łęcka' });
  const group = await api.createGroup(admin);
  await createCompletedOccurrences(api, { admin, group, users: [admin], count: 1 });
  const page = await openApp(admin, `/groups/${group.id}?tab=analytics`);
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export CSV' }).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toMatch(/^\uFEFF"Date",.*"Zoë Łęcka"/s);
});
