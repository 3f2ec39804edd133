import { router } from 'expo-router';

export const openTeams = (occurrenceId) => router.navigate(`/events/${occurrenceId}/teams`);
