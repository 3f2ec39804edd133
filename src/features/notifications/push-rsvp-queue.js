import { randomUUID } from 'expo-crypto';

const STORAGE_KEY = 'pushRsvpQueue';
const MAX_KNOWN_TOKENS = 50;
const RETRY_DELAY_MS = 30_000;

/**
 * @typedef {object} PushRsvpEntry
 * @property {string} clientMutationId
 * @property {'in' | 'out'} answer
 * @property {Record<string, string>} data The push's data, which holds `rsvpToken`.
 * @property {number} queuedAt Epoch milliseconds on the device's clock.
 * @property {boolean} isDelayed True once an attempt has failed.
 */

/** Returns a function that runs asynchronous tasks one at a time, in the order of its calls. */
function createSerialExecutor() {
  let previousTask = Promise.resolve();
  return (task) => (previousTask = previousTask.then(task, task));
}

/**
 * The answers given on notifications. Unlike `RsvpQueue` it needs neither a session nor a rendered
 * app. An entry is stored before it is sent, and removed once the server has decided on it.
 */
export class PushRsvpQueue {
  // Two executors, so that storing a tap never waits for a request.
  runStorageTask = createSerialExecutor();
  runSendTask = createSerialExecutor();
  retryTimer = undefined;

  constructor({ storage, redeemRsvpToken, onAccepted, onRefused, onDelayed }) {
    Object.assign(this, { storage, redeemRsvpToken, onAccepted, onRefused, onDelayed });
  }

  /** Stores an answer. A token is accepted once, because the system can report one tap twice. */
  enqueue(answer, data) {
    const queuedAt = Date.now();
    const entry = { clientMutationId: randomUUID(), answer, data, queuedAt, isDelayed: false };
    return this.updateState(({ entries, knownTokens }) =>
      knownTokens.includes(data.rsvpToken)
        ? {}
        : {
            entries: [...entries, entry],
            knownTokens: [...knownTokens, data.rsvpToken].slice(-MAX_KNOWN_TOKENS),
          },
    );
  }

  /** @returns {Promise<PushRsvpEntry[]>} */
  async getEntries() {
    const { entries } = await this.runStorageTask(() => this.loadState());
    return entries;
  }

  /** Attempts each stored entry once, and resolves when all attempts have ended. */
  flush() {
    return this.runSendTask(async () => {
      clearTimeout(this.retryTimer);
      for (const entry of await this.getEntries()) await this.sendEntry(entry);
    });
  }

  async sendEntry(entry) {
    const { clientMutationId, answer, data, queuedAt } = entry;
    const queueAgeMs = Math.max(0, Date.now() - queuedAt);
    const body = { token: data.rsvpToken, answer, clientMutationId, queueAgeMs };
    let result;
    try {
      result = await this.redeemRsvpToken(body);
    } catch (error) {
      if (error.isTransient) return this.delayEntry(entry);
      await this.removeEntry(entry);
      return this.onRefused(entry, error);
    }
    await this.removeEntry(entry);
    return this.onAccepted(entry, result);
  }

  async delayEntry(entry) {
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.flush(), RETRY_DELAY_MS);
    if (entry.isDelayed) return;
    await this.updateState(({ entries }) => ({
      entries: entries.map((stored) =>
        stored.clientMutationId === entry.clientMutationId ? { ...entry, isDelayed: true } : stored,
      ),
    }));
    await this.onDelayed(entry);
  }

  removeEntry({ clientMutationId }) {
    return this.updateState(({ entries }) => ({
      entries: entries.filter((entry) => entry.clientMutationId !== clientMutationId),
    }));
  }

  // The state is never kept in memory, because the end of a session clears the storage.
  async loadState() {
    return JSON.parse(await this.storage.getItem(STORAGE_KEY)) ?? { entries: [], knownTokens: [] };
  }

  updateState(getChanges) {
    return this.runStorageTask(async () => {
      const state = await this.loadState();
      await this.storage.setItem(STORAGE_KEY, JSON.stringify({ ...state, ...getChanges(state) }));
    });
  }
}
