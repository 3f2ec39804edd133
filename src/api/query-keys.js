/**
 * Keys that several features share. A feature's own query about a group starts with
 * `queryKeys.group(groupId)`, so that it is refetched and dropped together with the group.
 */
export const queryKeys = {
  currentUser: ['currentUser'],
  groups: ['groups'],
  agenda: ['agenda'],
  notificationPreferences: ['notificationPreferences'],
  everyGroup: ['group'],
  group: (groupId) => ['group', groupId],
  groupOccurrences: (groupId, params) => ['group', groupId, 'occurrences', params],
  everyOccurrence: ['occurrence'],
  occurrence: (occurrenceId) => ['occurrence', occurrenceId],
};
