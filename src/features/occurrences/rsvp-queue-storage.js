import { RSVP_QUEUE_KEY } from '../../api/user-storage';

const FORMAT_VERSION = 2;
// Format 1 stored the answers from notifications under a separate key.
const VERSION_1_PUSH_KEY = 'pushRsvpQueue';

/**
 * @typedef {object} QueueEntry
 * @property {string} userId
 * @property {string} occurrenceId
 * @property {{ answer: 'in' | 'out', guests?: number, note?: string }} rsvp
 * @property {string} clientMutationId
 * @property {string[]} replacedMutationIds Earlier taps, which the server may have received.
 * @property {number} queuedAt Epoch milliseconds on the device's clock.
 * @property {boolean} [isDelayed] True once an attempt has failed.
 * @property {Record<string, string>} [push] The data of the notification that was answered.
 *
 * @typedef {object} QueueState
 * @property {QueueEntry[]} entries
 * @property {string[]} knownTokens The `rsvpToken` of each recently answered notification.
 */

/** @type {QueueState} */
export const EMPTY_STATE = { entries: [], knownTokens: [] };

export const createPushFields = (answer, push) => ({
  userId: push.userId,
  occurrenceId: push.occurrenceId,
  rsvp: { answer },
  replacedMutationIds: [],
  push,
});

function convertVersion1(appState, pushState) {
  const appEntries = appState?.entries.map((entry) => ({ ...entry, userId: appState.userId }));
  const pushEntries = pushState?.entries.map(({ answer, data, ...entry }) => ({
    ...entry,
    ...createPushFields(answer, data),
  }));
  return {
    entries: [appEntries ?? [], pushEntries ?? []].flat().sort((a, b) => a.queuedAt - b.queuedAt),
    knownTokens: pushState?.knownTokens ?? [],
  };
}

/** @returns {Promise<QueueState>} */
export async function loadState(storage) {
  const { version, ...state } = JSON.parse(await storage.getItem(RSVP_QUEUE_KEY)) ?? {};
  if (version === FORMAT_VERSION) return state;
  const pushState = JSON.parse(await storage.getItem(VERSION_1_PUSH_KEY));
  return convertVersion1(version === 1 ? state : null, pushState);
}

export async function saveState(storage, state) {
  if (Object.values(state).flat().length === 0) await storage.removeItem(RSVP_QUEUE_KEY);
  else await storage.setItem(RSVP_QUEUE_KEY, JSON.stringify({ version: FORMAT_VERSION, ...state }));
  await storage.removeItem(VERSION_1_PUSH_KEY);
}
