import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import {
  advanceTime,
  buildErrorResponse,
  buildGroupCard,
  buildGroupDetail,
  buildGroupList,
  buildOccurrence,
  buildOccurrenceDetail,
  buildAgendaPage,
  GROUP_ID,
  OCCURRENCE_ID,
  renderApp,
} from '../../support';

const PERSIST_DELAY_MS = 2_000;
const NOT_FOUND = buildErrorResponse(404, 'not_found', 'This is no longer available');

/** Fills the storage with the group's screens and a draft, and returns to Groups. */
async function renderWithStoredGroup() {
  await AsyncStorage.setItem(`user:chatDraft:${GROUP_ID}`, JSON.stringify({ text: 'See you' }));
  const app = await renderApp({
    route: '/agenda',
    handlers: {
      'GET /groups': buildGroupList({ items: [buildGroupCard()] }),
      'GET /agenda': buildAgendaPage([buildOccurrence()]),
      'GET /groups/{id}': buildGroupDetail(),
      'GET /occurrences/{id}': buildOccurrenceDetail(),
    },
  });
  for (const route of [`/groups/${GROUP_ID}`, `/events/${OCCURRENCE_ID}`]) {
    await app.navigate(route);
    await app.goBack();
  }
  await advanceTime(PERSIST_DELAY_MS);
  return app;
}

function endMembership({ server }) {
  server.on('GET /groups', buildGroupList());
  server.on('GET /agenda', buildAgendaPage([]));
  server.on('GET /groups/{id}', NOT_FOUND);
  server.on('GET /occurrences/{id}', NOT_FOUND);
}

async function readStorage() {
  await advanceTime(PERSIST_DELAY_MS);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('drops a group whose membership ended while the app was closed', async () => {
  const app = await renderWithStoredGroup();
  endMembership(app);

  await app.restart({ route: '/' });

  expect(await readStorage()).not.toContain(GROUP_ID);
});

test('drops a group whose membership ended while the app was offline', async () => {
  const app = await renderWithStoredGroup();
  await app.setOnline(false);
  endMembership(app);

  await app.setOnline(true);

  expect(await readStorage()).not.toContain(GROUP_ID);
});

test('drops a group whose screen the app starts on', async () => {
  const app = await renderWithStoredGroup();
  endMembership(app);

  await app.restart({ route: `/groups/${GROUP_ID}` });

  expect(await readStorage()).not.toContain(GROUP_ID);
});

test('drops a group on membership.ended', async () => {
  const app = await renderWithStoredGroup();
  endMembership(app);

  await app.emitSocketEvent('membership.ended', { groupId: GROUP_ID });

  expect(await readStorage()).not.toContain(GROUP_ID);
});

test('clears the cached pictures with the group', async () => {
  const app = await renderWithStoredGroup();
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  endMembership(app);

  await app.restart({ route: '/' });

  expect(clearDiskCache).toHaveBeenCalled();
});

test('keeps the data of a current group', async () => {
  const app = await renderWithStoredGroup();

  await app.restart({ route: '/' });

  const storage = await readStorage();
  expect(storage).toContain('See you');
  expect(storage).toContain('shareUrl');
});
