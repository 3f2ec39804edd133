import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildGroupCard,
  buildGroupDetail,
  buildGroupList,
  fillField,
  GROUP_ID,
  pressButton,
  renderApp,
  settleApp,
} from '../../support';
import { pressTab } from '../occurrences/render-occurrence';
import { buildMessagePage, LIST_MESSAGES, SEND_MESSAGE } from './builders';

const delayFailure = () =>
  new Promise((resolve) => {
    setTimeout(() => resolve(buildErrorResponse(500, 'server_error', 'Failed')), 1_000);
  });

const renderChatTab = () =>
  renderApp({
    route: `/groups/${GROUP_ID}?tab=chat`,
    handlers: {
      'GET /groups': buildGroupList({ items: [buildGroupCard()] }),
      'GET /groups/{id}': buildGroupDetail({ name: 'Football' }),
      [LIST_MESSAGES]: buildMessagePage([]),
      [SEND_MESSAGE]: delayFailure,
    },
  });

describe('a send that fails after leaving the chat', () => {
  async function sendMessageThenUnmount() {
    const app = await renderChatTab();
    await fillField('Message', 'On my way');
    await pressButton('Send');
    await pressTab('Upcoming');
    await advanceTime(1_000);
    await settleApp();
    return app;
  }

  test('shows a toast that names the group', async () => {
    await sendMessageThenUnmount();

    expect(screen.getByText(/Your message to Football wasn’t sent/)).toBeOnTheScreen();
  });

  test('leads back to the message', async () => {
    await sendMessageThenUnmount();

    await pressButton('Open chat');

    expect(screen.getByText('On my way')).toBeOnTheScreen();
  });

  test('shows on the Groups list after a restart', async () => {
    const app = await sendMessageThenUnmount();

    await app.restart({ route: '/' });

    expect(screen.getByText('1 not sent')).toBeOnTheScreen();
  });
});

describe('after Android has ended the app behind the camera', () => {
  async function restartBehindCamera(recoveredImage) {
    const app = await renderChatTab();
    app.adapters.imagePicker.pickImage.mockReturnValue(new Promise(() => {}));
    app.adapters.imagePicker.recoverImage.mockResolvedValue(recoveredImage);
    await fillField('Message', 'The pitch');
    await pressButton('Add a photo, a poll and more');
    await pressButton('Take a photo');
    await app.restart({ route: '/' });
    await settleApp();
    return app;
  }

  test('the chat reopens with the photo and the draft', async () => {
    await restartBehindCamera({ uri: 'file:///photo.jpg', width: 4, height: 3, file: {} });

    expect(screen.getByText('Photo ready to send')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('The pitch');
  });

  test('nothing opens if no photo was taken', async () => {
    const app = await restartBehindCamera(null);

    expect(app.getPathname()).toBe('/');
  });
});
