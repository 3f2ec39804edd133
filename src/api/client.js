import { create, isAxiosError, isCancel } from 'axios';

import { APP_VERSION_HEADERS, setUpdateRequirement } from './app-version';
import { isDeviceConnected, setServerReachable } from './connectivity';
import { createApiError, createOfflineError } from './errors';
import { ResponseCache } from './response-cache';
import { SERVER_URL } from './server-url';

const REQUEST_TIMEOUT_MS = 10_000;
const SESSION_END_CODES = ['unauthenticated', 'account_suspended'];

/** Resolves with the response body, and rejects with an `ApiError`. */
export const apiClient = create({
  baseURL: `${SERVER_URL}/api/v1`,
  timeout: REQUEST_TIMEOUT_MS,
  headers: APP_VERSION_HEADERS,
  validateStatus: (status) => (status >= 200 && status < 300) || status === 304,
});

let credentials = null;
let responseCache = new ResponseCache();

/**
 * Sets the session of all later requests. `onRejected` runs when the server no longer accepts it,
 * and `onLapsed` when the server refuses a write because Premium has lapsed.
 * @param {{ token: string, onRejected: (error: Error) => void, onLapsed: () => void } | null} nextCredentials
 */
export function setCredentials(nextCredentials) {
  credentials = nextCredentials;
  responseCache = new ResponseCache();
}

const getAuthorizationHeader = () => `Bearer ${credentials.token}`;

function prepareRequest(config) {
  if (!isDeviceConnected()) throw createOfflineError();
  if (credentials) config.headers.Authorization ??= getAuthorizationHeader();
  if (config.method === 'get') {
    config.revalidation = responseCache.startRevalidation(apiClient.getUri(config));
    config.headers.set(config.revalidation.headers);
  }
  return config;
}

function handleResponse(response) {
  setServerReachable(true);
  setUpdateRequirement(null);
  const { revalidation } = response.config;
  return revalidation ? revalidation.resolveBody(response) : response.data;
}

function handleError(error) {
  if (!isAxiosError(error) || isCancel(error)) throw error;
  const apiError = createApiError(error);
  setServerReachable(apiError.status !== null);
  if (apiError.code === 'update_required') setUpdateRequirement(error.response.data);
  // A late response to a request of an earlier session must not end the current one.
  const isCurrentSession =
    credentials && error.config.headers.Authorization === getAuthorizationHeader();
  if (SESSION_END_CODES.includes(apiError.code) && isCurrentSession) {
    credentials.onRejected(apiError);
  }
  if (apiError.code === 'read_only' && isCurrentSession) credentials.onLapsed();
  throw apiError;
}

apiClient.interceptors.request.use(prepareRequest);
apiClient.interceptors.response.use(handleResponse, handleError);
