import { router } from 'expo-router';

/** `navigate` rather than `push`, so that a double tap opens one screen. */
export const openOccurrence = (occurrenceId) => router.navigate(`/events/${occurrenceId}`);

export const openAttendance = (occurrenceId) =>
  router.navigate(`/events/${occurrenceId}/attendance`);
