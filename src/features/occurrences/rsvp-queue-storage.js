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
 * @property {string} [occurrenceName] The title and date, for a notice.
 * @property {boolean} [isWaitlistExpected] Whether the app showed a waitlist position at the tap.
 * @property {Record<string, string>} [push] The data of the notification that was answered.
 *
 * @typedef {object} QueueState
 * @property {QueueEntry[]} entries
 * @property {string[]} knownTokens The `rsvpToken` of each recently answered notification.
 * @property {{ userId: string, occurrenceId: string, title: string, body: string }[]} notices
 *   Unexpected results of in-app answers, until the user dismisses them.
 */

/** @type {QueueState} */
export const EMPTY_STATE = { entries: [], knownTokens: [], notices: [] };

export const createPushFields = (answer, push) => ({
  userId: push.userId,
  occurrenceId: push.occurrenceId,
  occurrenceName: push.occurrenceName,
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
    ...EMPTY_STATE,
    entries: [appEntries ?? [], pushEntries ?? []].flat().sort((a, b) => a.queuedAt - b.queuedAt),
    knownTokens: pushState?.knownTokens ?? [],
  };
}

/** @returns {Promise<QueueState>} */
export async function loadState(storage) {
  const { version, ...state } = JSON.parse(await storage.getItem(RSVP_QUEUE_KEY)) ?? {};
  if (version === FORMAT_VERSION) return { ...EMPTY_STATE, ...state };
  const pushState = JSON.parse(await storage.getItem(VERSION_1_PUSH_KEY));
  return convertVersion1(version === 1 ? state : null, pushState);
}

export async function saveState(storage, state) {
  if (Object.values(state).flat().length === 0) await storage.removeItem(RSVP_QUEUE_KEY);
  else await storage.setItem(RSVP_QUEUE_KEY, JSON.stringify({ version: FORMAT_VERSION, ...state }));
  await storage.removeItem(VERSION_1_PUSH_KEY);
}
