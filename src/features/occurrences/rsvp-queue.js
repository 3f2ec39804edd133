import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';

import { apiClient } from '../../api/client';
import { RSVP_QUEUE_KEY, userStorage } from '../../api/user-storage';
import { createPushFields, EMPTY_STATE, loadState, saveState } from './rsvp-queue-storage';
import { describeUnexpectedResult, isGuestRefusal } from './rsvp-result-text';

const MAX_REPLACED_MUTATION_IDS = 20;
const MAX_KNOWN_TOKENS = 50;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

const createEntry = (fields) => ({
  clientMutationId: randomUUID(),
  queuedAt: Date.now(),
  ...fields,
});

/** The server keeps omitted fields while the answer is the same, and resets them otherwise. */
const mergeRsvps = (earlier, later) => ({
  ...(earlier.answer === later.answer ? earlier : { guests: 0, note: '' }),
  ...later,
});

/** Returns what remains to be sent of `entry` after an attempt that ended with `error`. */
function getRemainingEntries(entry, error) {
  if (error?.isTransient) return [{ ...entry, isDelayed: true }];
  const { guests, ...otherFields } = entry.rsvp;
  return isGuestRefusal(entry, error) ? [{ ...entry, rsvp: otherFields }] : [];
}

/** Resolves with an `OccurrenceView`, or with an `RsvpLinkResultView` for an entry with `push`. */
function sendRequest({
  occurrenceId,
  rsvp,
  clientMutationId,
  replacedMutationIds,
  queuedAt,
  push,
}) {
  const body = { ...rsvp, clientMutationId, queueAgeMs: Math.max(0, Date.now() - queuedAt) };
  return push
    ? apiClient.post('/rsvp-links/redeem', { ...body, token: push.rsvpToken })
    : apiClient.put(`/occurrences/${occurrenceId}/rsvp`, { ...body, replacedMutationIds });
}

/**
 * The undelivered RSVPs from the app and from notifications. An entry is stored before it is sent,
 * and removed only after the server has accepted or refused it. The queue is outside React, and an
 * entry with `push` needs no session, because a notification action can start the app unrendered.
 */
export class RsvpQueue {
  state = EMPTY_STATE;
  userId = null;
  stateListeners = new Set();
  resultListeners = new Set();
  storageMutex = new Mutex();
  sendMutex = new Mutex();
  retryDelayMs = MIN_RETRY_DELAY_MS;
  retryTimer = undefined;

  constructor(storage = userStorage) {
    this.storage = storage;
    this.loadTask = this.runStorageTask(async () => this.setState(await loadState(storage)));
    storage.subscribeToClear((retainedKeys) => {
      if (!retainedKeys.includes(RSVP_QUEUE_KEY)) this.updateState(() => EMPTY_STATE);
    });
  }

  getState = () => this.state;

  subscribe = (listener) => {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  };

  /** Awaits `listener(entry, { response?, error? })` after each attempt. Returns `unsubscribe()`. */
  subscribeToResults(listener) {
    this.resultListeners.add(listener);
    return () => this.resultListeners.delete(listener);
  }

  /** Sets the signed-in user, and deletes another user's notices and in-app entries. */
  startSession(userId) {
    this.userId = userId;
    this.updateState(({ entries, notices }) => ({
      entries: entries.filter((entry) => entry.push || entry.userId === userId),
      notices: notices.filter((notice) => notice.userId === userId),
    }));
  }

  stopSession() {
    this.userId = null;
  }

  /** Replaces the signed-in user's entries for `occurrenceId`, and sends the new one. */
  async enqueue(occurrenceId, rsvp, noticeFields) {
    const { userId } = this;
    await this.updateState(({ entries }) => {
      const replacedEntries = entries.filter(
        (entry) => entry.occurrenceId === occurrenceId && entry.userId === userId,
      );
      const newEntry = createEntry({
        ...noticeFields,
        isDelayed: replacedEntries.some((entry) => entry.isDelayed),
        userId,
        occurrenceId,
        rsvp: [...replacedEntries.map((entry) => entry.rsvp), rsvp].reduce(mergeRsvps),
        replacedMutationIds: replacedEntries
          .flatMap((entry) => [...entry.replacedMutationIds, entry.clientMutationId])
          .slice(-MAX_REPLACED_MUTATION_IDS),
      });
      return {
        entries: [...entries.filter((entry) => !replacedEntries.includes(entry)), newEntry],
      };
    });
    await this.flush();
  }

  /** Stores an answer. A token is accepted once, because the system can report one tap twice. */
  storePushAnswer(answer, push) {
    return this.updateState(({ entries, knownTokens }) =>
      knownTokens.includes(push.rsvpToken)
        ? {}
        : {
            entries: [...entries, createEntry(createPushFields(answer, push))],
            knownTokens: [...knownTokens, push.rsvpToken].slice(-MAX_KNOWN_TOKENS),
          },
    );
  }

  /** Attempts each entry once, in order, and schedules a retry if one is left. */
  flush = () =>
    this.sendMutex.runExclusive(async () => {
      clearTimeout(this.retryTimer);
      await this.loadTask;
      for (const entry of this.state.entries) {
        await this.storageMutex.waitForUnlock();
        if (this.canSend(entry)) await this.sendEntry(entry);
      }
      if (this.state.entries.some(this.canSend)) {
        this.retryTimer = setTimeout(this.flush, this.retryDelayMs);
        this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    });

  canSend = (entry) =>
    this.state.entries.includes(entry) && (entry.push || entry.userId === this.userId);

  async sendEntry(entry) {
    const result = await sendRequest(entry).then(
      (response) => ({ response }),
      (error) => ({ error }),
    );
    // A 401 ends the session. The entry stays stored until its user signs in again.
    if (result.error?.status === 401 && !entry.push) return;
    if (!result.error?.isTransient) this.retryDelayMs = MIN_RETRY_DELAY_MS;
    // Listeners run first, so that the cache has the accepted answer when its overlay is removed.
    const listenerTasks = [...this.resultListeners].map((listener) => listener(entry, result));
    const { userId, occurrenceId, push } = entry;
    const text = !push && describeUnexpectedResult(entry, result);
    // An entry that was replaced or cleared during the request gets no notice.
    await this.updateState(({ entries, notices }) => ({
      entries: entries.flatMap((other) =>
        other === entry ? getRemainingEntries(entry, result.error) : other,
      ),
      notices:
        text && entries.includes(entry) ? [...notices, { userId, occurrenceId, ...text }] : notices,
    }));
    await Promise.all(listenerTasks);
  }

  dismissNotice(notice) {
    this.updateState(({ notices }) => ({ notices: notices.filter((other) => other !== notice) }));
  }

  async updateState(getChanges) {
    await this.loadTask;
    this.setState({ ...this.state, ...getChanges(this.state) });
    await this.runStorageTask(() => saveState(this.storage, this.state));
  }

  setState(state) {
    this.state = state;
    this.stateListeners.forEach((listener) => listener());
  }

  // A storage failure costs durability only: the entries in memory are still sent.
  runStorageTask = (task) =>
    this.storageMutex
      .runExclusive(task)
      .catch((error) => console.warn('RSVP queue storage failed', error));
}
