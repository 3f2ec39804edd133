import { screen } from '@testing-library/react-native';

import {
  buildGroupCard,
  buildGroupDetail,
  buildGroupList,
  buildPage,
  GROUP_ID,
  pressButton,
  renderApp,
} from '../../support';
import { buildMessage } from './builders';

const GET_GROUP = 'GET /groups/{id}';

const renderGroup = () =>
  renderApp({
    route: `/groups/${GROUP_ID}`,
    handlers: {
      [GET_GROUP]: buildGroupDetail({ role: 'admin', reportedMessageCount: 1 }),
      'GET /groups/{id}/reports': buildPage([{ message: buildMessage(), reportCount: 2 }]),
      'DELETE /messages/{id}/reports': null,
    },
  });

test('the Groups list shows the number of reported messages', async () => {
  const items = [buildGroupCard({ role: 'admin', reportedMessageCount: 2 })];

  await renderApp({ handlers: { 'GET /groups': buildGroupList({ items }) } });

  expect(screen.getByText('2 reported')).toBeOnTheScreen();
});

test('an admin reviews a reported message from the Upcoming tab', async () => {
  await renderGroup();

  await pressButton('Review');

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

test('keeping the reported message removes the banner', async () => {
  const app = await renderGroup();
  await pressButton('Review');
  app.server.on(GET_GROUP, buildGroupDetail({ role: 'admin' }));

  await pressButton('Keep it');

  expect(screen.queryByText('1 message was reported')).not.toBeOnTheScreen();
});
