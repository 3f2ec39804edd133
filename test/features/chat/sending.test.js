import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, buildErrorResponse, fillField, pressButton } from '../../support';
import {
  buildMessage,
  buildMessageEvent,
  confirmMessage,
  getBubble,
  GIF,
  ME,
  openMenu,
  PHOTO,
  renderChat,
  SEND_MESSAGE,
} from './builders';

const UPLOAD_PHOTO = 'POST /groups/{id}/photos';
const SERVER_ERROR = buildErrorResponse(500, 'server_error', 'Something went wrong.');
const NO_RESPONSE = () => new Promise(() => {});

const listSentBodies = (app) => app.server.getRequests(SEND_MESSAGE).map(({ body }) => body);

async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function sendPhoto() {
  await pressButton('Add a photo, a poll and more');
  await pressButton('Choose from library');
  await pressButton('Send');
}

test('a message shows before the response, and clears the field', async () => {
  await renderChat({ handlers: { [SEND_MESSAGE]: NO_RESPONSE } });

  await sendText('On my way');

  expect(getBubble(/You, On my way, Sending/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('messages are sent serially', async () => {
  const app = await renderChat({ handlers: { [SEND_MESSAGE]: NO_RESPONSE } });

  await sendText('First');
  await sendText('Second');

  expect(listSentBodies(app)).toMatchObject([{ text: 'First' }]);
});

test('Retry repeats the client id and leaves one message', async () => {
  const app = await renderChat({ handlers: { [SEND_MESSAGE]: SERVER_ERROR } });
  await sendText('On my way');
  app.server.on(SEND_MESSAGE, confirmMessage);

  await pressButton('Retry');

  const [first, second] = listSentBodies(app);
  expect(second).toEqual(first);
  expect(screen.getAllByText('On my way')).toHaveLength(1);
  expect(screen.queryByText(/Not sent/)).not.toBeOnTheScreen();
});

test('Retry is removed when the server has stored a failed message', async () => {
  const app = await renderChat({ handlers: { [SEND_MESSAGE]: SERVER_ERROR } });
  await sendText('On my way');
  const [{ clientId, text }] = listSentBodies(app);

  await app.emitSocketEvent(
    'message',
    buildMessageEvent({ sequence: 2, sender: ME, clientId, text }),
  );

  expect(screen.getAllByText('On my way')).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('a pending message offers Retry after a restart', async () => {
  const app = await renderChat({ handlers: { [SEND_MESSAGE]: NO_RESPONSE } });
  await sendText('On my way');

  await app.restart();

  expect(getBubble(/On my way, Not sent/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a failed message can be discarded', async () => {
  await renderChat({ handlers: { [SEND_MESSAGE]: SERVER_ERROR } });
  await sendText('On my way');
  await openMenu(/On my way/);

  await pressButton('Discard');

  expect(screen.queryByText('On my way')).not.toBeOnTheScreen();
});

test('the draft survives a restart', async () => {
  const app = await renderChat();
  await fillField('Message', 'Half a thou');

  await app.restart();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thou');
});

test('sending is disabled offline, and the draft is kept', async () => {
  const app = await renderChat();
  await fillField('Message', 'On my way');

  await app.setOnline(false);

  for (const name of ['Send', 'Add a photo, a poll and more', 'Send a GIF']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');
});

test('a message over the limit shows the excess length, and cannot be sent', async () => {
  await renderChat();

  await fireEvent.changeText(screen.getByLabelText('Message'), '🙌'.repeat(4002));

  expect(screen.getByText(/2 characters too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a read-only chat has no composer', async () => {
  await renderChat({ group: { isReadOnly: true } });

  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  expect(screen.getByText('You need Premium to write in this chat')).toBeOnTheScreen();
});

test('a reply is sent with replyToId', async () => {
  const app = await renderChat();
  await openMenu(/Message 1/);
  await pressButton('Reply');

  await sendText('Yes');

  expect(listSentBodies(app)[0].replyToId).toBe(buildMessage().id);
});

test('an uploading photo shows its progress', async () => {
  await renderChat({ handlers: { [UPLOAD_PHOTO]: NO_RESPONSE } });

  await sendPhoto();

  expect(screen.getByRole('progressbar', { name: 'Uploading photo' })).toBeOnTheScreen();
});

test('Retry repeats a failed upload with the same idempotency key', async () => {
  const app = await renderChat({ handlers: { [UPLOAD_PHOTO]: SERVER_ERROR } });
  await sendPhoto();

  await pressButton('Retry');

  expect(app.server.listIdempotencyKeys(UPLOAD_PHOTO)).toEqual([expect.any(String)]);
  expect(app.server.getRequests(UPLOAD_PHOTO)).toHaveLength(2);
});

test('Retry does not upload a photo twice', async () => {
  const app = await renderChat({
    handlers: { [UPLOAD_PHOTO]: PHOTO, [SEND_MESSAGE]: SERVER_ERROR },
  });
  await sendPhoto();

  await pressButton('Retry');

  expect(app.server.getRequests(UPLOAD_PHOTO)).toHaveLength(1);
  expect(listSentBodies(app).map(({ photoId }) => photoId)).toEqual([PHOTO.id, PHOTO.id]);
});

test('a refused photo shows the reason', async () => {
  const refusal = buildErrorResponse(413, 'too_large', 'The limit is 10 MB');
  await renderChat({ handlers: { [UPLOAD_PHOTO]: refusal } });

  await sendPhoto();

  expect(screen.getByText('Not sent. The limit is 10 MB')).toBeOnTheScreen();
});

test('a GIF is found by search and sent with one tap', async () => {
  const searchGifs = ({ params }) => ({
    items: params.query === 'goal' ? [GIF] : [],
    nextCursor: null,
  });
  const app = await renderChat({ handlers: { 'GET /gifs': searchGifs } });
  await pressButton('Send a GIF');
  await fillField('Search GIFs', 'goal');
  await advanceTime(300);
  await advanceTime(100);

  await pressButton('Goal');

  expect(listSentBodies(app)).toMatchObject([{ gifId: 'goal' }]);
});
