// Each export replaces the adapter of the same name in the browser preview.
export { fakeHaptics as haptics } from './fakes/fakeHaptics';
export { fakeNetwork as network } from './fakes/fakeNetwork';
export { fakeSecureStore as secureStore } from './fakes/fakeSecureStore';
export { fakeSocketAuthentication as socketAuthentication } from './fakes/fakeSocketAuthentication';
