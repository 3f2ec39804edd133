export const getUsualAnswerPath = (groupId) => `/groups/${groupId}/usual-answer`;

export const getMemberAwayPath = (groupId) => `/groups/${groupId}/away`;
