/** The server's origin, without the API's base path. Expo inlines it when bundling. */
export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');

if (!SERVER_URL) {
  throw new Error('EXPO_PUBLIC_API_URL must be the origin of the server, got an empty value');
}

/** Returns an absolute URL for `url`, which may be a path on the server. */
export const resolveServerUrl = (url) => (url?.startsWith('/') ? SERVER_URL + url : url);
