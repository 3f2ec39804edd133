/** `stored-values.json` is AsyncStorage in the formats of commit 8acf17b. Never edit it. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { getBubble, PHOTO, renderChat, SEND_MESSAGE } from '../features/chat/builders';
import { buildRedeemResult } from '../features/notifications/builders';
import { renderOccurrenceScreen, RSVP_ROUTE } from '../features/occurrences/render-occurrence';
import {
  buildId,
  buildOccurrenceDetail,
  buildRsvp,
  OCCURRENCE_ID,
  pressButton,
  renderApp,
  settleApp,
} from '../support';
import storedValues from './stored-values.json';

const REDEEM_ROUTE = 'POST /rsvp-links/redeem';
const UPLOAD_ROUTE = 'POST /groups/{id}/photos';
const MINUTE_MS = 60_000;

const restoreValue = (keyPrefix) =>
  AsyncStorage.multiSet(Object.entries(storedValues).filter(([key]) => key.startsWith(keyPrefix)));

const listBodies = (app, route) => app.server.getRequests(route).map(({ body }) => body);

/** Matches a `queueAgeMs` within half a second of `minutes`. */
const matchQueueAge = (minutes) => expect.closeTo(minutes * MINUTE_MS, -3);

describe('both RSVP queues', () => {
  const handlers = {
    [RSVP_ROUTE]: buildOccurrenceDetail({ myRsvp: buildRsvp({ guests: 2 }) }),
    [REDEEM_ROUTE]: buildRedeemResult({ occurrenceId: buildId(9005), answer: 'out' }),
  };

  beforeEach(async () => {
    await restoreValue('user:rsvpQueue');
    await restoreValue('user:pushRsvpQueue');
  });

  test('sends a queued RSVP with its fields, mutation ids and age', async () => {
    const app = await renderApp({ handlers });

    expect(app.server.getRequests(RSVP_ROUTE)).toMatchObject([
      {
        path: `/occurrences/${OCCURRENCE_ID}/rsvp`,
        body: {
          answer: 'in',
          guests: 2,
          note: 'Ten minutes late',
          clientMutationId: '0b6f3c1e-58a4-4d0b-9a57-3f1c2e7d8a01',
          replacedMutationIds: ['6d2a9e40-1c77-4f3b-8e15-b40c9d5a7f02'],
          queueAgeMs: matchQueueAge(10),
        },
      },
    ]);
  });

  test('sends a queued push answer with its token, mutation id and age', async () => {
    const app = await renderApp({ handlers });

    expect(listBodies(app, REDEEM_ROUTE)).toMatchObject([
      {
        token: 'r'.repeat(43),
        answer: 'out',
        clientMutationId: 'c81e5b92-7a36-4c58-b0d4-92e6f1a3c703',
        queueAgeMs: matchQueueAge(5),
      },
    ]);
  });

  test('sends neither entry again after a restart', async () => {
    const app = await renderApp({ handlers });

    await app.restart();

    expect([RSVP_ROUTE, REDEEM_ROUTE].flatMap((route) => listBodies(app, route))).toHaveLength(2);
  });

  test('shows a queued RSVP as pending until the server responds', async () => {
    await renderOccurrenceScreen({}, { handlers: { [REDEEM_ROUTE]: handlers[REDEEM_ROUTE] } });

    expect(screen.getAllByText(/Pending/)[0]).toBeOnTheScreen();
  });
});

describe('unsent messages', () => {
  beforeEach(() => restoreValue('user:unsentMessages'));

  test('shows each message as not sent', async () => {
    await renderChat();

    expect(getBubble(/On my way, Not sent/)).toBeOnTheScreen();
    expect(getBubble(/The pitch, Not sent/)).toBeOnTheScreen();
  });

  test('Retry sends each message with its stored client id', async () => {
    const app = await renderChat({ handlers: { [UPLOAD_ROUTE]: PHOTO } });

    for (const button of screen.getAllByRole('button', { name: 'Retry' })) {
      await userEvent.press(button);
      await settleApp();
    }

    expect(listBodies(app, SEND_MESSAGE)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ clientId: '47dee86d-a7e6-4e40-915c-70676cad8ef2' }),
        expect.objectContaining({
          clientId: '39319918-6e2f-4ab6-b2ba-a19bdb938fe6',
          photoId: PHOTO.id,
        }),
      ]),
    );
  });
});

test('a chat draft is sent with its text and its reply target', async () => {
  await restoreValue('user:chatDraft');
  const app = await renderChat();

  await pressButton('Send');

  expect(listBodies(app, SEND_MESSAGE)).toMatchObject([
    { text: 'Half a thought', replyToId: buildId(1001) },
  ]);
});
