import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createPersistOptions, createQueryClient } from '../../src/api/query-client';
import { queryKeys } from '../../src/api/query-keys';
import { userStorage } from '../../src/api/user-storage';

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;
const OCCURRENCE_COUNT = 30;

/** Stores the user first, and then 9 MB of occurrences in the order of their ids. */
async function saveOversizedCache() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.currentUser, { displayName: 'Sam' });
  for (let index = 0; index < OCCURRENCE_COUNT; index += 1) {
    jest.advanceTimersByTime(1);
    queryClient.setQueryData(queryKeys.occurrence(index), { note: '語'.repeat(100_000) });
  }
  await persistQueryClientSave({ queryClient, ...createPersistOptions() });
}

async function restoreCache() {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions() });
  return queryClient;
}

beforeEach(() => jest.useFakeTimers());

describe('an oversized cache', () => {
  test('is stored within the size that Android can read back', async () => {
    await saveOversizedCache();

    const storedBytes = new TextEncoder().encode(await userStorage.getItem('queryCache'));
    expect(storedBytes.length).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
  });

  test.each([
    ['the user', queryKeys.currentUser],
    ['the newest query', queryKeys.occurrence(OCCURRENCE_COUNT - 1)],
  ])('keeps %s', async (_, queryKey) => {
    await saveOversizedCache();

    const queryClient = await restoreCache();

    expect(queryClient.getQueryData(queryKey)).toBeDefined();
  });
});
