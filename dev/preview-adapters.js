// Each export replaces the adapter of the same name in the browser preview.
export { clipboard } from '../src/adapters/clipboard';
export { fakeBilling as billing } from './fakes/billing';
export { fakeHaptics as haptics } from './fakes/haptics';
export { fakeImagePicker as imagePicker } from './fakes/image-picker';
export { fakeNetwork as network } from './fakes/network';
export { fakeSecureStore as secureStore } from './fakes/secure-store';
export { fakeSharing as sharing } from './fakes/sharing';
export { fakeSocketAuthentication as socketAuthentication } from './fakes/socket-authentication';
