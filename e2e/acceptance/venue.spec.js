import { expect, test } from '../support/fixtures.js';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function dragMap(page) {
  await page.getByTestId('map').hover();
  const { x, y, width, height } = await page.getByTestId('map').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 10, y + height / 2, { steps: 2 });
  await page.mouse.up();
}

test('a member gets the pin, address and notes that the admin entered', async ({
  api,
  openApp,
}) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({ memberCount: 1 });
  const page = await openApp(admin, `/events/${occurrence.id}/edit`);
  await pressButton(page, /^Venue,/);
  await pressButton(page, 'Search for another venue');
  await page.getByRole('searchbox').fill('The Royal Oak, Keswick');
  await pressButton(page, /^Pin it on the map/);
  await expect(page.getByText('Cumbria, England, United Kingdom')).toBeVisible();
  await dragMap(page);
  await pressButton(page, 'Confirm pin');
  await page.getByRole('textbox', { name: 'Street address' }).fill('Main Street, CA12 5HZ');
  await page.getByRole('textbox', { name: 'Arrival notes' }).fill('Back room, past the bar');
  await pressButton(page, /^Save/);
  await page.waitForURL((url) => !url.pathname.endsWith('/edit'));

  const memberPage = await openApp(members[0], `/events/${occurrence.id}`);

  await expect(memberPage.getByText('Main Street, CA12 5HZ')).toBeVisible();
  await expect(memberPage.getByText('Back room, past the bar')).toBeVisible();
  expect(await api.get(members[0], `/occurrences/${occurrence.id}`)).toMatchObject({
    lat: expect.closeTo(54.6, 1),
    lng: expect.closeTo(-3.13, 1),
  });
});
