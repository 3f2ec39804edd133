import { router } from 'expo-router';

export const openGroup = (groupId) => router.navigate(`/groups/${groupId}`);

export const getChatPath = (groupId) => `/groups/${groupId}?tab=chat`;

export const openGroupChat = (groupId) => router.navigate(getChatPath(groupId));

/** Replaces the current screen, so that Back does not return to a submitted form. */
export const replaceWithGroup = (groupId) => router.replace(`/groups/${groupId}`);

export const getNewSeriesPath = (groupId) => `/groups/${groupId}/series/new`;

export const getOneOffPath = (groupId) => `/groups/${groupId}/one-off`;

export const getAddPeoplePath = (groupId) => `/groups/${groupId}/add-people`;

export const getNewPollPath = (groupId) => `/groups/${groupId}/polls/new`;

export const getAnnouncementPath = (groupId) => `/groups/${groupId}/announcement`;

export const getNewBreakPath = (groupId) => `/groups/${groupId}/break`;

export const getUsualAnswerPath = (groupId) => `/groups/${groupId}/usual-answer`;
