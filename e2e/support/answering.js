import { setPremium } from './commands.js';

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Waits until the app's stored query cache contains `text`. */
export const waitForStoredCache = (page, text) =>
  page.waitForFunction((part) => localStorage.getItem('user:queryCache')?.includes(part), text);

/** Creates an occurrence with a capacity of 1, one `attendee` and one `waitlisted` member. */
export async function createFullOccurrence(api, { isAttendeeLapsed = false } = {}) {
  const { admin, group, occurrence } = await api.createOpenOccurrence({ capacity: 1 });
  const attendee = await api.createUser({ displayName: 'Ana Ruiz' });
  if (isAttendeeLapsed) {
    await setPremium(attendee, 'active');
    await api.createGroup(attendee, { name: 'Earlier group' });
  }
  await api.joinGroup(attendee, group);
  await api.putRsvp(attendee, occurrence);
  await api.putRsvp(admin, occurrence);
  if (isAttendeeLapsed) await setPremium(attendee, 'lapsed');
  return { attendee, waitlisted: admin, occurrence };
}
