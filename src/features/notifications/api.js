import { apiClient } from '../../api/client';
import { queryKeys } from '../../api/query-keys';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

export const preferencesQueryOptions = {
  queryKey: queryKeys.notificationPreferences,
  /** @returns {Promise<Schemas['NotificationPreferenceListView']>} */
  queryFn: () => apiClient.get('/me/notification-preferences'),
};

/** @returns {Promise<Schemas['NotificationPreferenceListView']>} */
export const updatePreference = ({ type, ...body }) =>
  apiClient.patch(`/me/notification-preferences/${type}`, body);

export const getGroupSettingsQueryOptions = (groupId) => ({
  queryKey: [...queryKeys.group(groupId), 'notificationSettings'],
  /** @returns {Promise<Schemas['GroupNotificationSettingListView']>} */
  queryFn: () => apiClient.get(`/groups/${groupId}/notification-settings`),
});

/** @returns {Promise<Schemas['GroupNotificationSettingListView']>} */
export const updateGroupSetting = (groupId, { type, ...body }) =>
  apiClient.put(`/groups/${groupId}/notification-settings/${type}`, body);

/** @param {Schemas['MuteInput']} body */
export const setGroupMuted = (groupId, body) => apiClient.put(`/groups/${groupId}/mute`, body);

/** @param {Schemas['DeviceTokenInput']} body */
export const registerDeviceToken = (body) => apiClient.put('/me/device-token', body);

export const deleteDeviceToken = () => apiClient.delete('/me/device-token');
