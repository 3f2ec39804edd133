import { randomUUID } from 'expo-crypto';

import { RSVP_QUEUE_KEY } from '../../api/user-storage';

const STORAGE_FORMAT_VERSION = 1;
const MAX_REPLACED_MUTATION_IDS = 20;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * @typedef {object} QueueEntry
 * @property {string} clientMutationId
 * @property {string[]} replacedMutationIds Earlier taps, which the server may have received.
 * @property {string} occurrenceId
 * @property {{ answer: 'in' | 'out', guests?: number, note?: string }} rsvp
 * @property {number} queuedAt Epoch milliseconds on the device's clock.
 */

/** @returns {QueueEntry} */
function createEntry(occurrenceId, rsvp, replacedEntry) {
  const isSameAnswer = replacedEntry?.rsvp.answer === rsvp.answer;
  const replacedMutationIds = replacedEntry
    ? [...replacedEntry.replacedMutationIds, replacedEntry.clientMutationId]
    : [];
  return {
    clientMutationId: randomUUID(),
    replacedMutationIds: replacedMutationIds.slice(-MAX_REPLACED_MUTATION_IDS),
    occurrenceId,
    rsvp: isSameAnswer ? { ...replacedEntry.rsvp, ...rsvp } : rsvp,
    queuedAt: Date.now(),
  };
}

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

  constructor({ userId, storage, sendRsvp, onAccepted, onRefused }) {
    Object.assign(this, { userId, storage, sendRsvp, onAccepted, onRefused });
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
    const replacedEntry = this.entries.find((entry) => entry.occurrenceId === occurrenceId);
    const otherEntries = this.entries.filter((entry) => entry !== replacedEntry);
    this.setEntries([...otherEntries, createEntry(occurrenceId, rsvp, replacedEntry)]);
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
    const { occurrenceId, rsvp, queuedAt, ...mutationIds } = entry;
    const queueAgeMs = Math.max(0, Date.now() - queuedAt);
    let occurrence;
    try {
      occurrence = await this.sendRsvp(occurrenceId, { ...rsvp, ...mutationIds, queueAgeMs });
    } catch (error) {
      // A 401 ends the session. The entry stays stored until its user signs in again.
      if (error.isTransient || error.status === 401 || !this.isRunning) return false;
      this.removeEntry(entry);
      this.onRefused(error);
      return true;
    }
    if (!this.isRunning) return false;
    this.onAccepted(occurrence);
    this.removeEntry(entry);
    return true;
  }

  removeEntry({ clientMutationId }) {
    this.setEntries(this.entries.filter((entry) => entry.clientMutationId !== clientMutationId));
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
    const stored = JSON.parse(await this.storage.getItem(RSVP_QUEUE_KEY));
    if (stored === null) return;
    if (stored.version !== STORAGE_FORMAT_VERSION || stored.userId !== this.userId) {
      await this.storage.removeItem(RSVP_QUEUE_KEY);
      return;
    }
    const isReplaced = ({ occurrenceId }) =>
      this.entries.some((entry) => entry.occurrenceId === occurrenceId);
    this.setEntries([...stored.entries.filter((entry) => !isReplaced(entry)), ...this.entries]);
  }

  async saveEntries() {
    if (!this.isRunning) return;
    const stored = { version: STORAGE_FORMAT_VERSION, userId: this.userId, entries: this.entries };
    await this.storage.setItem(RSVP_QUEUE_KEY, JSON.stringify(stored));
  }
}
