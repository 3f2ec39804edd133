import { screen } from '@testing-library/react-native';

import { buildGroupCard, buildGroupList, pressButton, renderApp } from '../../support';

const queryBanner = () => screen.queryByText(/You’re now an admin of Tuesday Football/);

const buildListWithRole = (role) => buildGroupList({ items: [buildGroupCard({ role })] });

async function restartAsAdmin(previousRole) {
  const app = await renderApp({ handlers: { 'GET /groups': buildListWithRole(previousRole) } });
  app.server.on('GET /groups', buildListWithRole('admin'));
  await app.restart();
  return app;
}

test('a member who became an admin while the app was closed is told', async () => {
  await restartAsAdmin('member');

  expect(queryBanner()).toBeOnTheScreen();
});

test('an existing admin is not told', async () => {
  await restartAsAdmin('admin');

  expect(queryBanner()).not.toBeOnTheScreen();
});

test('the banner stays dismissed after a restart', async () => {
  const app = await restartAsAdmin('member');
  await pressButton('Got it');

  await app.restart();

  expect(queryBanner()).not.toBeOnTheScreen();
});
