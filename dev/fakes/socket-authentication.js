// A browser cannot set WebSocket headers, so the dev server also reads the token from `auth`.
export const fakeSocketAuthentication = {
  getOptions: (token) => ({ auth: { token } }),
};
