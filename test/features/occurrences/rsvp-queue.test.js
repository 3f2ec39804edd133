import { ApiError } from '../../../src/api/errors';
import { userStorage } from '../../../src/api/user-storage';
import { RsvpQueue } from '../../../src/features/occurrences/rsvp-queue';

const IN = { answer: 'in', guests: 0 };
const OUT = { answer: 'out', guests: 0 };

const buildError = (status) => new ApiError({ code: 'any', message: 'Failed', status });
const neverRespond = () => new Promise(() => {});
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

function startQueue(sendRsvp = async () => ({}), storage = userStorage) {
  const queue = new RsvpQueue({
    userId: 'user',
    storage,
    sendRsvp: jest.fn(sendRsvp),
    onAccepted: jest.fn(),
    onRefused: jest.fn(),
  });
  queue.start();
  return queue;
}

const getSentBodies = (queue) => queue.sendRsvp.mock.calls.map(([, body]) => body);

async function interruptRequest(occurrenceId, rsvp) {
  const queue = startQueue(neverRespond);
  queue.enqueue(occurrenceId, rsvp);
  await advanceTime(0);
  queue.stop();
  return getSentBodies(queue)[0];
}

beforeEach(() => jest.useFakeTimers());

test('does not send an RSVP before it is stored', async () => {
  const queue = startQueue(undefined, { ...userStorage, setItem: neverRespond });

  queue.enqueue('a', OUT);
  await advanceTime(0);

  expect(queue.sendRsvp).not.toHaveBeenCalled();
});

test('repeats an interrupted request after a restart with the same clientMutationId', async () => {
  const { clientMutationId } = await interruptRequest('a', OUT);

  const queue = startQueue();
  await advanceTime(0);

  expect(getSentBodies(queue)).toEqual([expect.objectContaining({ ...OUT, clientMutationId })]);
});

test('reports the time since the tap as queueAgeMs', async () => {
  await interruptRequest('a', OUT);
  await advanceTime(90_000);

  const queue = startQueue();
  await advanceTime(0);

  expect(getSentBodies(queue)[0].queueAgeMs).toBe(90_000);
});

test('reports a queueAgeMs of zero when the clock was set back', async () => {
  await interruptRequest('a', OUT);
  jest.setSystemTime(Date.now() - 60_000);

  const queue = startQueue();
  await advanceTime(0);

  expect(getSentBodies(queue)[0].queueAgeMs).toBe(0);
});

test('prefers a new RSVP to a stored one that is still loading', async () => {
  await interruptRequest('a', OUT);

  const queue = startQueue();
  queue.enqueue('a', IN);
  await advanceTime(0);

  expect(getSentBodies(queue)).toEqual([expect.objectContaining(IN)]);
});

test('does not send an accepted RSVP again after a restart', async () => {
  startQueue().enqueue('a', IN);
  await advanceTime(0);

  const queue = startQueue();
  await advanceTime(0);

  expect(queue.sendRsvp).not.toHaveBeenCalled();
});

test.each([
  ['an unknown format version', { version: 2, userId: 'user' }],
  ['another user', { version: 1, userId: 'other' }],
])('ignores stored entries of %s', async (_, header) => {
  await userStorage.setItem('rsvpQueue', JSON.stringify({ ...header, entries: [{}] }));

  const queue = startQueue(neverRespond);
  await advanceTime(0);

  expect(queue.getEntries()).toEqual([]);
});

test('sends an RSVP that replaced one in flight afterwards, naming the replaced one', async () => {
  const queue = startQueue(() => new Promise((resolve) => setTimeout(resolve, 800)));
  queue.enqueue('a', IN);
  await advanceTime(100);

  queue.enqueue('a', OUT);
  await advanceTime(700);

  const [firstBody, secondBody] = getSentBodies(queue);
  expect(secondBody).toMatchObject({ ...OUT, replacedMutationIds: [firstBody.clientMutationId] });
});

test.each([null, 429, 500, 503])('retries with backoff after status %s', async (status) => {
  const queue = startQueue(() => Promise.reject(buildError(status)));

  queue.enqueue('a', IN);
  await advanceTime(1_000 + 2_000 + 4_000);

  expect(queue.sendRsvp).toHaveBeenCalledTimes(4);
});

test('drops a refused RSVP and goes on to the next', async () => {
  const queue = startQueue();
  queue.sendRsvp.mockRejectedValueOnce(buildError(409));

  queue.enqueue('a', IN);
  queue.enqueue('b', IN);
  await advanceTime(60_000);

  expect(queue.sendRsvp.mock.calls.map(([occurrenceId]) => occurrenceId)).toEqual(['a', 'b']);
  expect(queue.getEntries()).toEqual([]);
});
