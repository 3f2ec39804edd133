// Each export replaces the adapter of the same name in the browser preview.
export { fakeHaptics as haptics } from './fakes/haptics';
export { fakeNetwork as network } from './fakes/network';
export { fakeSecureStore as secureStore } from './fakes/secure-store';
export { fakeSocketAuthentication as socketAuthentication } from './fakes/socket-authentication';
