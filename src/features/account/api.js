import { apiClient } from '../../api/client';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const SLOW_REQUEST_OPTIONS = { timeout: 60_000 };

/** @type {(body: Schemas['ProfileInput']) => Promise<Schemas['UserView']>} */
export const updateProfile = (body) => apiClient.patch('/me', body);

/** @type {(body: Schemas['LocaleInput']) => Promise<void>} */
export const updateLocale = (body) => apiClient.put('/me/locale', body);

/** @returns {Promise<Schemas['UserView']>} */
export function uploadAvatar(file) {
  const formData = new FormData();
  formData.append('file', file);
  return apiClient.put('/me/avatar', formData, SLOW_REQUEST_OPTIONS);
}

/** @type {() => Promise<Schemas['UserView']>} */
export const removeAvatar = () => apiClient.delete('/me/avatar');

/** @type {() => Promise<Schemas['AccountExport']>} */
export const fetchAccountExport = () => apiClient.get('/me/export', SLOW_REQUEST_OPTIONS);

export const deleteAccount = () => apiClient.delete('/me', SLOW_REQUEST_OPTIONS);
