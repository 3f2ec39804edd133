export const getMemberAwayPath = (groupId) => `/groups/${groupId}/away`;
