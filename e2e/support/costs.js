import { completeOccurrence, putAttendance } from './attendance.js';

export const INSTRUCTIONS = 'Cash to Sam, or by transfer:\n04-00-04 12345678, with your name';

/** Has `users` attend `occurrence`, which moves to yesterday, so that they owe their shares. */
export async function chargeUsers(api, { admin, occurrence }, users) {
  await Promise.all(users.map((user) => api.putRsvp(user, occurrence)));
  await completeOccurrence(occurrence);
  await putAttendance(api, admin, occurrence, users, true);
}

/** A group with payment instructions, in which each of `memberCount` members owes £5.50. */
export async function createGroupWithDebts(api, { memberCount = 1, ...options } = {}) {
  const cost = { costMinor: 550, costMode: 'per_person' };
  const content = await api.createOpenOccurrence({ memberCount, ...cost, ...options });
  const { admin, group, members } = content;
  await api.put(admin, `/groups/${group.id}/cost-settings`, { paymentInstructions: INSTRUCTIONS });
  await chargeUsers(api, content, members);
  return content;
}

export const putClaim = (api, user, group, amountMinor) =>
  api.put(user, `/groups/${group.id}/balance/claim`, { amountMinor });
