/** The server's origin, without the API's base path. Expo inlines it when bundling. */
export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');

if (!SERVER_URL) {
  throw new Error('EXPO_PUBLIC_API_URL must be the origin of the server, got an empty value');
}
