import { QueryObserver } from '@tanstack/react-query';

import { setServerReachable } from '../../src/api/connectivity';
import { createQueryClient } from '../../src/api/query-client';

const RECONNECT_COUNT = 10;

let queryClient;
let queryFn;

async function reconnect() {
  setServerReachable(false);
  setServerReachable(true);
  await jest.advanceTimersByTimeAsync(10);
}

beforeEach(async () => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
  queryClient.mount();
  queryFn = jest.fn().mockRejectedValue({ status: null });
  new QueryObserver(queryClient, { queryKey: ['failing'], queryFn }).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(10);
  for (let index = 0; index < RECONNECT_COUNT; index += 1) await reconnect();
});

afterEach(() => {
  queryClient.unmount();
  queryClient.clear();
});

test('stops refetching a query that fails after each reconnect', () => {
  expect(queryFn).toHaveBeenCalledTimes(4);
});

test('refetches that query on a later reconnect', async () => {
  queryFn.mockClear();
  await jest.advanceTimersByTimeAsync(2000);

  await reconnect();

  expect(queryFn).toHaveBeenCalledTimes(1);
});
