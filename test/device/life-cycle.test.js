import { screen } from '@testing-library/react-native';

import { SEND_MESSAGE } from '../features/chat/builders';
import { RSVP_ROUTE } from '../features/occurrences/render-occurrence';
import {
  advanceTime,
  buildOccurrence,
  buildOccurrenceDetail,
  buildRsvp,
  fillField,
  NETWORK_ERROR,
  pressButton,
  SESSION_TOKEN,
} from '../support';
import { createPhone, testOnAndroid } from './support/fake-phone';
import { GROUP_PATH, OCCURRENCE_ROUTE, OCCURRENCE_URL } from './support/screens';

const REFETCH_INTERVAL_MS = 30_000;
const CHAT_URL = `regulars:/${GROUP_PATH}?tab=chat`;

async function answerOffline() {
  const response = buildOccurrence({ version: 2, myRsvp: buildRsvp({ answer: 'out' }) });
  const phone = createPhone({ handlers: { [RSVP_ROUTE]: response } });
  await phone.openLink(OCCURRENCE_URL);
  await phone.setConnected(false);
  await pressButton('Out');
  await phone.leaveApp();
  return phone;
}

describe('a restart', () => {
  test('sends an answer that was queued offline, with the session', async () => {
    const phone = await answerOffline();
    await phone.killApp();
    await phone.setConnected(true);

    await phone.openApp();

    expect(phone.server.getRequests(RSVP_ROUTE)).toMatchObject([
      { body: { answer: 'out' }, headers: { authorization: `Bearer ${SESSION_TOKEN}` } },
    ]);
  });

  test('without a network shows the cached occurrence with the pending answer', async () => {
    const phone = await answerOffline();
    await phone.killApp();

    await phone.openLink(OCCURRENCE_URL);

    expect(screen.getByText('Five-a-side')).toBeOnTheScreen();
    expect(screen.getAllByText(/Pending/)).not.toHaveLength(0);
  });

  test('keeps a chat message that was not sent', async () => {
    const phone = createPhone({ handlers: { [SEND_MESSAGE]: NETWORK_ERROR } });
    await phone.openLink(CHAT_URL);
    await fillField('Message', 'On my way');
    await pressButton('Send');
    await phone.killApp();

    await phone.openLink(CHAT_URL);

    expect(screen.getByText('On my way')).toBeOnTheScreen();
  });
});

describe('returning from the background', () => {
  test('shows what changed meanwhile', async () => {
    const phone = createPhone();
    await phone.openLink(OCCURRENCE_URL);
    await phone.leaveApp();
    phone.server.on(OCCURRENCE_ROUTE, buildOccurrenceDetail({ version: 2, title: 'Cup final' }));

    await phone.openApp();

    expect(screen.getByText('Cup final')).toBeOnTheScreen();
  });

  testOnAndroid('resumes the periodic refetch after the activity was destroyed', async () => {
    const phone = createPhone();
    await phone.openApp();
    await phone.destroyActivity();
    await phone.openLink(OCCURRENCE_URL);
    phone.server.on(OCCURRENCE_ROUTE, buildOccurrenceDetail({ version: 2, title: 'Cup final' }));

    await advanceTime(REFETCH_INTERVAL_MS);

    expect(await screen.findByText('Cup final')).toBeOnTheScreen();
  });

  test('sends a queued answer if the network returned meanwhile', async () => {
    const phone = await answerOffline();
    await phone.setConnected(true);

    await phone.openApp();

    expect(phone.server.getRequests(RSVP_ROUTE)).toHaveLength(1);
    expect(screen.queryByText(/Offline/)).not.toBeOnTheScreen();
  });
});
