import { apiClient } from '../../../src/api/client';
import { ApiError } from '../../../src/api/errors';
import { userStorage } from '../../../src/api/user-storage';
import { RsvpQueue } from '../../../src/features/occurrences/rsvp-queue';

const IN = { answer: 'in', guests: 0 };
const OUT = { answer: 'out', guests: 0 };

const buildError = (status) => new ApiError({ code: 'any', message: 'Failed', status });
const neverRespond = () => new Promise(() => {});
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

function startQueue(sendRsvp = async () => ({}), storage = userStorage) {
  jest.spyOn(apiClient, 'put').mockReset().mockImplementation(sendRsvp);
  const queue = new RsvpQueue(storage);
  queue.startSession('user');
  queue.flush();
  return queue;
}

const getSentBodies = () => apiClient.put.mock.calls.map(([, body]) => body);

async function interruptRequest(occurrenceId, rsvp) {
  const queue = startQueue(neverRespond);
  queue.enqueue(occurrenceId, rsvp);
  await advanceTime(0);
  queue.stopSession();
  return getSentBodies()[0];
}

beforeEach(() => jest.useFakeTimers().clearAllTimers());

test('does not send an RSVP before it is stored', async () => {
  const queue = startQueue(undefined, { ...userStorage, setItem: neverRespond });

  queue.enqueue('a', OUT);
  await advanceTime(0);

  expect(apiClient.put).not.toHaveBeenCalled();
});

test('repeats an interrupted request after a restart with the same clientMutationId', async () => {
  const { clientMutationId } = await interruptRequest('a', OUT);

  startQueue();
  await advanceTime(0);

  expect(getSentBodies()).toEqual([expect.objectContaining({ ...OUT, clientMutationId })]);
});

test('reports the time since the tap as queueAgeMs', async () => {
  await interruptRequest('a', OUT);
  await advanceTime(90_000);

  startQueue();
  await advanceTime(0);

  expect(getSentBodies()[0].queueAgeMs).toBe(90_000);
});

test('reports a queueAgeMs of zero when the clock was set back', async () => {
  await interruptRequest('a', OUT);
  jest.setSystemTime(Date.now() - 60_000);

  startQueue();
  await advanceTime(0);

  expect(getSentBodies()[0].queueAgeMs).toBe(0);
});

test('prefers a new RSVP to a stored one that is still loading', async () => {
  await interruptRequest('a', OUT);

  const queue = startQueue();
  queue.enqueue('a', IN);
  await advanceTime(0);

  expect(getSentBodies()).toEqual([expect.objectContaining(IN)]);
});

test('does not send an accepted RSVP again after a restart', async () => {
  startQueue().enqueue('a', IN);
  await advanceTime(0);

  startQueue();
  await advanceTime(0);

  expect(apiClient.put).not.toHaveBeenCalled();
});

test.each([
  ['an unknown format version', { version: 3, userId: 'user' }],
  ['another user', { version: 1, userId: 'other' }],
])('ignores stored entries of %s', async (_, header) => {
  await userStorage.setItem('rsvpQueue', JSON.stringify({ ...header, entries: [{}] }));

  const queue = startQueue(neverRespond);
  await advanceTime(0);

  expect(queue.getState().entries).toEqual([]);
});

test('sends an RSVP that replaced one in flight afterwards, naming the replaced one', async () => {
  const queue = startQueue(() => new Promise((resolve) => setTimeout(resolve, 800, {})));
  queue.enqueue('a', IN);
  await advanceTime(100);

  queue.enqueue('a', OUT);
  await advanceTime(700);

  const [firstBody, secondBody] = getSentBodies();
  expect(secondBody).toMatchObject({ ...OUT, replacedMutationIds: [firstBody.clientMutationId] });
});

test.each([null, 429, 500, 503])('retries with backoff after status %s', async (status) => {
  const queue = startQueue(() => Promise.reject(buildError(status)));

  queue.enqueue('a', IN);
  await advanceTime(1_000 + 2_000 + 4_000);

  expect(apiClient.put).toHaveBeenCalledTimes(4);
});

test('removes a refused RSVP and sends the next entry', async () => {
  const queue = startQueue();
  apiClient.put.mockRejectedValueOnce(buildError(409));

  queue.enqueue('a', IN);
  queue.enqueue('b', IN);
  await advanceTime(60_000);

  expect(apiClient.put.mock.calls.map(([path]) => path)).toEqual([
    '/occurrences/a/rsvp',
    '/occurrences/b/rsvp',
  ]);
  expect(queue.getState().entries).toEqual([]);
});

test('does not store its entries again after the storage was cleared', async () => {
  const queue = startQueue(neverRespond);
  queue.enqueue('a', IN);
  await advanceTime(0);

  await userStorage.clear();
  queue.enqueue('b', IN);
  await advanceTime(0);

  expect(JSON.parse(await userStorage.getItem('rsvpQueue')).entries).toMatchObject([
    { occurrenceId: 'b' },
  ]);
});
