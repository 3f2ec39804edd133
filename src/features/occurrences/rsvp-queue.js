import { randomUUID } from 'expo-crypto';

const STORAGE_KEY = 'rsvpQueue';
const STORAGE_FORMAT_VERSION = 1;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * @typedef {object} QueueEntry
 * @property {string} clientMutationId
 * @property {string} occurrenceId
 * @property {{ answer: 'in' | 'out', guests: number, note?: string | null }} rsvp
 * @property {number} queuedAt Epoch milliseconds on the device's clock.
 */

/**
 * The user's undelivered RSVPs, at most one per occurrence, sent one at a time in order.
 * An entry is stored before it is sent and removed only after the server has decided on it.
 * The queue has its own storage key, because the query cache may expire or be discarded.
 */
export class RsvpQueue {
  /** @type {QueueEntry[]} */
  entries = [];
  listeners = new Set();
  isRunning = false;
  isSending = false;
  retryDelayMs = MIN_RETRY_DELAY_MS;
  retryTimer = undefined;
  /** Settles when the stored entries are loaded and every change so far is written. */
  storageTask = Promise.resolve();

  constructor({ storage, sendRsvp, onAccepted, onRefused }) {
    Object.assign(this, { storage, sendRsvp, onAccepted, onRefused });
  }

  getEntries = () => this.entries;

  subscribe = (listener) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start() {
    this.isRunning = true;
    this.scheduleStorageTask(() => this.loadEntries());
    this.flush();
  }

  stop() {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  enqueue(occurrenceId, rsvp) {
    const entry = { clientMutationId: randomUUID(), occurrenceId, rsvp, queuedAt: Date.now() };
    this.setEntries([...this.entries.filter((other) => other.occurrenceId !== occurrenceId), entry]);
    this.flush();
  }

  /** Sends entries until the queue is empty or one has to be retried. */
  async flush() {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    await this.waitForStorage();
    while (this.isRunning && this.entries.length > 0) {
      const isDecided = await this.sendEntry(this.entries[0]);
      if (!isDecided) {
        this.scheduleRetry();
        break;
      }
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      await this.waitForStorage();
    }
    this.isSending = false;
  }

  /** Returns whether the server accepted or refused `entry`. */
  async sendEntry(entry) {
    const { clientMutationId, occurrenceId, rsvp, queuedAt } = entry;
    const queueAgeMs = Math.max(0, Date.now() - queuedAt);
    let occurrence;
    try {
      occurrence = await this.sendRsvp(occurrenceId, { ...rsvp, clientMutationId, queueAgeMs });
    } catch (error) {
      if (error.isTransient || !this.isRunning) return false;
      this.removeEntry(entry);
      this.onRefused(error, entry);
      return true;
    }
    if (!this.isRunning) return false;
    this.onAccepted(occurrence);
    this.removeEntry(entry);
    return true;
  }

  /**
   * The server dates an RSVP by its arrival, so latency can date `entry` after a tap that
   * replaced it in flight. That replacement restarts its age, or it would be refused as older.
   */
  removeEntry(entry) {
    this.setEntries(
      this.entries
        .filter((other) => other.clientMutationId !== entry.clientMutationId)
        .map((other) =>
          other.occurrenceId === entry.occurrenceId ? { ...other, queuedAt: Date.now() } : other,
        ),
    );
  }

  scheduleRetry() {
    if (!this.isRunning) return;
    this.retryTimer = setTimeout(() => this.flush(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  setEntries(entries) {
    this.entries = entries;
    this.listeners.forEach((listener) => listener());
    this.scheduleStorageTask(() => this.saveEntries());
  }

  // A storage failure costs durability only: the entries in memory are still sent.
  scheduleStorageTask(task) {
    this.storageTask = this.storageTask
      .then(task)
      .catch((error) => console.warn('RSVP queue storage failed', error));
  }

  async waitForStorage() {
    let awaitedTask;
    while (awaitedTask !== this.storageTask) {
      awaitedTask = this.storageTask;
      await awaitedTask;
    }
  }

  async loadEntries() {
    const stored = JSON.parse(await this.storage.getItem(STORAGE_KEY));
    if (stored?.version !== STORAGE_FORMAT_VERSION) return;
    const isReplaced = ({ occurrenceId }) =>
      this.entries.some((entry) => entry.occurrenceId === occurrenceId);
    this.setEntries([...stored.entries.filter((entry) => !isReplaced(entry)), ...this.entries]);
  }

  async saveEntries() {
    if (!this.isRunning) return;
    const stored = { version: STORAGE_FORMAT_VERSION, entries: this.entries };
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(stored));
  }
}
