import { moveOccurrence } from './commands.js';

const MINUTES_PER_DAY = 24 * 60;

/** Moves `occurrence` to `daysAgo`, which completes it. */
export const completeOccurrence = (occurrence, daysAgo = 1) =>
  moveOccurrence(occurrence, -daysAgo * MINUTES_PER_DAY);

/** Returns `count` completed occurrences, oldest first, for which all `users` answered In. */
export function createCompletedOccurrences(api, { admin, group, users, count }) {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const series = await api.createSeries(admin, group);
      const occurrences = await api.listOccurrences(admin, group);
      const occurrence = occurrences.find(({ seriesId }) => seriesId === series.id);
      await Promise.all(users.map((user) => api.putRsvp(user, occurrence)));
      await completeOccurrence(occurrence, count - index);
      return occurrence;
    }),
  );
}

export function putAttendance(api, admin, occurrence, users, attended) {
  const records = users.map(({ id }) => ({ userId: id, attended }));
  return api.put(admin, `/occurrences/${occurrence.id}/attendance`, { records });
}
