export const socketAuthentication = {
  /** Returns the Socket.IO client options that carry the session token in the handshake. */
  getOptions: (token) => ({ extraHeaders: { Authorization: `Bearer ${token}` } }),
};
